import { describe, expect, it, vi } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";

function createFixture() {
  const onNativeEvent = vi.fn();
  return {
    ...createBlePlxFixture({}, onNativeEvent),
    /** Stands for a task that fell due while JS timers were stopped. */
    setOverdueTask: (task: () => void) =>
      onNativeEvent.mockImplementationOnce(task),
  };
}

describe("an overdue task runs before", () => {
  it("a state change is reported", async () => {
    const { simulatedLink, recordStates, setOverdueTask } = createFixture();
    const { states, unsubscribe } = await recordStates();
    setOverdueTask(unsubscribe);

    simulatedLink.setBluetoothState("off");

    expect(states).toEqual(["on"]);
  });

  it("an advertisement is reported", async () => {
    const { clock, recordScan, setOverdueTask } = createFixture();
    const { advertisements, stopScan } = await recordScan();
    setOverdueTask(stopScan);

    await clock.advanceTime(SECOND_MS);

    expect(advertisements).toHaveLength(1);
  });

  it("a pending attempt succeeds", async () => {
    const fixture = createFixture();
    fixture.simulatedLink.setInRange(fixture.moduleId, false);
    const { controller, result } = fixture.startAttempt("pending");
    await fixture.clock.advanceTime(SECOND_MS);
    fixture.setOverdueTask(() => controller.abort());

    fixture.simulatedLink.setInRange(fixture.moduleId, true);

    await expect(fixture.completeOperation(result)).rejects.toMatchObject({
      code: "cancelled",
    });
  });

  it("a notified value is delivered", async () => {
    const { clock, openConnection, recordValues, setOverdueTask } =
      createFixture();
    const connection = await openConnection();
    const values = await recordValues(connection);
    setOverdueTask(() => connection.closeConnection());

    await clock.advanceTime(SECOND_MS);

    expect(values).toHaveLength(1);
  });

  it("an RSSI is returned", async () => {
    const { openConnection, completeOperation, setOverdueTask } =
      createFixture();
    const connection = await openConnection();
    setOverdueTask(() => connection.closeConnection());

    const rssi = await completeOperation(connection.readRssi());

    expect(rssi).toBeNull();
  });

  it("link loss is reported", async () => {
    const { simulatedModule, openConnection, setOverdueTask } = createFixture();
    const calls: string[] = [];
    (await openConnection()).onDisconnect(() => calls.push("loss"));
    setOverdueTask(() => calls.push("task"));

    simulatedModule.cyclePower();

    expect(calls).toEqual(["task", "loss"]);
  });
});
