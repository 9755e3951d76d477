import type { CancelTask, Clock } from "@/domain/ports/Clock";

/** Holds at most one scheduled task: scheduling replaces the previous one. */
export class Timer {
  private cancelScheduledTask: CancelTask | null = null;

  constructor(private readonly clock: Clock) {}

  hasPendingTask(): boolean {
    return this.cancelScheduledTask !== null;
  }

  scheduleTask(delayMs: number, task: () => void): void {
    this.cancelTask();
    this.cancelScheduledTask = this.clock.scheduleTask(
      Math.max(delayMs, 0),
      () => {
        this.cancelScheduledTask = null;
        task();
      },
    );
  }

  cancelTask(): void {
    this.cancelScheduledTask?.();
    this.cancelScheduledTask = null;
  }
}
