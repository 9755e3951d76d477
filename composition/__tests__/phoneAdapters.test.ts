import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import { COMMAND_TIMEOUT_MS } from "@/domain/connection/RequestChannel";
import { MAX_BACKGROUND_LOOP_COUNT } from "@/domain/connection/reconnectPolicy";
import { ANDROID_12, IOS } from "@/test/ble/FakeBleConfig";
import { BleErrorCode } from "@/test/ble/FakeBleError";
import { createBlePlxApp } from "@/test/createBlePlxApp";
import {
  dropLink,
  getLinkStatus,
  interruptLink,
  restoreLink,
  runCommand,
} from "@/test/keyActions";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";
import { interceptFrames } from "@/test/linkTraffic";

const GATT_ERROR_CODE = BleErrorCode.DeviceDisconnected;

async function runInBackground({ clock, phone }: TestApp, durationMs: number) {
  phone.store.setState({ isForeground: false });
  await clock.advanceTime(durationMs);
}

/** No Bluetooth event arrives either, so none of the app's code runs. */
async function suspendApp(app: TestApp, durationMs: number) {
  interceptFrames(app, "toPhone", () => []);
  await runInBackground(app, durationMs);
  app.link.setInterceptor(null);
  app.phone.store.setState({ isForeground: true });
  await app.clock.advanceTime(MINUTE_MS);
}

describe.each([
  ["Android", ANDROID_12],
  ["iOS", IOS],
])(
  "on the %s adapters, whose timers stop in the background, the app",
  (_, platform) => {
    it("unlocks the car", async () => {
      const app = await createBlePlxApp(platform);

      const result = await runCommand(app, "unlock");

      expect(result).toEqual({ status: "ok" });
    });

    it("reconnects after a failed write", async () => {
      const app = await createBlePlxApp(platform);
      app.manager.config.errorCodes = { write: GATT_ERROR_CODE };
      await runCommand(app, "unlock");

      app.manager.config.errorCodes = {};
      await app.clock.advanceTime(SECOND_MS);

      expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
    });

    it("releases the library's resources of each connection", async () => {
      const app = await createBlePlxApp(platform);
      const initialResourceCount = app.manager.resourceCount;

      for (let count = 0; count < 10; count += 1) await interruptLink(app);

      expect(app.manager.resourceCount).toBe(initialResourceCount);
    });

    it("reports an MTU that stays too small", async () => {
      const app = await createBlePlxApp(platform);
      app.manager.config.maxMtu = 23;

      await interruptLink(app);

      expect(app.services.connection.store.getState().problem).toBe(
        "unsupportedLink",
      );
    });

    it("reconnects in the background when the car returns", async () => {
      const app = await createBlePlxApp(platform);
      await runInBackground(app, MINUTE_MS);
      await dropLink(app, HOUR_MS);

      await restoreLink(app, SETTLE_MS);

      expect(getLinkStatus(app)).toBe("connected");
    });

    it("reconnects if it went to the background during a backoff", async () => {
      const app = await createBlePlxApp(platform);
      app.manager.config.errorCodes = { connect: GATT_ERROR_CODE };
      await interruptLink(app);

      app.manager.config.errorCodes = {};
      await runInBackground(app, SECOND_MS);

      expect(getLinkStatus(app)).toBe("connected");
    });

    it("reconnects in the background after a night of failed handshakes", async () => {
      const app = await createBlePlxApp(platform);
      await runInBackground(app, MINUTE_MS);
      interceptFrames(app, "toModule", () => []);
      for (let count = 0; count < 2 * MAX_BACKGROUND_LOOP_COUNT; count += 1) {
        await app.clock.advanceTime(2 * SECOND_MS);
        await interruptLink(app);
      }

      app.link.setInterceptor(null);
      await interruptLink(app);

      expect(getLinkStatus(app)).toBe("connected");
    });

    it("does not loop in the background on attempts that fail at once", async () => {
      const app = await createBlePlxApp(platform);
      app.manager.config.errorCodes = { connect: GATT_ERROR_CODE };

      await interruptLink(app);
      await runInBackground(app, HOUR_MS);

      expect(app.manager.connectCalls.length).toBeLessThan(
        2 * MAX_BACKGROUND_LOOP_COUNT,
      );
    });

    it("does not loop in the background on a module that ignores the key", async () => {
      const app = await createBlePlxApp(platform);
      interceptFrames(app, "toModule", () => []);

      await interruptLink(app);
      await runInBackground(app, HOUR_MS);

      expect(app.manager.connectCalls.length).toBeLessThan(
        2 * MAX_BACKGROUND_LOOP_COUNT,
      );
    });

    it("retries a command in the background, woken by state frames", async () => {
      const app = await createBlePlxApp(platform);
      app.simulatedModule.setSilent(true);

      void app.services.commands.sendCommand("lock");
      await runInBackground(app, COMMAND_TIMEOUT_MS + STATE_INTERVAL_MS);

      expect(app.simulatedModule.receivedCommands).toEqual(["lock", "lock"]);
    });

    it("does not retry a command whose timeout was suspended", async () => {
      const app = await createBlePlxApp(platform);
      app.simulatedModule.setSilent(true);

      void app.services.commands.sendCommand("unlock");
      await suspendApp(app, HOUR_MS);

      expect(app.simulatedModule.receivedCommands).toEqual(["unlock"]);
    });

    it("does not execute a command that was suspended before its write", async () => {
      const app = await createBlePlxApp(platform);
      app.sqlDriver.onStatement = () => new Promise(() => {});

      void app.services.commands.sendCommand("unlock");
      await suspendApp(app, HOUR_MS);

      expect(app.simulatedModule.executedCommands).toEqual([]);
    });
  },
);
