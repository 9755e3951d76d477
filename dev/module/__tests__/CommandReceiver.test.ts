import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { corruptValue } from "@/dev/module/corruptValue";
import {
  createSubscribedFixture,
  createSyncedFixture,
  ProtocolClient,
  SYNC_ID,
} from "@/test/ble/ProtocolClient";

const BAD_AUTH = { t: "event", e: "bad_auth" };

describe("sync", () => {
  it("is answered with the module's counters, even with an old seq", async () => {
    const { client, simulatedModule } = await createSubscribedFixture();
    simulatedModule.store.setState({ rxCounter: 1041, txCounter: 90210 });

    const messages = await client.sendSync();

    expect(messages).toMatchObject([
      { seq: 1, ok: true, id: SYNC_ID, rx: 1041, tx: 90210 },
      { t: "state", seq: 90211 },
    ]);
  });

  it("sets the module's clock", async () => {
    const { client } = await createSubscribedFixture();
    await client.sendSync({}, { ts: 1000 });

    const [reply] = await client.sendCommand("lock", {}, { ts: 1000 });

    expect(reply).toEqual({ seq: 2, ok: true });
  });

  it("is not answered with a wrong challenge", async () => {
    const { client } = await createSubscribedFixture();

    expect(await client.sendSync({ challenge: "AAAA" })).toEqual([]);
  });

  it("is accepted once for each challenge", async () => {
    const { client } = await createSyncedFixture();

    expect(await client.sendSync()).toMatchObject([BAD_AUTH]);
  });
});

describe("a command", () => {
  it("is not executed before sync", async () => {
    const { client, simulatedModule } = await createSubscribedFixture();

    await client.sendCommand("lock");

    expect(simulatedModule.car.locked).toBe(false);
  });

  it("raises bad_auth if it precedes sync", async () => {
    const { client } = await createSubscribedFixture();
    await client.sendCommand("lock");

    const messages = await client.sendSync();

    expect(messages.at(-1)).toMatchObject(BAD_AUTH);
  });

  it.each([0, 1])("raises only bad_auth with the old seq %i", async (seq) => {
    const { client } = await createSyncedFixture();

    expect(await client.sendCommand("lock", {}, { seq })).toMatchObject([
      BAD_AUTH,
    ]);
  });

  it.each([
    [-31, "STALE"],
    [-30, undefined],
    [30, undefined],
    [31, "STALE"],
  ])(
    "with a clock skew of %i s has err %s",
    async (skewSeconds, expectedError) => {
      const { client, clock } = await createSyncedFixture();
      clock.setWallTime(clock.getWallTimeMs() + skewSeconds * SECOND_MS);

      const [reply] = await client.sendCommand("lock");

      expect(reply).toEqual({ seq: 2, ok: !expectedError, err: expectedError });
    },
  );

  it("consumes its seq even when it is rejected", async () => {
    const { client } = await createSyncedFixture();
    await client.sendCommand("lock", {}, { seq: 9, ts: 0 });

    const messages = await client.sendCommand("lock", {}, { seq: 9 });

    expect(messages).toMatchObject([BAD_AUTH]);
  });

  it.each([
    ["changes", "lock", [{ ok: true }, { t: "state", locked: true }]],
    ["does not change", "unlock", [{ ok: true }]],
  ])(
    "that %s the car (%s) is answered with %j",
    async (_effect, cmd, expectedMessages) => {
      const { client } = await createSyncedFixture();

      expect(await client.sendCommand(cmd)).toMatchObject(expectedMessages);
    },
  );
});

describe("an invalid value", () => {
  it("raises bad_auth if its tag fails", async () => {
    const { client } = await createSyncedFixture();

    const messages = await client.writeValue(
      corruptValue(client.encryptMessage({})),
    );

    expect(messages).toMatchObject([BAD_AUTH]);
  });

  it("is dropped silently if it is a reflected module message", async () => {
    const { client } = await createSyncedFixture();

    const messages = await client.writeValue(
      client.encryptMessage({ seq: 9, ok: true }),
    );

    expect(messages).toEqual([]);
  });

  it("is dropped silently if it is not a frame", async () => {
    const { client } = await createSyncedFixture();

    expect(await client.writeValue(Uint8Array.of(1))).toEqual([]);
  });
});

describe("a retired key", () => {
  const UNPAIRED = { seq: 1, ok: false, err: "UNPAIRED" };

  it("is answered with UNPAIRED after a reset", async () => {
    const fixture = await createSyncedFixture();
    fixture.simulatedModule.resetModule();

    const client = await ProtocolClient.connectClient(fixture);

    expect(await client.sendSync()).toEqual([UNPAIRED]);
  });

  it.each([
    [4, [UNPAIRED]],
    [5, []],
  ])(
    "after %i newer keys is answered with %j",
    async (keyCount, expectedMessages) => {
      const fixture = await createSyncedFixture();
      for (let count = 0; count < keyCount; count += 1) {
        fixture.simulatedModule.installKey(
          fixture.crypto.generateRandomBytes(32),
        );
      }

      const client = await ProtocolClient.connectClient(fixture);

      expect(await client.sendSync()).toEqual(expectedMessages);
    },
  );
});
