import { describe, expect, it, vi } from "vitest";
import { SECOND_MS } from "@/core/durations";
import type { Interceptor } from "@/dev/link/Interceptor";
import { MIN_LINK_RSSI } from "@/dev/link/RadioEnvironment";
import { corruptValue } from "@/dev/module/corruptValue";
import { createRadioFixture } from "@/test/ble/createRadioFixture";
import { createSyncedFixture } from "@/test/ble/ProtocolClient";

const WALK_MS = 5 * SECOND_MS;

describe("the signal", () => {
  it.each([
    [MIN_LINK_RSSI, true],
    [MIN_LINK_RSSI - 1, false],
  ])("at %i dBm leaves isConnected %s", async (rssi, isConnected) => {
    const { simulatedLink, simulatedModule, moduleId } =
      await createSyncedFixture();

    simulatedLink.setRssi(moduleId, rssi);

    expect(simulatedModule.activityStore.getState()).toMatchObject({
      isConnected,
    });
  });

  it("is lost after walking away", async () => {
    const { simulatedLink, client, moduleId, clock } =
      await createSyncedFixture();
    const onDisconnect = vi.fn();
    client.connection.onDisconnect(onDisconnect);

    simulatedLink.walkAway(moduleId);
    await clock.advanceTime(WALK_MS);

    expect(onDisconnect).toHaveBeenCalledOnce();
  });

  it("is strong after walking up from out of range", async () => {
    const { simulatedLink, moduleId, clock } = createRadioFixture();
    simulatedLink.setInRange(moduleId, false);

    simulatedLink.walkUp(moduleId);
    await clock.advanceTime(WALK_MS);

    expect(simulatedLink.getSignal(moduleId)).toEqual({
      rssi: -45,
      isInRange: true,
    });
  });

  it("keeps a value that is set during a walk", async () => {
    const { simulatedLink, moduleId, clock } = createRadioFixture();
    simulatedLink.walkAway(moduleId);

    simulatedLink.setRssi(moduleId, -70);
    await clock.advanceTime(WALK_MS);

    expect(simulatedLink.getSignal(moduleId).rssi).toBe(-70);
  });

  it("is measured from the RSSI source in whole dBm", async () => {
    const { simulatedLink, client, moduleId, completeOperation } =
      await createSyncedFixture();

    simulatedLink.setRssiSource(moduleId, () => -71.4);

    expect(await completeOperation(client.connection.readRssi())).toBe(-71);
  });
});

describe("a module does not advertise", () => {
  it("while connected", async () => {
    const { recordScan } = await createSyncedFixture();

    const { advertisements } = await recordScan();

    expect(advertisements).toEqual([]);
  });

  it("while out of range", async () => {
    const { simulatedLink, moduleId, recordScan } = createRadioFixture();
    simulatedLink.setInRange(moduleId, false);

    const { advertisements } = await recordScan();

    expect(advertisements).toEqual([]);
  });
});

describe("the interceptor", () => {
  async function createInterceptedFixture(interceptWrite: Interceptor) {
    const fixture = await createSyncedFixture();
    fixture.simulatedLink.setInterceptor((packet) =>
      packet.direction === "toModule" ? interceptWrite(packet) : [packet],
    );
    return fixture;
  }

  it.each<[string, Interceptor, object[]]>([
    ["loses", () => [], []],
    [
      "duplicates",
      (packet) => [packet, packet],
      [{ ok: true }, { e: "bad_auth" }],
    ],
    [
      "corrupts",
      ({ value }) => [{ value: corruptValue(value) }],
      [{ e: "bad_auth" }],
    ],
  ])("%s a write", async (_fault, interceptWrite, expectedMessages) => {
    const { client } = await createInterceptedFixture(interceptWrite);

    expect(await client.sendCommand("unlock")).toMatchObject(expectedMessages);
  });

  it("delays a write", async () => {
    const { client } = await createInterceptedFixture(({ value }) => [
      { value, delayMs: SECOND_MS },
    ]);

    await client.sendCommand("unlock");

    expect(await client.collectMessages(SECOND_MS)).toEqual([
      { seq: 2, ok: true },
    ]);
  });

  it("loses a notification", async () => {
    const { client, simulatedLink } = await createSyncedFixture();

    simulatedLink.setInterceptor(() => []);

    expect(await client.collectMessages(10 * SECOND_MS)).toEqual([]);
  });
});

describe("a process kill", () => {
  it("calls none of the app's listeners", async () => {
    const { client, simulatedLink, clock } = await createSyncedFixture();
    const listener = vi.fn();
    client.connection.onDisconnect(listener);
    client.connection
      .writeCharacteristic("command", Uint8Array.of(1))
      .then(listener, listener);
    simulatedLink.watchBluetoothState(listener);
    simulatedLink.scanModules(listener, listener);

    simulatedLink.simulateProcessKill();
    await clock.advanceTime(SECOND_MS);

    expect(listener).not.toHaveBeenCalled();
  });

  it("leaves no task or listener", async () => {
    const { simulatedLink, clock, recordScan, startAttempt } =
      await createSyncedFixture();
    await recordScan();
    startAttempt();

    simulatedLink.simulateProcessKill();

    expect([clock.pendingTaskCount, simulatedLink.listenerCount]).toEqual([
      0, 0,
    ]);
  });

  it("can be followed by a restored connection", async () => {
    const { simulatedLink, openConnection } = await createSyncedFixture();
    simulatedLink.simulateProcessKill();

    simulatedLink.restoreNextConnection();

    expect(await openConnection()).toMatchObject({ isRestored: true });
  });
});
