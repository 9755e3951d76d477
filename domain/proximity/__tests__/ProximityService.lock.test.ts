import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { RELOCK_DELAY_MS } from "@/domain/proximity/proximityStateMachine";
import { listAlerts } from "@/test/alertActions";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  ARRIVAL_MS,
  createProximityApp,
  holdSignal,
  RSSI,
  simulateReturnToCar,
} from "@/test/createProximityApp";
import { SETTLE_MS } from "@/test/launchApp";

const LOCK_TIMEOUT_MS = 12 * SECOND_MS;
const PROXIMITY_LOCK = { command: "lock", source: "proximity", status: "ok" };

describe("locking on a weak signal", () => {
  it("locks within 12 s at −90 dBm", async () => {
    const app = await createProximityApp();

    await holdSignal(app, -90, LOCK_TIMEOUT_MS);

    expect(app.simulatedModule.car.locked).toBe(true);
  });

  it("logs one lock with the source proximity", async () => {
    const app = await createProximityApp();

    await holdSignal(app, RSSI.weak, 2 * MINUTE_MS);

    const { items } = await app.services.commandLog.listEntries(app.vehicleId);
    expect(items).toMatchObject([PROXIMITY_LOCK]);
  });

  it("is off until the owner turns it on", async () => {
    const app = await createConnectedApp();

    await holdSignal(app, RSSI.weak, MINUTE_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("leaves the car unlocked for 30 s after a manual unlock while far", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.weak, MINUTE_MS);

    void app.services.commands.sendCommand("unlock");
    await app.clock.advanceTime(29 * SECOND_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });

  it("sends a lock that fell due while actions were suspended", async () => {
    const app = await createProximityApp();
    const resumeActions = app.services.proximity.suspendActions();
    await holdSignal(app, RSSI.weak, MINUTE_MS);

    resumeActions();
    await app.clock.advanceTime(SETTLE_MS);

    expect(app.simulatedModule.car.locked).toBe(true);
  });

  it("locks again 60 s after an unused auto-unlock", async () => {
    const app = await createProximityApp();
    await simulateReturnToCar(app);

    await app.clock.advanceTime(RELOCK_DELAY_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock", "lock"]);
  });
});

describe("the module's lock after link loss", () => {
  it("locks the car when the owner walks out of range", async () => {
    const { clock, link, simulatedModule } = await createProximityApp();

    link.walkAway(simulatedModule.id);
    await clock.advanceTime(15 * SECOND_MS);

    expect(simulatedModule.car.locked).toBe(true);
  });

  it("is not assumed before the module reports it", async () => {
    const app = await createProximityApp();

    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    const state = app.services.vehicleStates.getVehicleState(app.vehicleId);
    expect(state).toMatchObject({ locked: false, autoLockEnabled: true });
  });

  it("is logged on the next connection", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    await holdSignal(app, RSSI.medium, ARRIVAL_MS);

    const { items } = await app.services.commandLog.listEntries(app.vehicleId);
    expect(items).toMatchObject([PROXIMITY_LOCK]);
  });

  it("starts no cooldown", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.outOfRange, LOCK_TIMEOUT_MS);

    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock"]);
  });
});

describe.each(["weak", "outOfRange"] as const)("a departure (%s)", (level) => {
  it.each(["location", "backgroundLocation"] as const)(
    "does not lock without the %s permission",
    async (permission) => {
      const app = await createProximityApp();
      app.phone.setPermission(permission, "blocked");
      await app.services.permissions.refreshPermissions();
      await app.clock.advanceTime(SETTLE_MS);

      await holdSignal(app, RSSI[level], MINUTE_MS);

      expect(app.simulatedModule.car.locked).toBe(false);
    },
  );

  it("raises no alert when the car locks", async () => {
    const app = await createProximityApp();

    await holdSignal(app, RSSI[level], 2 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  describe.each([
    ["engineOn", { engineOn: true }],
    ["doorOpen", { doorsOpen: true }],
  ])("with %s", (cause, car) => {
    it("does not lock", async () => {
      const app = await createProximityApp(car);

      await holdSignal(app, RSSI[level], MINUTE_MS);

      expect(app.simulatedModule.car.locked).toBe(false);
    });

    it("raises one autoLockBlocked alert", async () => {
      const app = await createProximityApp(car);

      await holdSignal(app, RSSI[level], 2 * MINUTE_MS);

      expect(await listAlerts(app)).toMatchObject([
        { kind: "autoLockBlocked", cause },
      ]);
    });
  });

  it("raises autoLockBlocked again for the next departure", async () => {
    const app = await createProximityApp({ doorsOpen: true });
    await holdSignal(app, RSSI[level], MINUTE_MS);

    await holdSignal(app, RSSI.strong, ARRIVAL_MS);
    await holdSignal(app, RSSI[level], MINUTE_MS);

    expect(await listAlerts(app)).toHaveLength(2);
  });
});

describe("unlockedUnattended", () => {
  it("is raised once when auto-lock keeps failing", async () => {
    const app = await createProximityApp();
    app.simulatedModule.setSilent(true);

    await holdSignal(app, RSSI.weak, 3 * MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended", cause: "autoLockFailed" },
    ]);
  });

  it("is not raised when the link drops during an auto-lock", async () => {
    const app = await createProximityApp();
    app.simulatedModule.setSilent(true);
    await holdSignal(app, RSSI.weak, LOCK_TIMEOUT_MS);

    await holdSignal(app, RSSI.outOfRange, 2 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("is raised 60 s after link loss with proximity off", async () => {
    const app = await createConnectedApp();

    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended", cause: "linkLost" },
    ]);
  });
});
