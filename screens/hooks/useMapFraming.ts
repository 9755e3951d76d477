import { useMemo, useState } from "react";
import {
  getFramedPoints,
  shouldReframeMap,
} from "@/components/locate/map-framing-view";
import type { Coordinates } from "@/domain/ports/LocationProvider";

/** Keeps both markers in view, except between a gesture and the next re-centre or map load. */
export function useMapFraming(
  car: Coordinates,
  phone: Coordinates | null,
  isMapLoaded: boolean,
) {
  const [framedPhone, setFramedPhone] = useState(phone);
  const [isFollowing, setIsFollowing] = useState(true);
  if (shouldReframeMap(car, framedPhone, phone)) setFramedPhone(phone);
  if (!isMapLoaded && !isFollowing) setIsFollowing(true);

  const framedPoints = useMemo(
    () => (isFollowing ? getFramedPoints(car, framedPhone) : null),
    [car, framedPhone, isFollowing],
  );

  return {
    framedPoints,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}
