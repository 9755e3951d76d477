import { describe, expect, it, vi } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { EXCHANGE_MS } from "@/test/ble/createLinkDriver";
import type { RadioFixture } from "@/test/ble/createRadioFixture";
import { LINK_IMPLEMENTATIONS } from "@/test/ble/linkImplementations";
import { createSubscribedFixture } from "@/test/ble/ProtocolClient";
import { runPairingAttempt } from "@/test/ble/runPairingAttempt";

const VALUE = Uint8Array.of(1, 2, 3);
const LOSS_CAUSES: [string, (fixture: RadioFixture) => void][] = [
  [
    "the module leaves range",
    ({ simulatedLink, moduleId }) => simulatedLink.setInRange(moduleId, false),
  ],
  [
    "Bluetooth turns off",
    ({ simulatedLink }) => simulatedLink.setBluetoothState("off"),
  ],
  [
    "the module loses power",
    ({ simulatedModule }) => simulatedModule.cyclePower(),
  ],
];

describe.each(LINK_IMPLEMENTATIONS)(
  "a connection of %s",
  (_name, createFixture) => {
    async function createConnectedFixture() {
      const fixture = createFixture();
      return { ...fixture, connection: await fixture.openConnection() };
    }

    it("carries a pairing", async () => {
      const { lastMessage } = await runPairingAttempt(createFixture());

      expect(lastMessage?.t).toBe("confirm");
    });

    it("delivers the responses to a write in order", async () => {
      const { client } = await createSubscribedFixture(createFixture());

      const messages = await client.sendSync();

      expect(messages).toMatchObject([{ ok: true }, { t: "state" }]);
    });

    it("delivers a 182-byte value whole", async () => {
      const { client, simulatedModule, clock } = await createSubscribedFixture(
        createFixture(),
      );

      simulatedModule.sendPlaintext(new Uint8Array(153));
      await clock.advanceTime(EXCHANGE_MS);

      expect(client.values.at(-1)).toHaveLength(182);
    });

    it("subscribes asynchronously", async () => {
      const { connection } = await createConnectedFixture();
      const listener = vi.fn();

      connection.monitorCharacteristic("status", listener);

      expect(listener).not.toHaveBeenCalled();
    });

    it("delivers no value after closeConnection", async () => {
      const { connection, clock, recordValues } =
        await createConnectedFixture();
      const values = await recordValues(connection);

      connection.closeConnection();
      await clock.advanceTime(SECOND_MS);

      expect(values).toHaveLength(1);
    });

    it("reads the current RSSI", async () => {
      const { connection, simulatedLink, moduleId, completeOperation } =
        await createConnectedFixture();

      simulatedLink.setRssi(moduleId, -72);

      expect(await completeOperation(connection.readRssi())).toBe(-72);
    });

    it("reads null while another RSSI read is in flight", async () => {
      const { connection, completeOperation } = await createConnectedFixture();

      const reads = Promise.all([connection.readRssi(), connection.readRssi()]);

      expect(await completeOperation(reads)).toEqual([-55, null]);
    });

    describe.each(LOSS_CAUSES)("when %s", (_cause, loseLink) => {
      it("reports the loss once", async () => {
        const fixture = await createConnectedFixture();
        const listener = vi.fn();
        fixture.connection.onDisconnect(listener);
        await fixture.recordValues(fixture.connection);

        loseLink(fixture);
        await fixture.clock.advanceTime(SECOND_MS);

        expect(listener).toHaveBeenCalledOnce();
      });

      it("reports the loss to a listener added afterwards", async () => {
        const fixture = await createConnectedFixture();
        const listener = vi.fn();
        loseLink(fixture);

        fixture.connection.onDisconnect(listener);

        expect(listener).toHaveBeenCalledOnce();
      });

      it("rejects the write in flight", async () => {
        const fixture = await createConnectedFixture();
        const write = fixture.connection.writeCharacteristic("command", VALUE);

        loseLink(fixture);

        await expect(write).rejects.toMatchObject({ code: "disconnected" });
      });

      it("resolves the RSSI read in flight with null", async () => {
        const fixture = await createConnectedFixture();
        const read = fixture.connection.readRssi();

        loseLink(fixture);

        expect(await read).toBeNull();
      });
    });

    it("does not report closeConnection as a loss", async () => {
      const { connection, clock, recordValues } =
        await createConnectedFixture();
      const listener = vi.fn();
      connection.onDisconnect(listener);
      await recordValues(connection);

      connection.closeConnection();
      await clock.advanceTime(SECOND_MS);

      expect(listener).not.toHaveBeenCalled();
    });

    describe("once closed and replaced", () => {
      async function createReplacedFixture() {
        const fixture = await createConnectedFixture();
        fixture.connection.closeConnection();
        return { ...fixture, nextConnection: await fixture.openConnection() };
      }

      it("rejects a write", async () => {
        const { connection } = await createReplacedFixture();

        const write = connection.writeCharacteristic("command", VALUE);

        await expect(write).rejects.toMatchObject({ code: "disconnected" });
      });

      it("does not close the next connection", async () => {
        const { connection, nextConnection, recordValues } =
          await createReplacedFixture();

        connection.closeConnection();

        expect(await recordValues(nextConnection)).toHaveLength(1);
      });
    });

    it("leaves no task or listener after 1,000 reconnects", async () => {
      const {
        clock,
        simulatedLink,
        simulatedModule,
        openConnection,
        recordValues,
      } = createFixture();

      for (let count = 0; count < 1000; count += 1) {
        await recordValues(await openConnection("pending"));
        simulatedModule.cyclePower();
      }
      await clock.advanceTime(EXCHANGE_MS);

      expect([clock.pendingTaskCount, simulatedLink.listenerCount]).toEqual([
        0, 0,
      ]);
    });
  },
);
