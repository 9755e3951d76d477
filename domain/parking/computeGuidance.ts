import { getDistance, getGreatCircleBearing } from "geolib";
import type { Coordinates, LocationFix } from "@/domain/ports/LocationProvider";

/** Within this distance, GPS noise dominates the bearing. */
const NEARBY_DISTANCE_M = 10;
/** A less accurate fix gives a bearing only to a car outside its accuracy radius. */
export const COARSE_ACCURACY_M = 100;

export type Guidance =
  | { kind: "noFix" }
  | { kind: "nearby" }
  | { kind: "imprecise"; maxDistanceM: number }
  | { kind: "direction"; distanceM: number; bearingDeg: number };

/** What the `phone` fix can tell about the way to `car`. */
export function computeGuidance(
  phone: LocationFix | null,
  car: Coordinates,
): Guidance {
  if (phone === null) return { kind: "noFix" };
  const distanceM = getDistance(phone, car);
  if (phone.accuracyM > Math.max(COARSE_ACCURACY_M, distanceM))
    return { kind: "imprecise", maxDistanceM: distanceM + phone.accuracyM };
  if (distanceM <= NEARBY_DISTANCE_M) return { kind: "nearby" };
  return {
    kind: "direction",
    distanceM,
    bearingDeg: getGreatCircleBearing(phone, car),
  };
}
