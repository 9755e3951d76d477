import { computeDestinationPoint } from "geolib";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import type { Coordinates } from "@/domain/ports/LocationProvider";

const SOUTH_WEST_DEG = 225;

/** The phone starts beside the car. */
export const CAR_POSITION = INITIAL_PHONE_STATE.position;

/** Returns the position from which the car is `distanceM` to the north-east. */
export function getPositionAtDistance(distanceM: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(
    CAR_POSITION,
    distanceM,
    SOUTH_WEST_DEG,
  );
  return { lat: latitude, lng: longitude };
}
