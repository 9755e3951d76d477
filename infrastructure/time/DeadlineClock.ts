import type { CancelTask, Clock } from "@/domain/ports/Clock";

interface PendingTask {
  deadlineMs: number;
  runTask: () => void;
}

/**
 * The phone's clock. JS timers stop in the background while native events
 * still arrive, so each event source calls `runDueTasks` before its listeners.
 */
export class DeadlineClock implements Clock {
  /** In deadline order; equal deadlines are in scheduling order. */
  private pendingTasks: PendingTask[] = [];
  private cancelTimer: CancelTask | null = null;
  private isRunning = false;

  constructor(private readonly systemClock: Clock) {}

  getWallTimeMs(): number {
    return this.systemClock.getWallTimeMs();
  }

  getMonotonicTimeMs(): number {
    return this.systemClock.getMonotonicTimeMs();
  }

  scheduleTask(delayMs: number, runTask: () => void): CancelTask {
    const task = { deadlineMs: this.getMonotonicTimeMs() + delayMs, runTask };
    const insertionIndex = this.listTasksDueBy(task.deadlineMs).length;
    this.pendingTasks.splice(insertionIndex, 0, task);
    this.restartTimer();
    return () => this.removeTask(task);
  }

  /** Never throws. A task that is scheduled during a run waits for the next run. */
  runDueTasks(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    for (const task of this.listTasksDueBy(this.getMonotonicTimeMs())) {
      // An earlier task of this run may have cancelled it.
      if (this.pendingTasks.includes(task)) this.executeTask(task);
    }
    this.isRunning = false;
    this.restartTimer();
  }

  private listTasksDueBy(timeMs: number): PendingTask[] {
    return this.pendingTasks.filter((task) => task.deadlineMs <= timeMs);
  }

  private executeTask(task: PendingTask): void {
    this.removeTask(task);
    try {
      task.runTask();
    } catch (error) {
      // Rethrown from its own timer, so that the remaining tasks and the caller's event still run.
      this.systemClock.scheduleTask(0, () => {
        throw error;
      });
    }
  }

  private removeTask(task: PendingTask): void {
    this.pendingTasks = this.pendingTasks.filter((other) => other !== task);
    this.restartTimer();
  }

  private restartTimer(): void {
    if (this.isRunning) return;
    this.cancelTimer?.();
    this.cancelTimer = null;
    const [nextTask] = this.pendingTasks;
    if (!nextTask) return;
    this.cancelTimer = this.systemClock.scheduleTask(
      Math.max(0, nextTask.deadlineMs - this.getMonotonicTimeMs()),
      () => this.runDueTasks(),
    );
  }
}
