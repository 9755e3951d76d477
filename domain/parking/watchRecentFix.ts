import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import { COARSE_ACCURACY_M } from "@/domain/parking/computeGuidance";
import type { Clock } from "@/domain/ports/Clock";
import type {
  LocationFix,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import { Timer } from "@/domain/time/Timer";

export const FIX_EXPIRY_MS = MINUTE_MS;
const MAX_CACHED_FIX_AGE_MS = 30 * SECOND_MS;

/** Reports the OS's cached fix, then each live one, and null when the fixes stop, as they do underground. */
export function watchRecentFix(
  location: LocationProvider,
  clock: Clock,
  listener: (fix: LocationFix | null) => void,
): Unsubscribe {
  const expiryTimer = new Timer(clock);
  let needsCachedFix = true;

  function reportFix(fix: LocationFix): void {
    needsCachedFix = false;
    // Approximate location updates only a few times an hour, so a coarse fix does not expire.
    if (fix.accuracyM > COARSE_ACCURACY_M) expiryTimer.cancelTask();
    else expiryTimer.scheduleTask(FIX_EXPIRY_MS, () => listener(null));
    listener(fix);
  }

  const unsubscribe = location.watchPosition(reportFix);
  void location.getLastKnownFix(MAX_CACHED_FIX_AGE_MS).then((fix) => {
    if (fix !== null && needsCachedFix) reportFix(fix);
  });

  return () => {
    needsCachedFix = false;
    expiryTimer.cancelTask();
    unsubscribe();
  };
}
