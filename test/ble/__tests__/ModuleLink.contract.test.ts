import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "@/core/durations";
import { EXCHANGE_MS } from "@/test/ble/createLinkDriver";
import { LINK_IMPLEMENTATIONS } from "@/test/ble/linkImplementations";

const UNUSABLE_STATES = [
  ["off", "bluetoothOff"],
  ["unauthorised", "unauthorised"],
  ["unsupported", "unsupported"],
] as const;

describe.each(LINK_IMPLEMENTATIONS)("%s", (_name, createFixture) => {
  describe("watchBluetoothState", () => {
    it.each(["on", "off", "unauthorised", "unsupported"] as const)(
      "reports the initial state %s",
      async (state) => {
        const { simulatedLink, recordStates } = createFixture();
        simulatedLink.setBluetoothState(state);

        const { states } = await recordStates();

        expect(states).toEqual([state]);
      },
    );

    it("reports each change until unsubscribed", async () => {
      const { simulatedLink, recordStates } = createFixture();
      const { states, unsubscribe } = await recordStates();

      simulatedLink.setBluetoothState("off");
      unsubscribe();
      simulatedLink.setBluetoothState("on");

      expect(states).toEqual(["on", "off"]);
    });
  });

  describe("scanModules", () => {
    it("reports an advertising module", async () => {
      const { moduleId, recordScan } = createFixture();

      const { advertisements } = await recordScan();

      expect(advertisements).toEqual([
        { moduleId, name: "Module 4F2A", rssi: -55 },
      ]);
    });

    it("keeps reporting the current RSSI", async () => {
      const { simulatedLink, moduleId, clock, recordScan } = createFixture();
      const { advertisements } = await recordScan();

      simulatedLink.setRssi(moduleId, -80);
      await clock.advanceTime(SECOND_MS);

      expect(advertisements.at(-1)?.rssi).toBe(-80);
    });

    it("reports nothing once stopped", async () => {
      const { clock, recordScan } = createFixture();
      const { advertisements, stopScan } = await recordScan();

      stopScan();
      await clock.advanceTime(SECOND_MS);

      expect(advertisements).toHaveLength(1);
    });

    it.each(UNUSABLE_STATES)(
      "fails when Bluetooth is %s",
      async (state, code) => {
        const { simulatedLink, recordScan } = createFixture();
        simulatedLink.setBluetoothState(state);

        const { errorCodes } = await recordScan();

        expect(errorCodes).toEqual([code]);
      },
    );

    it("fails once when Bluetooth turns off during the scan", async () => {
      const { simulatedLink, clock, recordScan } = createFixture();
      const { errorCodes } = await recordScan();

      simulatedLink.setBluetoothState("off");
      await clock.advanceTime(SECOND_MS);

      expect(errorCodes).toEqual(["bluetoothOff"]);
    });
  });

  describe("connectModule", () => {
    it.each(["direct", "pairing", "pending"] as const)(
      "connects in %s mode",
      async (mode) => {
        const { simulatedModule, openConnection } = createFixture();

        await openConnection(mode);

        expect(simulatedModule.activityStore.getState().isConnected).toBe(true);
      },
    );

    it("completes a pending attempt when the module comes into range", async () => {
      const { simulatedLink, moduleId, clock, startAttempt } = createFixture();
      simulatedLink.setInRange(moduleId, false);
      const { result } = startAttempt("pending");
      await clock.advanceTime(HOUR_MS);

      simulatedLink.setInRange(moduleId, true);
      await clock.advanceTime(EXCHANGE_MS);

      await expect(result).resolves.toMatchObject({ isRestored: false });
    });

    it.each(UNUSABLE_STATES)(
      "rejects when Bluetooth is %s",
      async (state, code) => {
        const { simulatedLink, openConnection } = createFixture();

        simulatedLink.setBluetoothState(state);

        await expect(openConnection()).rejects.toMatchObject({ code });
      },
    );

    it("rejects an unsettled attempt when Bluetooth turns off", async () => {
      const { simulatedLink, moduleId, clock, startAttempt } = createFixture();
      simulatedLink.setInRange(moduleId, false);
      const { result } = startAttempt("pending");
      await clock.advanceTime(SECOND_MS);

      simulatedLink.setBluetoothState("off");

      await expect(result).rejects.toMatchObject({ code: "bluetoothOff" });
    });

    describe.each([0, 1, 8])("aborted after %i ms", (delayMs) => {
      async function createAbortedAttempt() {
        const fixture = createFixture();
        const { controller, result } = fixture.startAttempt("pending");
        await fixture.clock.advanceTime(delayMs);
        controller.abort();
        return { ...fixture, result };
      }

      it("rejects with cancelled while the clock is stopped", async () => {
        const { result } = await createAbortedAttempt();

        await expect(result).rejects.toMatchObject({ code: "cancelled" });
      });

      it("never connects", async () => {
        const { simulatedModule, clock } = await createAbortedAttempt();

        await clock.advanceTime(SECOND_MS);

        expect(simulatedModule.activityStore.getState().isConnected).toBe(
          false,
        );
      });

      it("lets the next attempt connect", async () => {
        const { openConnection } = await createAbortedAttempt();

        await expect(openConnection()).resolves.toBeDefined();
      });
    });

    it("ignores an abort after the attempt has succeeded", async () => {
      const { startAttempt, completeOperation } = createFixture();
      const { controller, result } = startAttempt();
      const connection = await completeOperation(result);

      controller.abort();

      expect(await completeOperation(connection.readRssi())).toBe(-55);
    });

    it("does not replace an open connection", async () => {
      const { clock, openConnection, startAttempt } = createFixture();
      await openConnection();

      const attempt = startAttempt();
      await clock.advanceTime(SECOND_MS);

      expect(attempt.isSettled).toBe(false);
    });

    it("reconnects straight after closeConnection", async () => {
      const { openConnection, recordValues } = createFixture();
      (await openConnection()).closeConnection();

      const values = await recordValues(await openConnection());

      expect(values).toHaveLength(1);
    });
  });
});
