import { describe, expect, it, vi } from "vitest";
import { FakeClock } from "@/test/FakeClock";

describe("FakeClock", () => {
  it("runs due tasks by due time, then in scheduling order", async () => {
    const clock = new FakeClock();
    const indices: number[] = [];
    for (const [index, delayMs] of [20, 10, 21, 10].entries()) {
      clock.scheduleTask(delayMs, () => indices.push(index));
    }

    await clock.advanceTime(20);

    expect(indices).toEqual([1, 3, 0]);
  });

  it("settles a long promise chain before time moves on", async () => {
    const clock = new FakeClock();
    const task = vi.fn(async () => {
      for (let count = 0; count < 1000; count += 1) await Promise.resolve();
      return clock.getMonotonicTimeMs();
    });
    clock.scheduleTask(10, task);

    await clock.advanceTime(50);

    expect(task).toHaveResolvedWith(10);
  });

  it("does not run a cancelled task", async () => {
    const clock = new FakeClock();
    const task = vi.fn();
    const cancelTask = clock.scheduleTask(10, task);

    cancelTask();
    await clock.advanceTime(10);

    expect(task).not.toHaveBeenCalled();
  });

  it("sets the wall time without changing the monotonic time", async () => {
    const clock = new FakeClock();
    await clock.advanceTime(10);

    clock.setWallTime(5000);

    expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([
      5000, 10,
    ]);
  });
});
