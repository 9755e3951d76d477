import { number, object } from "yup";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

export const THRESHOLD_NAMES = ["unlockRssi", "lockRssi"] as const;
export const MIN_RSSI = -100;
export const MAX_RSSI = -30;
/** `lockRssi` must be less than `unlockRssi` − 10, and both are integers. */
export const MIN_THRESHOLD_GAP_DB = 11;

function hasMinimumGap({ unlockRssi, lockRssi }: ProximityThresholds): boolean {
  return unlockRssi - lockRssi >= MIN_THRESHOLD_GAP_DB;
}

const thresholdSchema = number()
  .required()
  .integer()
  .min(MIN_RSSI)
  .max(MAX_RSSI)
  .test(
    "gap",
    `lockRssi must be at least ${MIN_THRESHOLD_GAP_DB} dB below unlockRssi`,
    (_rssi, { parent }) => hasMinimumGap(parent),
  );

/** A gap that is too small is an error of both fields. */
export const thresholdsSchema = object({
  unlockRssi: thresholdSchema,
  lockRssi: thresholdSchema,
});
