import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "@/core/durations";
import { CHARACTERISTIC_UUIDS } from "@/domain/protocol/gatt";
import { TEARDOWN_TIMEOUT_MS } from "@/infrastructure/ble/ConnectionRequest";
import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";
import { EXCHANGE_MS } from "@/test/ble/createLinkDriver";
import { ANDROID_11, ANDROID_12, IOS } from "@/test/ble/FakeBleConfig";
import { BleErrorCode } from "@/test/ble/FakeBleError";

describe("connection options", () => {
  it.each([
    ["direct", false],
    ["pairing", false],
    ["pending", true],
  ] as const)(
    "connects in %s mode with autoConnect %s",
    async (mode, autoConnect) => {
      const { manager, openConnection } = createBlePlxFixture();

      await openConnection(mode);

      expect(manager.connectCalls).toEqual([{ autoConnect, requestMTU: 247 }]);
    },
  );

  it.each([
    ["pairing", [1]],
    ["direct", []],
  ] as const)(
    "in %s mode requests the priorities %j",
    async (mode, expectedPriorities) => {
      const { manager, openConnection } = createBlePlxFixture();

      await openConnection(mode);

      expect(manager.requestedPriorities).toEqual(expectedPriorities);
    },
  );

  it("connects for pairing when high priority is refused", async () => {
    const { openConnection } = createBlePlxFixture({
      errorCodes: { priority: BleErrorCode.OperationStartFailed },
    });

    await expect(openConnection("pairing")).resolves.toBeDefined();
  });

  it("connects by id on Android 11 without the location permission", async () => {
    const { openConnection } = createBlePlxFixture({
      ...ANDROID_11,
      errorCodes: { scan: BleErrorCode.BluetoothUnauthorized },
    });

    await expect(openConnection("pending")).resolves.toBeDefined();
  });
});

describe.each([
  ["an MTU of 184 on Android", { ...ANDROID_12, maxMtu: 184 }, "unsupported"],
  ["an MTU of 184 on iOS", { ...IOS, maxMtu: 184 }, "unsupported"],
  ["a missing service", { characteristicUuids: [] }, "wrongModule"],
  [
    "a missing characteristic",
    { characteristicUuids: [CHARACTERISTIC_UUIDS.status] },
    "wrongModule",
  ],
  [
    "a failed discovery",
    { errorCodes: { discover: BleErrorCode.ServicesDiscoveryFailed } },
    "connectionFailed",
  ],
  [
    "a cancellation that the app did not request",
    { errorCodes: { connect: BleErrorCode.OperationCancelled } },
    "connectionFailed",
  ],
])("an attempt with %s", (_fault, config, code) => {
  it(`rejects with ${code}`, async () => {
    const { openConnection } = createBlePlxFixture(config);

    await expect(openConnection()).rejects.toMatchObject({ code });
  });

  it("releases its native resources", async () => {
    const { manager, clock, startAttempt } = createBlePlxFixture(config);

    startAttempt();
    await clock.advanceTime(EXCHANGE_MS);

    expect(manager.resourceCount).toBe(0);
  });
});

describe("serialisation", () => {
  it("ignores the late disconnect event of a failed attempt", async () => {
    const { manager, startAttempt, completeOperation, recordValues } =
      createBlePlxFixture({
        errorCodes: { connect: BleErrorCode.DeviceDisconnected },
      });

    const retry = startAttempt().result.catch(() => {
      manager.config.errorCodes = {};
      return startAttempt().result;
    });

    expect(await recordValues(await completeOperation(retry))).toHaveLength(1);
  });

  it("sends no request until the previous teardown has finished", async () => {
    const { manager, clock, openConnection, startAttempt } =
      createBlePlxFixture({ cancellationMs: SECOND_MS });
    (await openConnection()).closeConnection();

    startAttempt();
    await clock.advanceTime(SECOND_MS - 1);

    expect(manager.connectCalls).toHaveLength(1);
  });

  it("connects after a teardown that does not settle", async () => {
    const { clock, openConnection, startAttempt } = createBlePlxFixture({
      ...IOS,
      cancellationMs: HOUR_MS,
    });
    (await openConnection()).closeConnection();

    const { result } = startAttempt();
    await clock.advanceTime(TEARDOWN_TIMEOUT_MS + EXCHANGE_MS);

    await expect(result).resolves.toBeDefined();
  });

  it("keeps the open connection when a queued attempt is aborted", async () => {
    const { openConnection, startAttempt, recordValues } =
      createBlePlxFixture();
    const connection = await openConnection();

    startAttempt().controller.abort();

    expect(await recordValues(connection)).toHaveLength(1);
  });

  it("connects while an attempt for another module is pending", async () => {
    const { link, openConnection } = createBlePlxFixture();

    void link.connectModule("other", "pending", new AbortController().signal);

    await expect(openConnection("pairing")).resolves.toBeDefined();
  });
});

describe("an id that iOS has not cached", () => {
  const config = { ...IOS, isDeviceCached: false };

  it("connects after a scan finds it", async () => {
    const { openConnection } = createBlePlxFixture(config);

    await expect(openConnection()).resolves.toBeDefined();
  });

  it.each([true, false])(
    "ends the scan with the attempt (in range: %s)",
    async (isInRange) => {
      const { simulatedLink, moduleId, clock, startAttempt } =
        createBlePlxFixture(config);
      simulatedLink.setInRange(moduleId, isInRange);
      const { controller } = startAttempt();
      await clock.advanceTime(SECOND_MS);

      controller.abort();
      await clock.advanceTime(0);

      expect(simulatedLink.listenerCount).toBe(0);
    },
  );
});

describe("iOS state restoration", () => {
  it("marks the connection to a restored module", async () => {
    const { manager, moduleId, openConnection } = createBlePlxFixture(IOS);
    manager.config.restoredIds = [moduleId];

    const connection = await openConnection("pending");

    expect(connection.isRestored).toBe(true);
  });

  it("does not mark the connection after it", async () => {
    const { manager, moduleId, openConnection } = createBlePlxFixture(IOS);
    manager.config.restoredIds = [moduleId];
    (await openConnection()).closeConnection();

    const connection = await openConnection();

    expect(connection.isRestored).toBe(false);
  });

  it("does not mark a connection to another module", async () => {
    const { openConnection } = createBlePlxFixture({
      ...IOS,
      restoredIds: ["other"],
    });

    const connection = await openConnection();

    expect(connection.isRestored).toBe(false);
  });
});
