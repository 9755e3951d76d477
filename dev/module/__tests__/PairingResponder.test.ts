import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import {
  createRadioFixture,
  reloadRadioFixture,
} from "@/test/ble/createRadioFixture";
import { createSyncedFixture, ProtocolClient } from "@/test/ble/ProtocolClient";
import {
  openPairingChannel,
  runPairingAttempt,
} from "@/test/ble/runPairingAttempt";

const WRONG_CODE = "000000";

async function createFixtureAfterFailures(failureCount: number) {
  const fixture = createRadioFixture();
  for (let count = 0; count < failureCount; count += 1)
    await runPairingAttempt(fixture, WRONG_CODE);
  return fixture;
}

describe("PairingResponder", () => {
  it("repeats the same hello every 500 ms", async () => {
    const fixture = createRadioFixture();
    const { getMessages } = await openPairingChannel(fixture);
    const [hello] = getMessages();

    await fixture.clock.advanceTime(SECOND_MS);

    expect(getMessages()).toEqual([hello, hello, hello]);
  });

  it("confirms the correct code with its MAC", async () => {
    const { lastMessage, secrets } = await runPairingAttempt(
      createRadioFixture(),
    );

    expect(lastMessage).toEqual({ t: "confirm", mac: secrets?.moduleMac });
  });

  it("accepts the new key after a reload", async () => {
    const fixture = createRadioFixture();
    const { secrets } = await runPairingAttempt(fixture);
    const client = await ProtocolClient.connectClient(
      reloadRadioFixture(fixture),
      secrets?.frameKey,
    );

    const [reply] = await client.sendSync();

    expect(reply).toMatchObject({ ok: true });
  });

  it("zeroes the counters", async () => {
    const fixture = await createSyncedFixture();
    fixture.client.connection.closeConnection();

    await runPairingAttempt(fixture);

    expect(fixture.simulatedModule.store.getState()).toMatchObject({
      rxCounter: 0,
      txCounter: 0,
    });
  });

  it.each([
    ["keeps the old key after a failed attempt", WRONG_CODE, { ok: true }],
    [
      "retires the old key after a successful attempt",
      undefined,
      { err: "UNPAIRED" },
    ],
  ])("%s", async (_title, code, expectedReply) => {
    const fixture = await createSyncedFixture();
    fixture.client.connection.closeConnection();
    await runPairingAttempt(fixture, code);
    const client = await ProtocolClient.connectClient(fixture);

    const [reply] = await client.sendSync();

    expect(reply).toMatchObject(expectedReply);
  });

  it.each([
    [0, { err: "BAD_CODE", remainingAttempts: 2 }],
    [1, { err: "BAD_CODE", remainingAttempts: 1 }],
    [2, { err: "LOCKED_OUT", retryAfterSeconds: 60 }],
  ])(
    "answers a wrong code after %i failures with %j",
    async (failureCount, expectedError) => {
      const fixture = await createFixtureAfterFailures(failureCount);

      const { lastMessage } = await runPairingAttempt(fixture, WRONG_CODE);

      expect(lastMessage).toMatchObject(expectedError);
    },
  );

  it("reports the remaining lockout to an attempt with the correct code", async () => {
    const fixture = await createFixtureAfterFailures(3);
    await fixture.clock.advanceTime(45 * SECOND_MS);

    const { lastMessage } = await runPairingAttempt(fixture);

    expect(lastMessage).toMatchObject({
      err: "LOCKED_OUT",
      retryAfterSeconds: 15,
    });
  });

  it.each([2, 3])("keeps %i failures across a reload", async (failureCount) => {
    const fixture = reloadRadioFixture(
      await createFixtureAfterFailures(failureCount),
    );

    const { lastMessage } = await runPairingAttempt(fixture, WRONG_CODE);

    expect(lastMessage).toMatchObject({ err: "LOCKED_OUT" });
  });

  it("resets the attempt count when the lockout ends", async () => {
    const fixture = await createFixtureAfterFailures(3);
    await fixture.clock.advanceTime(MINUTE_MS);

    const { lastMessage } = await runPairingAttempt(fixture, WRONG_CODE);

    expect(lastMessage).toMatchObject({ remainingAttempts: 2 });
  });

  it("resets the attempt count on success", async () => {
    const fixture = await createFixtureAfterFailures(2);

    await runPairingAttempt(fixture);

    expect(fixture.simulatedModule.store.getState().failedAttemptCount).toBe(0);
  });

  it("refuses without ignition power", async () => {
    const fixture = createRadioFixture();
    fixture.simulatedModule.updateCar({ ignitionOn: false });

    const { lastMessage } = await runPairingAttempt(fixture);

    expect(lastMessage).toEqual({ t: "error", err: "IGNITION_OFF" });
  });

  it("disconnects a phone whose public key is not on the curve", async () => {
    const { sendMessage } = await openPairingChannel(createRadioFixture());

    const write = sendMessage({ t: "key", pub: new Uint8Array(65).fill(4) });

    await expect(write).rejects.toMatchObject({ code: "disconnected" });
  });

  it("ignores a confirm that precedes the key exchange", async () => {
    const { sendMessage } = await openPairingChannel(createRadioFixture());

    const lastMessage = await sendMessage({
      t: "confirm",
      mac: new Uint8Array(32),
    });

    expect(lastMessage?.t).toBe("hello");
  });
});
