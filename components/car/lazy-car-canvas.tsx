import { lazy } from "react";
import { installThreeShims } from "@/components/car/scene/installThreeShims";

/** Defers three and fiber to the first mount, so that a background launch never evaluates them. */
export const LazyCarCanvas = lazy(() => {
  installThreeShims();
  return import("@/components/car/car-canvas");
});
