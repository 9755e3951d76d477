import { HOUR_MS, MINUTE_MS } from "@/core/durations";
import { SERIES_DURATION_MS } from "@/domain/readings/Reading";
import { formatClockTime } from "@/i18n/formatClockTime";

const TICK_INTERVAL_MS = 6 * HOUR_MS;

interface TimeTick {
  label: string;
  /** From 0 at the start of the series to 1 at its end. */
  fraction: number;
}

/** Whole local hours that are 6 elapsed hours apart, so the labels shift across a clock change. */
export function getTimeTicks(fromAt: number): TimeTick[] {
  // Rounding the local time instead would be ambiguous in the hour that repeats in autumn.
  const msPastHour =
    new Date(fromAt).getMinutes() * MINUTE_MS + (fromAt % MINUTE_MS);
  const firstOffsetMs = (HOUR_MS - msPastHour) % HOUR_MS;
  return Array.from(
    { length: SERIES_DURATION_MS / TICK_INTERVAL_MS },
    (_, index) => {
      const offsetMs = firstOffsetMs + index * TICK_INTERVAL_MS;
      return {
        label: formatClockTime(fromAt + offsetMs),
        fraction: offsetMs / SERIES_DURATION_MS,
      };
    },
  );
}
