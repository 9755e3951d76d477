import { SECOND_MS } from "@/core/durations";
import type { Clock } from "@/domain/ports/Clock";

/** The module's own Unix time. It is independent of the phone's wall time between two `sync`s. */
export class RealTimeClock {
  private offsetMs?: number;

  constructor(private readonly clock: Clock) {}

  /** Returns undefined while the time is not set. */
  getTimeSeconds(): number | undefined {
    if (this.offsetMs === undefined) return undefined;
    return Math.floor(
      (this.clock.getMonotonicTimeMs() + this.offsetMs) / SECOND_MS,
    );
  }

  setTimeSeconds(timeSeconds: number): void {
    this.offsetMs = timeSeconds * SECOND_MS - this.clock.getMonotonicTimeMs();
  }

  clearTime(): void {
    this.offsetMs = undefined;
  }
}
