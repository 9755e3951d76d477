import { getBoundsOfDistance, getDistance } from "geolib";
import { MAX_ACCURACY_M } from "@/domain/parking/ParkedLocation";
import type { Coordinates } from "@/domain/ports/LocationProvider";

const MIN_MARGIN_M = MAX_ACCURACY_M + 10;
/** The margin around each marker, as a fraction of the distance between them. */
const MARGIN_RATIO = 0.35;
/** The fraction of its margin that the phone can cross before the camera follows. */
const REFRAME_RATIO = 0.3;

function getMarginM(car: Coordinates, phone: Coordinates | null): number {
  const distanceM = phone === null ? 0 : getDistance(car, phone);
  return Math.max(MIN_MARGIN_M, distanceM * MARGIN_RATIO);
}

/** The corners of a square around each marker. The car's contains its accuracy circle. */
export function getFramedPoints(
  car: Coordinates,
  phone: Coordinates | null,
): Coordinates[] {
  const marginM = getMarginM(car, phone);
  return (phone === null ? [car] : [car, phone])
    .flatMap((position) => getBoundsOfDistance(position, marginM))
    .map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
}

/** False for small movements, so that GPS noise does not move the camera. */
export function shouldReframeMap(
  car: Coordinates,
  framedPhone: Coordinates | null,
  phone: Coordinates | null,
): boolean {
  if (framedPhone === null || phone === null) return framedPhone !== phone;
  return (
    getDistance(framedPhone, phone) >
    getMarginM(car, framedPhone) * REFRAME_RATIO
  );
}
