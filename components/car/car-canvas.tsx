import { Canvas } from "@react-three/fiber/native";
import { use } from "react";
import {
  CarRenderer,
  type CarRendererProps,
} from "@/components/car/car-renderer";
import { loadCarAssets } from "@/components/car/scene/loadCarAssets";

// Module scope: the model is parsed once, however often the canvas remounts.
const assetsPromise = loadCarAssets();

export type CarCanvasProps = Omit<CarRendererProps, "assets">;

export default function CarCanvas(props: CarCanvasProps) {
  const assets = use(assetsPromise);
  return (
    <Canvas flat frameloop="demand">
      <CarRenderer assets={assets} {...props} />
    </Canvas>
  );
}
