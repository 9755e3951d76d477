import { describe, expect, it } from "vitest";
import { corruptTable } from "@/test/corruptTable";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { runCommand } from "@/test/keyActions";
import { killApp, launchApp, SETTLE_MS } from "@/test/launchApp";
import type { SqlJsDriver } from "@/test/SqlJsDriver";

type InjectFault = (sqlDriver: SqlJsDriver) => unknown;

describe.each<[string, InjectFault]>([
  [
    "a corrupt file",
    (driver) => driver.importBytes(driver.exportBytes().fill(7, 0, 200)),
  ],
  [
    "a truncated file",
    (driver) => driver.importBytes(driver.exportBytes().slice(0, 5000)),
  ],
  ["a corrupt vehicles table", (driver) => corruptTable(driver, "vehicles")],
  [
    "the file of a newer release",
    async (driver) =>
      (await driver.openConnection()).execAsync("PRAGMA user_version = 999"),
  ],
])("a start with %s", (_, injectFault) => {
  async function launchWithFault() {
    const app = await createConnectedApp();
    killApp(app);
    const intactBytes = app.sqlDriver.exportBytes();
    await injectFault(app.sqlDriver);
    const faultyBytes = app.sqlDriver.exportBytes();
    return { ...(await launchApp(app)), faultyBytes, intactBytes };
  }

  it("is published as failed", async () => {
    const { services } = await launchWithFault();

    const { status } = services.startup.store.getState();

    expect(status).toBe("failed");
  });

  it("is repeated when the app returns to the foreground", async () => {
    const { clock, intactBytes, phone, services, sqlDriver } =
      await launchWithFault();
    phone.store.setState({ isForeground: false });
    sqlDriver.importBytes(intactBytes);

    phone.store.setState({ isForeground: true });
    await clock.advanceTime(SETTLE_MS);

    expect(services.startup.store.getState().status).toBe("ready");
  });

  it("deletes nothing", async () => {
    const { faultyBytes, keyStore, sqlDriver } = await launchWithFault();

    const fileBytes = sqlDriver.exportBytes();

    expect(Buffer.compare(fileBytes, faultyBytes)).toBe(0);
    expect(keyStore.keys.size).toBe(1);
  });

  it("can be repeated once the fault is gone", async () => {
    const app = await launchWithFault();
    app.sqlDriver.importBytes(app.intactBytes);

    await app.services.startup.startApp();
    await app.clock.advanceTime(SETTLE_MS);

    expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
  });

  it("leaves no key after the owner has erased the data", async () => {
    const { clock, keyStore, services } = await launchWithFault();

    await services.startup.resetDatabase();
    await clock.advanceTime(SETTLE_MS);

    expect(keyStore.keys.size).toBe(0);
  });

  it("allows a new pairing after the owner has erased the data", async () => {
    const app = await launchWithFault();

    await app.services.startup.resetDatabase();
    await addVehicle(app, app.simulatedModule);

    expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
  });
});

it("does not erase a database that has opened", async () => {
  const { services, vehicleId } = await createConnectedApp();

  await services.startup.resetDatabase();

  expect(services.vehicles.getActiveVehicle()?.id).toBe(vehicleId);
});
