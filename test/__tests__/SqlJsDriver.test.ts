import { describe, expect, it } from "vitest";
import { SqlJsDriver } from "@/test/SqlJsDriver";

async function openDatabaseWithOneRow() {
  const driver = new SqlJsDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(
    "PRAGMA journal_mode = WAL; CREATE TABLE cars (name TEXT)",
  );
  await connection.runAsync("INSERT INTO cars VALUES (?)", ["Blue hatch"]);
  return { driver, connection };
}

async function readRowsAfterReopening(driver: SqlJsDriver) {
  const connection = await driver.openConnection();
  return connection.getAllAsync("SELECT name FROM cars", []);
}

describe("SqlJsDriver", () => {
  it("keeps committed rows across connections", async () => {
    const { driver, connection } = await openDatabaseWithOneRow();

    await connection.closeAsync();

    expect(await readRowsAfterReopening(driver)).toEqual([
      { name: "Blue hatch" },
    ]);
  });

  it("rolls back the transaction of an abandoned connection", async () => {
    const { driver, connection } = await openDatabaseWithOneRow();

    await connection.execAsync("BEGIN; DELETE FROM cars");

    expect(await readRowsAfterReopening(driver)).toHaveLength(1);
  });

  it("restores exported bytes", async () => {
    const { driver, connection } = await openDatabaseWithOneRow();
    const backup = driver.exportBytes();
    await connection.execAsync("DELETE FROM cars");

    driver.importBytes(backup);

    expect(await readRowsAfterReopening(driver)).toHaveLength(1);
  });

  it("rejects statements on a corrupt file", async () => {
    const driver = new SqlJsDriver();

    driver.importBytes(new Uint8Array(4096).fill(7));

    await expect(readRowsAfterReopening(driver)).rejects.toThrow(
      "not a database",
    );
  });

  it("closes a connection to a corrupt file", async () => {
    const driver = new SqlJsDriver();
    driver.importBytes(new Uint8Array(4096).fill(7));

    const connection = await driver.openConnection();

    await expect(connection.closeAsync()).resolves.toBeUndefined();
  });

  it("skips a statement for which onStatement rejects", async () => {
    const { driver, connection } = await openDatabaseWithOneRow();
    driver.onStatement = (sql) =>
      sql.startsWith("DELETE") && Promise.reject(new Error("disk is full"));

    const deletion = connection.runAsync("DELETE FROM cars", []);

    await expect(deletion).rejects.toThrow("disk is full");
    expect(await readRowsAfterReopening(driver)).toHaveLength(1);
  });
});
