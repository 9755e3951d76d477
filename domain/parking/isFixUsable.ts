import { SECOND_MS } from "@/core/durations";
import { MAX_ACCURACY_M } from "@/domain/parking/ParkedLocation";
import type { LocationFix } from "@/domain/ports/LocationProvider";

/** The OS can begin with a cached fix from where the phone was earlier. */
const MAX_FIX_AGE_MS = 15 * SECOND_MS;

/** Whether `fix` is accurate and recent enough to be saved. `now` is Unix time in ms. */
export function isFixUsable(fix: LocationFix, now: number): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M && now - fix.at <= MAX_FIX_AGE_MS;
}
