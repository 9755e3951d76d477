import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import { addVehicle } from "@/test/createConnectedApp";
import {
  ARRIVAL_MS,
  createProximityApp,
  holdSignal,
  RSSI,
  simulateReturnToCar,
} from "@/test/createProximityApp";
import {
  killApp,
  launchApp,
  restartApp,
  SETTLE_MS,
  type TestApp,
} from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

describe("the car unlocks", () => {
  it("when the owner walks up from out of range", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    app.link.walkUp(app.simulatedModule.id);
    await app.clock.advanceTime(4 * SECOND_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("after the cooldown if the owner returns during it", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.weak, 12 * SECOND_MS);

    await holdSignal(app, RSSI.strong, 30 * SECOND_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["lock", "unlock"]);
  });

  it("after an app restart away from the car", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    await simulateReturnToCar(await restartApp(app));

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("after a short absence that follows turning proximity on", async () => {
    const app = await createProximityApp({ locked: true });
    for (const proximityEnabled of [false, true]) {
      await app.services.vehicles.updateVehicle(app.vehicleId, {
        proximityEnabled,
      });
      await app.clock.advanceTime(SETTLE_MS);
    }

    await holdSignal(app, RSSI.outOfRange, 12 * SECOND_MS);
    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });
});

describe("nothing unlocks the car", () => {
  it("after an app restart beside it", async () => {
    const app = await createProximityApp({ locked: true });

    await holdSignal(await restartApp(app), RSSI.strong, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("after an app restart that takes 35 s to connect", async () => {
    const app = await createProximityApp({ locked: true });
    killApp(app);
    app.link.setRssi(app.simulatedModule.id, RSSI.outOfRange);

    await holdSignal(await launchApp(app), RSSI.outOfRange, 35 * SECOND_MS);
    await holdSignal(app, RSSI.strong, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it.each([0, 35])(
    "after a Bluetooth toggle that takes %i s to reconnect",
    async (delaySeconds) => {
      const app = await createProximityApp({ locked: true });
      app.link.setBluetoothState("off");
      await app.clock.advanceTime(HOUR_MS);

      app.link.setBluetoothState("on");
      await holdSignal(app, RSSI.outOfRange, delaySeconds * SECOND_MS);
      await holdSignal(app, RSSI.strong, MINUTE_MS);

      expect(app.simulatedModule.receivedCommands).toEqual([]);
    },
  );

  it("after a manual lock beside it, even with an unlock waiting for the cooldown", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.weak, 12 * SECOND_MS);
    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    void app.services.commands.sendCommand("lock");
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["lock", "lock"]);
  });

  it("after a link drop of less than 10 s", async () => {
    const app = await createProximityApp({ locked: true });

    await holdSignal(app, RSSI.outOfRange, 8 * SECOND_MS);
    await holdSignal(app, RSSI.strong, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("after the app has released it for a slow pairing attempt", async () => {
    const { clock, services, simulatedModule } = await createProximityApp({
      locked: true,
    });
    const runPairingAttempt = () =>
      new Promise<void>((resolve) => clock.scheduleTask(20_000, resolve));

    void services.connection.runDisconnected(runPairingAttempt);
    await clock.advanceTime(MINUTE_MS);

    expect(simulatedModule.receivedCommands).toEqual([]);
  });

  it("when it is not the active car", async () => {
    const app = await createProximityApp({ locked: true });
    await addVehicle(app, app.secondModule);

    await simulateReturnToCar(app);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("after a switch from a car that the phone was far from", async () => {
    const app = await createProximityApp({ locked: true });
    const { clock, link, secondModule, services } = app;
    const secondId = await addVehicle(app, secondModule);
    await services.vehicles.updateVehicle(secondId, { proximityEnabled: true });
    link.setInRange(secondModule.id, false);
    await clock.advanceTime(MINUTE_MS);

    await runUntilSettled(clock, services.garage.switchVehicle(app.vehicleId));
    await clock.advanceTime(MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });
});

describe("a relaunch beside the car", () => {
  async function relaunchAtCar(app: TestApp, terminatedMs: number) {
    killApp(app);
    await app.clock.advanceTime(terminatedMs);
    await holdSignal(await launchApp(app), RSSI.strong, ARRIVAL_MS);
  }

  it("unlocks if iOS restored a connection that was long pending", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, SECOND_MS);

    app.link.restoreNextConnection();
    await relaunchAtCar(app, HOUR_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock"]);
  });

  it("does not unlock if the restored connection was briefly pending", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, SECOND_MS);

    app.link.restoreNextConnection();
    await relaunchAtCar(app, 30 * SECOND_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("does not unlock if the app was terminated while connected", async () => {
    const app = await createProximityApp({ locked: true });

    app.link.restoreNextConnection();
    await relaunchAtCar(app, HOUR_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("does not unlock if the owner launched the app", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    await relaunchAtCar(app, HOUR_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });
});
