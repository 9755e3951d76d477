import { MINUTE_MS } from "@/core/durations";
import type { FakeClock } from "@/test/FakeClock";

const STEP_MS = 10;
const TIMEOUT_MS = 2 * MINUTE_MS;

/** Advances `clock` until `operation` settles, and returns its outcome. */
export async function runUntilSettled<Result>(
  clock: FakeClock,
  operation: Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => {
    isSettled = true;
  });
  await clock.advanceTime(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += STEP_MS) {
    if (elapsedMs > TIMEOUT_MS)
      throw new Error(
        `operation did not settle within TIMEOUT_MS (${TIMEOUT_MS})`,
      );
    await clock.advanceTime(STEP_MS);
  }
  return operation;
}
