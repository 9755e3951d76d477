import { describe, expect, it, vi } from "vitest";
import { Timer } from "@/domain/time/Timer";
import { FakeClock } from "@/test/FakeClock";

function createRunningTimer() {
  const clock = new FakeClock();
  const timer = new Timer(clock);
  const task = vi.fn();
  timer.scheduleTask(100, task);
  return { clock, task, timer };
}

describe("Timer", () => {
  it("replaces its task with a newer one", async () => {
    const { clock, task, timer } = createRunningTimer();

    timer.scheduleTask(200, () => task("newer"));
    await clock.advanceTime(200);

    expect(task.mock.calls).toEqual([["newer"]]);
  });

  it("does not run a cancelled task", async () => {
    const { clock, task, timer } = createRunningTimer();

    timer.cancelTask();
    await clock.advanceTime(100);

    expect(task).not.toHaveBeenCalled();
  });

  it.each([
    [99, true],
    [100, false],
  ])(
    "after %i of 100 ms has a pending task: %s",
    async (elapsedMs, expected) => {
      const { clock, timer } = createRunningTimer();

      await clock.advanceTime(elapsedMs);

      expect(timer.hasPendingTask()).toBe(expected);
    },
  );
});
