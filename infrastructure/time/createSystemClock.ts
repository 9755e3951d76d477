import type { Clock } from "@/domain/ports/Clock";

/** Smaller changes are rounding or scheduling noise between the two clock reads. */
const MIN_OFFSET_CHANGE_MS = 50;

/**
 * React Native's `performance.now()` stops while the device sleeps
 * (`mach_absolute_time` on iOS, `CLOCK_MONOTONIC` on Android), so sleep is
 * measured as the amount by which wall time outruns it. Setting the phone's
 * clock forward therefore counts as sleep; setting it back has no effect.
 */
export function createSystemClock(): Clock {
  let wallOffsetMs = Date.now() - performance.now();
  let totalSleepMs = 0;

  return {
    getWallTimeMs: () => Date.now(),

    getMonotonicTimeMs() {
      const uptimeMs = performance.now();
      const offsetChangeMs = Date.now() - uptimeMs - wallOffsetMs;
      if (Math.abs(offsetChangeMs) >= MIN_OFFSET_CHANGE_MS) {
        wallOffsetMs += offsetChangeMs;
        totalSleepMs += Math.max(0, offsetChangeMs);
      }
      return uptimeMs + totalSleepMs;
    },

    scheduleTask(delayMs, task) {
      const timerId = setTimeout(task, Math.ceil(delayMs));
      return () => clearTimeout(timerId);
    },
  };
}
