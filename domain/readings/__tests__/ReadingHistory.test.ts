import { describe, expect, it } from "vitest";
import { DAY_MS, HOUR_MS } from "@/core/durations";
import { ReadingHistory } from "@/domain/readings/ReadingHistory";
import { StorageMonitor } from "@/domain/storage/StorageMonitor";
import { sql } from "@/infrastructure/storage/sql";
import { createHistoryDatabase } from "@/test/createHistoryDatabase";
import { FakeClock } from "@/test/FakeClock";
import { RecordingCrashReporter } from "@/test/RecordingCrashReporter";
import { throwStorageError } from "@/test/storageFaults";

/** Stores a `batteryV` reading of "car" for each of `agesMs`. */
async function createHistory(agesMs: number[]) {
  const { database, repositories, sqlDriver } = await createHistoryDatabase([
    "car",
    "otherCar",
  ]);
  const clock = new FakeClock();
  const now = clock.getWallTimeMs();
  await database.executeTransaction(
    agesMs.map(
      (ageMs) => sql`
        INSERT INTO readings (vehicleId, kind, value, at)
        VALUES ('car', 'batteryV', 12.4, ${now - ageMs})`,
    ),
  );
  const history = new ReadingHistory({
    clock,
    repository: repositories.readings,
    storage: new StorageMonitor(clock, new RecordingCrashReporter()),
  });
  const countReadings = async () =>
    (await database.queryRows(sql`SELECT id FROM readings`)).length;
  return { clock, countReadings, history, now, sqlDriver };
}

describe("listRecentSeries", () => {
  it("returns the last 24 hours, oldest first", async () => {
    const { history, now } = await createHistory([
      HOUR_MS,
      DAY_MS + 1,
      DAY_MS,
      -1,
    ]);

    const [batterySeries] = await history.listRecentSeries("car");

    expect(batterySeries.points).toEqual([
      { at: now - DAY_MS, value: 12.4 },
      { at: now - HOUR_MS, value: 12.4 },
    ]);
  });

  it("omits the readings of other cars", async () => {
    const { history } = await createHistory([HOUR_MS]);

    const seriesList = await history.listRecentSeries("otherCar");

    expect(seriesList.flatMap(({ points }) => points)).toEqual([]);
  });
});

describe("startPruning", () => {
  it("deletes every reading older than 7 days", async () => {
    const agesMs = Array.from(
      { length: 1000 },
      (_, index) => 7 * DAY_MS + index,
    );
    const { clock, countReadings, history } = await createHistory(agesMs);

    history.startPruning();
    await clock.advanceTime(0);

    expect(await countReadings()).toBe(1);
  });

  it("keeps pruning in an app that stays open for days", async () => {
    const { clock, countReadings, history } = await createHistory([
      0,
      5 * DAY_MS,
    ]);

    history.startPruning();
    await clock.advanceTime(3 * DAY_MS);

    expect(await countReadings()).toBe(1);
  });

  it("tries again after a failure", async () => {
    const { clock, countReadings, history, sqlDriver } = await createHistory([
      8 * DAY_MS,
    ]);
    sqlDriver.onStatement = throwStorageError;
    history.startPruning();
    await clock.advanceTime(0);

    sqlDriver.onStatement = null;
    await clock.advanceTime(HOUR_MS);

    expect(await countReadings()).toBe(0);
  });
});
