import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import { BlePlxModuleLink } from "@/infrastructure/ble/BlePlxModuleLink";
import { createBluetoothPermissions } from "@/infrastructure/ble/createBluetoothPermissions";
import { DeadlineClock } from "@/infrastructure/time/DeadlineClock";
import {
  ANDROID_12,
  DEFAULT_BLE_CONFIG,
  type FakeBleConfig,
  IOS,
} from "@/test/ble/FakeBleConfig";
import { FakeBleManager } from "@/test/ble/FakeBleManager";
import {
  createProximityApp,
  holdSignal,
  RSSI,
  simulateReturnToCar,
} from "@/test/createProximityApp";
import { killApp, launchApp, type TestApp } from "@/test/launchApp";

const WALK_UP_MS = 4 * SECOND_MS;

/** Launches in the background on the phone's own clock and link. No JS timer ever fires. */
function launchWithFrozenTimers(
  app: TestApp,
  overrides: Partial<FakeBleConfig>,
) {
  const config = { ...DEFAULT_BLE_CONFIG, ...overrides };
  const clock = new DeadlineClock({
    getWallTimeMs: () => app.clock.getWallTimeMs(),
    getMonotonicTimeMs: () => app.clock.getMonotonicTimeMs(),
    scheduleTask: () => () => {},
  });
  const manager = new FakeBleManager(app.link, app.clock, config);
  const link = new BlePlxModuleLink({
    clock,
    createManager: (options) => manager.createClient(options),
    onNativeEvent: () => clock.runDueTasks(),
    permissions: createBluetoothPermissions(
      { check: async () => true, requestMultiple: async () => {} },
      config.androidApiLevel,
    ),
  });
  app.phone.store.setState({ isForeground: false });
  return launchApp(app, { clock, link });
}

describe.each([
  ["Android", ANDROID_12],
  ["iOS", IOS],
])("with frozen timers on %s", (_platform, config) => {
  async function createFrozenApp(car: {
    locked: boolean;
    doorsOpen?: boolean;
  }) {
    const previousApp = await createProximityApp(car);
    killApp(previousApp);
    const app = await launchWithFrozenTimers(previousApp, config);
    await app.clock.advanceTime(5 * MINUTE_MS);
    return app;
  }

  it("unlocks when the owner walks up", async () => {
    const app = await createFrozenApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, HOUR_MS);

    app.link.walkUp(app.simulatedModule.id);
    await app.clock.advanceTime(WALK_UP_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("stays unlocked while the owner is beside the car", async () => {
    const app = await createFrozenApp({ locked: false });

    await holdSignal(app, RSSI.strong, MINUTE_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("locks when the owner walks out of range", async () => {
    const app = await createFrozenApp({ locked: false });

    app.link.walkAway(app.simulatedModule.id);
    await app.clock.advanceTime(15 * SECOND_MS);

    expect(app.simulatedModule.car.locked).toBe(true);
  });

  it("sends lock when the signal stays weak", async () => {
    const app = await createFrozenApp({ locked: false });

    await holdSignal(app, RSSI.weak, 25 * SECOND_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["lock"]);
  });

  it("locks again after an unused auto-unlock", async () => {
    const app = await createFrozenApp({ locked: true });
    await simulateReturnToCar(app);

    await app.clock.advanceTime(62 * SECOND_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock", "lock"]);
  });

  it("does not unlock after a Bluetooth toggle beside the car", async () => {
    const app = await createFrozenApp({ locked: true });
    app.link.setBluetoothState("off");
    await app.clock.advanceTime(HOUR_MS);

    app.link.setBluetoothState("on");
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.services.connection.store.getState().status).toBe("connected");
    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("notifies the owner of an open door after link loss", async () => {
    const app = await createFrozenApp({ locked: false, doorsOpen: true });

    await holdSignal(app, RSSI.outOfRange, 11 * SECOND_MS);

    expect(app.phone.store.getState().deliveredNotifications).toHaveLength(1);
  });
});

describe("with frozen timers after iOS state restoration", () => {
  it("unlocks when the owner walks up", async () => {
    const app = await createProximityApp({ locked: true });
    const { clock, link, simulatedModule } = app;
    await holdSignal(app, RSSI.outOfRange, HOUR_MS);
    killApp(app);

    link.walkUp(simulatedModule.id);
    await launchWithFrozenTimers(app, {
      ...IOS,
      restoredIds: [simulatedModule.id],
    });
    await clock.advanceTime(WALK_UP_MS);

    expect(simulatedModule.car.locked).toBe(false);
  });
});
