import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import {
  addVehicle,
  createConnectedApp,
  createTwoCarApp,
} from "@/test/createConnectedApp";
import { setProximityEnabled } from "@/test/createProximityApp";
import { dropLink, runCommand } from "@/test/keyActions";
import { killApp, restartApp, SETTLE_MS, type TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";
import { failKeyStoreMethod, failSqlStatements } from "@/test/storageFaults";

const GARAGE_ACTIONS = [
  "switchVehicle",
  "unpairVehicle",
  "deleteVehicle",
] as const;

/** A car with a state, readings, a command, an alert, its rule and a parked position. */
async function createAppWithHistory() {
  const app = await createConnectedApp();
  await runCommand(app, "lock");
  app.simulatedModule.updateCar({ batteryV: 11 });
  await app.clock.advanceTime(MINUTE_MS);
  await dropLink(app, MINUTE_MS);
  return app;
}

async function runAction(
  { clock, services }: TestApp,
  action: (typeof GARAGE_ACTIONS)[number],
  vehicleId: string,
) {
  await runUntilSettled(clock, services.garage[action](vehicleId));
  await clock.advanceTime(SETTLE_MS);
}

function listConnectedModules(app: TestApp): string[] {
  return [app.simulatedModule, app.secondModule, app.thirdModule]
    .filter(({ activityStore }) => activityStore.getState().isConnected)
    .map(({ name }) => name);
}

/** Ends the app's process, to read what it has committed. */
async function listPopulatedTables(app: TestApp): Promise<string[]> {
  killApp(app);
  const connection = await app.sqlDriver.openConnection();
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    [],
  );
  const populatedTables: string[] = [];
  for (const { name } of tables) {
    const rows = await connection.getAllAsync(`SELECT 1 FROM ${name}`, []);
    if (rows.length > 0) populatedTables.push(name);
  }
  return populatedTables;
}

describe("switchVehicle", () => {
  it("connects only the new active car", async () => {
    const app = await createTwoCarApp();

    await runAction(app, "switchVehicle", app.otherVehicleId);

    expect(listConnectedModules(app)).toEqual([app.secondModule.name]);
  });

  it("keeps the choice across a restart", async () => {
    const app = await createTwoCarApp();

    await runAction(app, "switchVehicle", app.otherVehicleId);
    const { services } = await restartApp(app);

    expect(services.vehicles.getActiveVehicle()?.id).toBe(app.otherVehicleId);
  });

  it("keeps the session of a car that is already active", async () => {
    const app = await createTwoCarApp();
    const session = app.services.connection.getSession();

    await runAction(app, "switchVehicle", app.vehicleId);

    expect(app.services.connection.getSession()).toBe(session);
  });

  it("reconnects the previous car if the choice cannot be saved", async () => {
    const app = await createTwoCarApp();
    failSqlStatements(app, "SET isActive");

    await expect(
      runAction(app, "switchVehicle", app.otherVehicleId),
    ).rejects.toThrow();
    await app.clock.advanceTime(SETTLE_MS);

    expect(listConnectedModules(app)).toEqual([app.simulatedModule.name]);
  });
});

describe("unpairVehicle", () => {
  it("deletes the key", async () => {
    const app = await createConnectedApp();

    await runAction(app, "unpairVehicle", app.vehicleId);

    expect(app.keyStore.keys.size).toBe(0);
  });

  it("keeps the car with its history", async () => {
    const app = await createAppWithHistory();

    await runAction(app, "unpairVehicle", app.vehicleId);

    expect(await listPopulatedTables(app)).toEqual([
      "alertRules",
      "alerts",
      "commandLog",
      "parkedLocations",
      "readings",
      "vehicleStates",
      "vehicles",
    ]);
  });

  it("leaves the car disconnected", async () => {
    const app = await createConnectedApp();

    await runAction(app, "unpairVehicle", app.vehicleId);

    expect(listConnectedModules(app)).toEqual([]);
  });
});

describe("deleteVehicle", () => {
  it("removes every row of the car", async () => {
    const app = await createAppWithHistory();

    await runAction(app, "deleteVehicle", app.vehicleId);

    expect(await listPopulatedTables(app)).toEqual([]);
  });

  it("deletes only that car's key", async () => {
    const app = await createTwoCarApp();
    const { keyRef } = app.services.vehicles.requireVehicle(app.vehicleId);

    await runAction(app, "deleteVehicle", app.otherVehicleId);

    expect([...app.keyStore.keys.keys()]).toEqual([keyRef]);
  });

  it("connects the most recently seen car in place of the active one", async () => {
    const app = await createTwoCarApp();
    const thirdId = await addVehicle(app, app.thirdModule);

    await runAction(app, "deleteVehicle", thirdId);

    expect(listConnectedModules(app)).toEqual([app.simulatedModule.name]);
  });

  it("keeps the active car's session when another car is deleted", async () => {
    const app = await createTwoCarApp();
    const session = app.services.connection.getSession();

    await runAction(app, "deleteVehicle", app.otherVehicleId);

    expect(app.services.connection.getSession()).toBe(session);
  });

  it("releases a car that a pending switch was activating", async () => {
    const app = await createTwoCarApp();
    void app.services.garage.switchVehicle(app.otherVehicleId);

    await runAction(app, "deleteVehicle", app.otherVehicleId);

    expect(listConnectedModules(app)).toEqual([app.simulatedModule.name]);
  });

  it("causes no failed write for a command in flight", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.setSilent(true);
    void app.services.commands.sendCommand("unlock");
    await app.clock.advanceTime(SETTLE_MS);

    await runAction(app, "deleteVehicle", app.vehicleId);

    expect(app.crashReporter.errors).toEqual([]);
  });

  it("keeps the car if its key cannot be deleted", async () => {
    const app = await createConnectedApp();
    failKeyStoreMethod(app, "deleteKey");

    await expect(
      runAction(app, "deleteVehicle", app.vehicleId),
    ).rejects.toThrow();

    expect(await listPopulatedTables(app)).toContain("vehicles");
  });
});

describe("the connected module's auto-lock", () => {
  it.each(GARAGE_ACTIONS)("is turned off before %s", async (action) => {
    const app = await createTwoCarApp();
    await setProximityEnabled(app, true);
    expect(app.simulatedModule.store.getState().autoLock).toBe(true);

    await runAction(
      app,
      action,
      action === "switchVehicle" ? app.otherVehicleId : app.vehicleId,
    );

    expect(app.simulatedModule.store.getState().autoLock).toBe(false);
  });
});
