import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { HOUR_MS } from "@/core/durations";
import { createSystemClock } from "@/infrastructure/time/createSystemClock";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe("createSystemClock", () => {
  it("counts device sleep, during which only wall time advances", () => {
    const clock = createSystemClock();
    const startTimeMs = clock.getMonotonicTimeMs();

    vi.advanceTimersByTime(500);
    vi.setSystemTime(Date.now() + HOUR_MS);

    expect(clock.getMonotonicTimeMs() - startTimeMs).toBe(HOUR_MS + 500);
  });

  it("keeps counting when the wall clock is set back", () => {
    const clock = createSystemClock();
    const startTimeMs = clock.getMonotonicTimeMs();

    vi.setSystemTime(Date.now() - HOUR_MS);
    vi.advanceTimersByTime(500);

    expect(clock.getMonotonicTimeMs() - startTimeMs).toBe(500);
  });

  it("does not accumulate rounding noise as sleep", () => {
    const clock = createSystemClock();
    const startTimeMs = clock.getMonotonicTimeMs();

    for (const noiseMs of [1, -1, 1, -1]) {
      vi.setSystemTime(Date.now() + noiseMs);
      clock.getMonotonicTimeMs();
    }

    expect(clock.getMonotonicTimeMs()).toBe(startTimeMs);
  });
});
