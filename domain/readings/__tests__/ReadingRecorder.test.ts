import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS } from "@/core/durations";
import { READING_KINDS, type ReadingKind } from "@/domain/readings/Reading";
import { reportCarState } from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { dropLink } from "@/test/keyActions";
import { restartApp } from "@/test/launchApp";
import { failSqlStatements } from "@/test/storageFaults";

async function listValues(
  { services, vehicleId }: ConnectedApp,
  kind: ReadingKind,
) {
  const seriesList = await services.readingHistory.listRecentSeries(vehicleId);
  return seriesList
    .find((series) => series.kind === kind)
    ?.points.map(({ value }) => value);
}

describe("ReadingRecorder", () => {
  it.each(READING_KINDS)("stores one %s reading a minute", async (kind) => {
    const app = await createConnectedApp();

    await app.clock.advanceTime(4.5 * MINUTE_MS);

    expect(await listValues(app, kind)).toHaveLength(5);
  });

  it("commits one transaction a minute for unchanged frames", async () => {
    const app = await createConnectedApp();
    const statements: string[] = [];
    app.sqlDriver.onStatement = (sql) => statements.push(sql);

    await app.clock.advanceTime(1.5 * MINUTE_MS);

    expect(statements.lastIndexOf("BEGIN IMMEDIATE")).toBe(0);
    expect(statements.at(-1)).toBe("COMMIT");
  });

  it.each(["engineOn", "locked"] as const)(
    "stores each change of %s",
    async (kind) => {
      const app = await createConnectedApp();

      await reportCarState(app, { [kind]: true });
      await reportCarState(app, { [kind]: false });

      expect(await listValues(app, kind)).toEqual([0, 1, 0]);
    },
  );

  it("does not store a normal voltage change between samples", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { batteryV: 12.2 });

    expect(await listValues(app, "batteryV")).toEqual([12.4]);
  });

  it.each([
    ["batteryV", 11.6],
    ["interiorTempC", 47],
  ] as const)(
    "stores the %s value that raises an alert at once",
    async (kind, value) => {
      const app = await createConnectedApp();

      await reportCarState(app, { [kind]: value });

      expect(await listValues(app, kind)).toContain(value);
    },
  );

  it("stores no fuel reading for a frame without fuel", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { fuelOrChargePct: null }, 90);

    expect(await listValues(app, "fuelPct")).toEqual([63]);
  });

  it("stores nothing out of range", async () => {
    const app = await createConnectedApp();

    await dropLink(app, HOUR_MS);

    expect(await listValues(app, "batteryV")).toHaveLength(1);
  });

  it("keeps the last frame before a drop across a restart", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { batteryV: 12.2 });
    await dropLink(app);

    const { services } = await restartApp(app);

    expect(
      services.vehicleStates.getVehicleState(app.vehicleId)?.batteryV,
    ).toBe(12.2);
  });

  it("resumes after a failed write", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "INTO readings");
    await app.clock.advanceTime(1.5 * MINUTE_MS);

    app.sqlDriver.onStatement = null;
    await app.clock.advanceTime(MINUTE_MS);

    expect(await listValues(app, "batteryV")).toHaveLength(2);
  });
});
