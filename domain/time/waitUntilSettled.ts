import type { Clock } from "@/domain/ports/Clock";

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. Never rejects. */
export function waitUntilSettled(
  clock: Clock,
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.scheduleTask(timeoutMs, resolve);
    const finishWaiting = () => {
      cancelTimeout();
      resolve();
    };
    promise.then(finishWaiting, finishWaiting);
  });
}
