import type { CancelTask, Clock } from "@/domain/ports/Clock";

const DEFAULT_WALL_TIME_MS = Date.UTC(2026, 0, 15, 12);

// Read at import, so that a test runner's fake timers do not replace it.
const { nextTick } = process;

interface ScheduledTask {
  dueTimeMs: number;
  run: () => void;
}

/** A clock that moves only in `advanceTime`. */
export class FakeClock implements Clock {
  private monotonicTimeMs = 0;
  private wallOffsetMs: number;
  /** Sorted by `dueTimeMs`, then by scheduling order. */
  private readonly tasks: ScheduledTask[] = [];

  constructor(wallTimeMs = DEFAULT_WALL_TIME_MS) {
    this.wallOffsetMs = wallTimeMs;
  }

  get pendingTaskCount(): number {
    return this.tasks.length;
  }

  getWallTimeMs(): number {
    return this.wallOffsetMs + this.monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  /** Changes the wall time only, as a user who sets the phone's clock does. */
  setWallTime(wallTimeMs: number): void {
    this.wallOffsetMs = wallTimeMs - this.monotonicTimeMs;
  }

  scheduleTask(delayMs: number, run: () => void): CancelTask {
    const task = {
      dueTimeMs: this.monotonicTimeMs + Math.max(delayMs, 0),
      run,
    };
    const previousIndex = this.tasks.findLastIndex(
      ({ dueTimeMs }) => dueTimeMs <= task.dueTimeMs,
    );
    this.tasks.splice(previousIndex + 1, 0, task);
    return () => {
      const index = this.tasks.indexOf(task);
      if (index >= 0) this.tasks.splice(index, 1);
    };
  }

  /** Runs the due tasks in order. Promise chains settle before, between and after them. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    await flushMicrotasks();
    while (this.runNextTask(endTimeMs)) await flushMicrotasks();
    this.monotonicTimeMs = Math.max(this.monotonicTimeMs, endTimeMs);
  }

  /** Returns false if no task is due by `endTimeMs`. */
  private runNextTask(endTimeMs: number): boolean {
    const task = this.tasks[0];
    if (!task || task.dueTimeMs > endTimeMs) return false;
    this.tasks.shift();
    this.monotonicTimeMs = task.dueTimeMs;
    task.run();
    return true;
  }
}

/** A tick queued from a microtask runs once the microtask queue is empty, with no event-loop turn. */
async function flushMicrotasks(): Promise<void> {
  await Promise.resolve();
  await new Promise((resolve) => nextTick(resolve));
}
