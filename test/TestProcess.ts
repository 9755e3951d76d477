import type { CancelTask, Clock } from "@/domain/ports/Clock";

/** The app's process. Once killed, its timers never fire and its calls to the outside never return. */
export class TestProcess {
  readonly clock: Clock;
  private readonly taskCancellers = new Set<CancelTask>();
  private isKilled = false;

  constructor(private readonly sharedClock: Clock) {
    this.clock = {
      getWallTimeMs: () => sharedClock.getWallTimeMs(),
      getMonotonicTimeMs: () => sharedClock.getMonotonicTimeMs(),
      scheduleTask: (delayMs, task) => this.scheduleTask(delayMs, task),
    };
  }

  get pendingTaskCount(): number {
    return this.taskCancellers.size;
  }

  killProcess(): void {
    this.isKilled = true;
    for (const cancelTask of this.taskCancellers) cancelTask();
  }

  /** Stops a promise chain that outlives the kill from reaching `adapter`. */
  guardAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get: (target, property) => {
        const member: unknown = Reflect.get(target, property);
        if (typeof member !== "function") return member;
        return this.isKilled
          ? () => new Promise(() => {})
          : member.bind(target);
      },
    });
  }

  private scheduleTask(delayMs: number, task: () => void): CancelTask {
    if (this.isKilled) return () => {};
    const cancelSharedTask = this.sharedClock.scheduleTask(delayMs, () => {
      this.taskCancellers.delete(cancelTask);
      task();
    });
    const cancelTask = () => {
      this.taskCancellers.delete(cancelTask);
      cancelSharedTask();
    };
    this.taskCancellers.add(cancelTask);
    return cancelTask;
  }
}
