import type { CancelTask, Clock } from "@/domain/ports/Clock";

/** Runs `task` after `initialDelayMs`, then every `intervalMs`. `task` may cancel the repetition. */
export function repeatTask(
  clock: Clock,
  intervalMs: number,
  task: () => void,
  initialDelayMs = intervalMs,
): CancelTask {
  function runTask() {
    cancelNextRun = clock.scheduleTask(intervalMs, runTask);
    task();
  }
  let cancelNextRun = clock.scheduleTask(initialDelayMs, runTask);
  return () => cancelNextRun();
}
