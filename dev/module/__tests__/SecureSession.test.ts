import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { AUTHENTICATION_TIMEOUT_MS } from "@/dev/module/GattServer";
import {
  AUTO_LOCK_DELAY_MS,
  STATE_INTERVAL_MS,
} from "@/dev/module/SecureSession";
import {
  createSubscribedFixture,
  createSyncedFixture,
  ProtocolClient,
} from "@/test/ble/ProtocolClient";

describe("the session", () => {
  it("repeats the same challenge every 500 ms", async () => {
    const { client, clock } = await createSubscribedFixture();
    const [challenge] = client.values;

    await clock.advanceTime(SECOND_MS);

    expect(client.values).toEqual([challenge, challenge, challenge]);
  });

  it("starts each subscription with a new challenge", async () => {
    const { client, recordValues } = await createSubscribedFixture();

    const [challenge] = await recordValues(client.connection);

    expect(challenge).toHaveLength(17);
    expect(challenge).not.toEqual(client.values[0]);
  });

  it.each([
    ["disconnects a peer that has not synced", createSubscribedFixture, false],
    ["keeps a peer that has synced", createSyncedFixture, true],
  ])("%s within 10 s", async (_behaviour, createFixture, isConnected) => {
    const { simulatedModule, clock } = await createFixture();

    await clock.advanceTime(AUTHENTICATION_TIMEOUT_MS);

    expect(simulatedModule.activityStore.getState()).toMatchObject({
      isConnected,
    });
  });

  it("sends a state frame with the next seq every 2 s", async () => {
    const { client } = await createSyncedFixture();

    const messages = await client.collectMessages(2 * STATE_INTERVAL_MS);

    expect(messages).toMatchObject([
      { t: "state", seq: 2 },
      { t: "state", seq: 3 },
    ]);
  });

  it("omits an absent fuel level", async () => {
    const { client, simulatedModule } = await createSyncedFixture();
    simulatedModule.updateCar({ fuelOrChargePct: null });

    const [state] = await client.collectMessages(STATE_INTERVAL_MS);

    expect(state).not.toHaveProperty("fuel");
  });
});

describe("events while no phone is synced", () => {
  it("are reduced to the latest of each type", async () => {
    const fixture = await createSubscribedFixture();
    await fixture.client.sendSync({}, { ts: 1000 });
    fixture.client.connection.closeConnection();
    fixture.simulatedModule.sendBadAuth();
    await fixture.clock.advanceTime(MINUTE_MS);
    fixture.simulatedModule.sendBadAuth();
    const client = await ProtocolClient.connectClient(fixture);

    const messages = await client.sendSync();

    expect(messages.slice(2)).toMatchObject([{ e: "bad_auth", ts: 1060 }]);
  });

  it("are deleted once sent", async () => {
    const { client, simulatedModule } = await createSubscribedFixture();
    simulatedModule.sendBadAuth();

    await client.sendSync();

    expect(simulatedModule.store.getState().storedEvents).toEqual([]);
  });

  it("have no ts after power loss", async () => {
    const fixture = await createSyncedFixture();
    fixture.simulatedModule.cyclePower();
    fixture.simulatedModule.sendBadAuth();
    const client = await ProtocolClient.connectClient(fixture);

    const messages = await client.sendSync();

    expect(messages.at(-1)).toEqual({ t: "event", e: "bad_auth", seq: 3 });
  });
});

describe("auto-lock after link loss", () => {
  it.each([
    [AUTO_LOCK_DELAY_MS - 1, false],
    [AUTO_LOCK_DELAY_MS, true],
  ])("after %i ms has locked %s", async (durationMs, locked) => {
    const { client, simulatedModule, clock } = await createSyncedFixture({
      autoLock: true,
    });

    client.connection.closeConnection();
    await clock.advanceTime(durationMs);

    expect(simulatedModule.car.locked).toBe(locked);
  });

  it("is reported at the next sync", async () => {
    const fixture = await createSyncedFixture({ autoLock: true });
    fixture.client.connection.closeConnection();
    await fixture.clock.advanceTime(AUTO_LOCK_DELAY_MS);
    const client = await ProtocolClient.connectClient(fixture);

    const messages = await client.sendSync();

    expect(messages.at(-1)).toMatchObject({ e: "auto_lock" });
  });

  it.each([
    ["the engine is on", { engineOn: true }, true],
    ["a door is open", { doorsOpen: true }, true],
    ["setAutoLock has turned it off", {}, false],
  ])("does not lock if %s", async (_condition, car, autoLock) => {
    const { client, simulatedModule, clock } = await createSyncedFixture({
      autoLock: true,
    });
    simulatedModule.updateCar(car);
    await client.sendCommand("setAutoLock", { autoLock });

    client.connection.closeConnection();
    await clock.advanceTime(MINUTE_MS);

    expect(simulatedModule.car.locked).toBe(false);
  });

  it("is cancelled by a new sync", async () => {
    const fixture = await createSyncedFixture({ autoLock: true });
    fixture.client.connection.closeConnection();
    const client = await ProtocolClient.connectClient(fixture);

    await client.sendSync({ autoLock: true });
    await fixture.clock.advanceTime(MINUTE_MS);

    expect(fixture.simulatedModule.car.locked).toBe(false);
  });
});

describe("wake-up notifications", () => {
  // One every 200 ms, up to but excluding 2 min after sync.
  it.each([
    [true, true, 599],
    [true, false, 0],
    [false, true, 0],
  ])(
    "with autoLock %s, locked %s number %i",
    async (autoLock, locked, expectedCount) => {
      const { client, simulatedModule, clock } = await createSyncedFixture({
        autoLock,
      });
      simulatedModule.updateCar({ locked });

      await clock.advanceTime(3 * MINUTE_MS);

      expect(client.values.filter(([prefix]) => prefix === 2)).toHaveLength(
        expectedCount,
      );
    },
  );
});
