import { describe, expect, it, vi } from "vitest";
import { HOUR_MS, MINUTE_MS } from "@/core/durations";
import { corruptTable } from "@/test/corruptTable";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { runCommand } from "@/test/keyActions";
import {
  recreateApp,
  restartApp,
  SETTLE_MS,
  type TestApp,
} from "@/test/launchApp";

function fillDisk({ sqlDriver }: TestApp): void {
  sqlDriver.onStatement = (sql) => {
    if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql))
      throw new Error("database or disk is full");
    // sql.js has no `-shm` file. This is how native SQLite fails when it cannot create one.
    if (sql.includes("journal_mode") && !sql.includes("EXCLUSIVE"))
      throw new Error("disk I/O error");
  };
}

describe("with a full disk", () => {
  it("a command works", async () => {
    const app = await createConnectedApp();
    fillDisk(app);

    const result = await runCommand(app, "unlock");

    expect(result).toEqual({ status: "ok" });
  });

  it("the failure is published for the banner", async () => {
    const app = await createConnectedApp();
    fillDisk(app);

    await runCommand(app, "unlock");

    expect(app.services.storage.store.getState().hasWriteFailed).toBe(true);
  });

  it("a command works after a restart that lost the counter", async () => {
    const app = await createConnectedApp();
    fillDisk(app);
    for (let count = 0; count < 5; count += 1) await runCommand(app, "lock");

    const result = await runCommand(await restartApp(app), "unlock");

    expect(result).toEqual({ status: "ok" });
  });

  it("the banner goes once there is space again", async () => {
    const app = await createConnectedApp();
    fillDisk(app);
    await runCommand(app, "unlock");

    app.sqlDriver.onStatement = null;
    await app.clock.advanceTime(3 * MINUTE_MS);

    expect(app.services.storage.store.getState().hasWriteFailed).toBe(false);
  });
});

describe("a command works", () => {
  it("while the database does not respond", async () => {
    const app = await createConnectedApp();
    app.sqlDriver.onStatement = () => new Promise(() => {});

    const result = await runCommand(app, "unlock");

    expect(result).toEqual({ status: "ok" });
  });

  it.each([
    "vehicleStates",
    "readings",
    "alertRules",
    "alerts",
    "parkedLocations",
    "commandLog",
  ])("with a corrupt %s table", async (tableName) => {
    const app = await createConnectedApp();
    await corruptTable(app.sqlDriver, tableName);

    const result = await runCommand(await restartApp(app), "lock");

    expect(result).toEqual({ status: "ok" });
    expect(String(app.crashReporter.errors)).toContain("malformed");
  });
});

describe("a secure store that fails once", () => {
  it("delays the connection without showing an error", async () => {
    const app = await createConnectedApp();
    vi.spyOn(app.keyStore, "readKey")
      // The audit at launch reads the key first.
      .mockResolvedValueOnce(new Uint8Array(32))
      .mockRejectedValueOnce(new Error("keystore is busy"));
    const { services } = recreateApp(app);
    const states: unknown[] = [];
    services.connection.store.subscribe((state) => states.push(state));

    await services.startup.startApp();
    await app.clock.advanceTime(SETTLE_MS);

    expect(states).toEqual([
      { status: "connecting", problem: null },
      { status: "connected", problem: null },
    ]);
  });

  it.each(["readKey", "listKeyRefs"] as const)(
    "in the audit's %s loses no key",
    async (method) => {
      const app = await createConnectedApp();
      vi.spyOn(app.keyStore, method).mockRejectedValueOnce(
        new Error("keystore is busy"),
      );

      const result = await runCommand(await restartApp(app), "unlock");

      expect(result).toEqual({ status: "ok" });
    },
  );

  it.each(["unpairVehicle", "deleteVehicle"] as const)(
    "rejects %s, which leaves the key working",
    async (action) => {
      const app = await createConnectedApp();
      vi.spyOn(app.keyStore, "deleteKey").mockRejectedValueOnce(
        new Error("keystore is busy"),
      );

      await expect(
        app.services.garage[action](app.vehicleId),
      ).rejects.toThrow();
      await app.clock.advanceTime(SETTLE_MS);

      expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
    },
  );
});

describe("a database from an older backup", () => {
  it("needs no new pairing although its counters are behind", async () => {
    const app = await createConnectedApp();
    const backupBytes = app.sqlDriver.exportBytes();
    for (let count = 0; count < 5; count += 1) await runCommand(app, "lock");
    await app.clock.advanceTime(HOUR_MS);

    app.sqlDriver.importBytes(backupBytes);
    const result = await runCommand(await restartApp(app), "unlock");

    expect(result).toEqual({ status: "ok" });
  });

  it("offers to pair again if it predates the current key", async () => {
    const app = await createConnectedApp();
    const backupBytes = app.sqlDriver.exportBytes();
    await addVehicle(app, app.simulatedModule);

    app.sqlDriver.importBytes(backupBytes);
    const { services } = await restartApp(app);

    expect(services.keys.store.getState().missingKeyRefs).toEqual([
      services.vehicles.requireVehicle(app.vehicleId).keyRef,
    ]);
  });
});
