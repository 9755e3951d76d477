import { DeadlineClock } from "@/infrastructure/time/DeadlineClock";
import { FakeClock } from "@/test/FakeClock";

/** A DeadlineClock whose timer never fires, as on Android in the background. */
export function createFrozenClock() {
  const systemTime = new FakeClock();
  const clock = new DeadlineClock({
    getWallTimeMs: () => systemTime.getWallTimeMs(),
    getMonotonicTimeMs: () => systemTime.getMonotonicTimeMs(),
    scheduleTask: () => () => {},
  });
  return { clock, systemTime };
}
