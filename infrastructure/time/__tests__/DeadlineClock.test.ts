import { describe, expect, it, vi } from "vitest";
import { createFrozenClock } from "@/infrastructure/time/__tests__/createFrozenClock";
import { DeadlineClock } from "@/infrastructure/time/DeadlineClock";
import { FakeClock } from "@/test/FakeClock";

function createRunningClock() {
  const systemClock = new FakeClock();
  return { systemClock, clock: new DeadlineClock(systemClock) };
}

function throwTaskError() {
  throw new Error("task failed");
}

describe("DeadlineClock with running timers", () => {
  it("runs each task at its deadline", async () => {
    const { clock, systemClock } = createRunningClock();
    const runTimesMs: number[] = [];
    for (const delayMs of [300, 100, 200]) {
      clock.scheduleTask(delayMs, () =>
        runTimesMs.push(clock.getMonotonicTimeMs()),
      );
    }

    await systemClock.advanceTime(1000);

    expect(runTimesMs).toEqual([100, 200, 300]);
  });

  it("uses one timer for all tasks", () => {
    const { clock, systemClock } = createRunningClock();

    clock.scheduleTask(200, vi.fn());
    clock.scheduleTask(100, vi.fn());

    expect(systemClock.pendingTaskCount).toBe(1);
  });

  it("leaves no timer after the last task is cancelled", () => {
    const { clock, systemClock } = createRunningClock();
    const cancelTask = clock.scheduleTask(100, vi.fn());

    cancelTask();

    expect(systemClock.pendingTaskCount).toBe(0);
  });

  it("rethrows a task's error from a timer", async () => {
    const { clock, systemClock } = createRunningClock();
    clock.scheduleTask(0, throwTaskError);

    clock.runDueTasks();

    await expect(systemClock.advanceTime(0)).rejects.toThrow("task failed");
  });
});

describe("DeadlineClock with frozen timers", () => {
  it("runs only the overdue tasks, in deadline order", async () => {
    const { clock, systemTime } = createFrozenClock();
    const completedDelaysMs: number[] = [];
    for (const delayMs of [200, 501, 100, 500]) {
      clock.scheduleTask(delayMs, () => completedDelaysMs.push(delayMs));
    }
    await systemTime.advanceTime(500);

    clock.runDueTasks();

    expect(completedDelaysMs).toEqual([100, 200, 500]);
  });

  it("leaves a task scheduled during a run for the next run", () => {
    const { clock } = createFrozenClock();
    const nestedTask = vi.fn();
    clock.scheduleTask(0, () => clock.scheduleTask(0, nestedTask));

    clock.runDueTasks();

    expect(nestedTask).not.toHaveBeenCalled();
  });

  it("skips a task that an earlier task of the run cancelled", () => {
    const { clock } = createFrozenClock();
    const laterTask = vi.fn();
    clock.scheduleTask(0, () => cancelLaterTask());
    const cancelLaterTask = clock.scheduleTask(0, laterTask);

    clock.runDueTasks();

    expect(laterTask).not.toHaveBeenCalled();
  });

  it("ignores a re-entrant run", () => {
    const { clock } = createFrozenClock();
    const completedTasks: string[] = [];
    clock.scheduleTask(0, () => {
      clock.runDueTasks();
      completedTasks.push("first");
    });
    clock.scheduleTask(0, () => completedTasks.push("second"));

    clock.runDueTasks();

    expect(completedTasks).toEqual(["first", "second"]);
  });

  it("runs the remaining tasks after one throws", () => {
    const { clock } = createFrozenClock();
    const laterTask = vi.fn();
    clock.scheduleTask(0, throwTaskError);
    clock.scheduleTask(0, laterTask);

    clock.runDueTasks();

    expect(laterTask).toHaveBeenCalledOnce();
  });
});
