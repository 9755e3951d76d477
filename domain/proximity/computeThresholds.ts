import { clampValue } from "@/core/math";
import {
  MAX_RSSI,
  MIN_RSSI,
  MIN_THRESHOLD_GAP_DB,
} from "@/domain/proximity/thresholdsSchema";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

const UNLOCK_BELOW_DOOR_DB = 8;
const UNLOCK_ABOVE_FAR_DB = 13;
const LOCK_BELOW_FAR_DB = 3;

/** The calibration formula, in whole dBm. Null if the signal at the door would not unlock the car. */
export function computeThresholds(
  doorRssi: number,
  farRssi: number,
): ProximityThresholds | null {
  const unlockRssi = clampValue(
    Math.round(
      Math.max(doorRssi - UNLOCK_BELOW_DOOR_DB, farRssi + UNLOCK_ABOVE_FAR_DB),
    ),
    MIN_RSSI + MIN_THRESHOLD_GAP_DB,
    MAX_RSSI,
  );
  const lockRssi = clampValue(
    Math.round(farRssi - LOCK_BELOW_FAR_DB),
    MIN_RSSI,
    unlockRssi - MIN_THRESHOLD_GAP_DB,
  );
  return unlockRssi > doorRssi ? null : { unlockRssi, lockRssi };
}
