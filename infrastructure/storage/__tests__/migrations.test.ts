import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { createRepositories } from "@/infrastructure/storage/createRepositories";
import { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";
import { SqlJsDriver } from "@/test/SqlJsDriver";

/** Written by release 1.0.0. Owners' phones hold such files, so never regenerate it. */
const FORMAT_1_BYTES = readFileSync(
  new URL("../../../test/fixtures/data-format-1.sqlite", import.meta.url),
);

async function openDatabase(fileBytes: Uint8Array) {
  const driver = new SqlJsDriver();
  driver.importBytes(fileBytes);
  const database = new Database(driver);
  await database.openDatabase();
  return database;
}

async function openFixture() {
  const repositories = createRepositories(await openDatabase(FORMAT_1_BYTES));
  const [vehicle] = await repositories.vehicles.listVehicles();
  return { ...repositories, vehicle };
}

type ListRows = (
  fixture: Awaited<ReturnType<typeof openFixture>>,
) => Promise<object[]>;

describe("a database in data format 1", () => {
  it("migrates to the schema of a new installation", async () => {
    const schemaQuery = sql`SELECT sql FROM sqlite_schema ORDER BY name`;
    const newDatabase = await openDatabase(new Uint8Array());

    const migratedDatabase = await openDatabase(FORMAT_1_BYTES);

    expect(await migratedDatabase.queryRows(schemaQuery)).toEqual(
      await newDatabase.queryRows(schemaQuery),
    );
  });

  it("keeps its car", async () => {
    const { vehicle } = await openFixture();

    expect(vehicle).toMatchObject({
      name: "Blue hatch",
      fuelType: "petrol",
      plate: "AB12 CDE",
      paint: "red",
      moduleId: "D4:36:39:B1:4F:2A",
      keyRef: expect.stringMatching(/^frame-key\./),
      txCounter: 3,
      proximityEnabled: true,
      unlockRssi: -60,
      exclusionZone: { lat: 51.5, lng: -0.1 },
      isActive: true,
    });
  });

  it.each<[string, ListRows, object]>([
    [
      "state",
      ({ vehicleStates }) => vehicleStates.listStates(),
      { locked: true, batteryV: 11.6 },
    ],
    [
      "readings",
      ({ readings, vehicle }) =>
        readings.listReadings(
          vehicle.id,
          "batteryV",
          0,
          Number.MAX_SAFE_INTEGER,
        ),
      { value: 11.6 },
    ],
    [
      "alert rules",
      ({ alertRules }) => alertRules.listRules(),
      { threshold: 12, hasFired: true },
    ],
    [
      "alerts",
      async ({ alerts }) => (await alerts.listAlerts(null)).items,
      { kind: "lowBattery", read: false },
    ],
    [
      "parked position",
      ({ parkedLocations }) => parkedLocations.listLocations(),
      { note: "Level 2, row F" },
    ],
    [
      "command log",
      async ({ commandLog, vehicle }) =>
        (await commandLog.listEntries(vehicle.id, null)).items,
      { command: "lock", status: "ok" },
    ],
  ])("keeps its %s", async (_, listRows, expectedFields) => {
    const fixture = await openFixture();

    const rows = await listRows(fixture);

    expect(rows).toContainEqual(expect.objectContaining(expectedFields));
  });
});
