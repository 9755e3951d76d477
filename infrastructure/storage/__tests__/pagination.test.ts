import { describe, expect, it } from "vitest";
import type {
  Page,
  PageCursor,
  Repositories,
} from "@/domain/ports/Repositories";
import { PAGE_SIZE } from "@/infrastructure/storage/pagination";
import { sql } from "@/infrastructure/storage/sql";
import { createHistoryDatabase } from "@/test/createHistoryDatabase";

type PageQuery = (
  repositories: Repositories,
  cursor: PageCursor | null,
) => Promise<Page<{ id: string }>>;

const listAlertPage: PageQuery = ({ alerts }, cursor) =>
  alerts.listAlerts(cursor);
const listCommandPage: PageQuery = ({ commandLog }, cursor) =>
  commandLog.listEntries("car", cursor);

/** Both tables get the ids 1 to `rowCount`, oldest first. Runs of seven rows share a timestamp. */
async function createPopulatedFixture(rowCount: number) {
  const fixture = await createHistoryDatabase(["car", "otherCar"]);
  await fixture.database.executeTransaction([
    sql`
      WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < ${rowCount})
      INSERT INTO alerts (id, vehicleId, kind, at, read, isScheduled)
      SELECT id, 'car', 'unauthorisedAttempt', id / 7, 0, 0 FROM ids`,
    sql`
      INSERT INTO commandLog (id, vehicleId, command, source, seq, status, sentAt)
      SELECT id, vehicleId, 'lock', 'manual', rowid, 'ok', at FROM alerts ORDER BY rowid`,
  ]);
  return fixture;
}

describe.each([
  ["alerts", listAlertPage],
  ["commandLog", listCommandPage],
])("the pages of %s", (_table, listPage) => {
  it("list rows with equal timestamps once, newest first", async () => {
    const rowCount = PAGE_SIZE + 10;
    const { repositories } = await createPopulatedFixture(rowCount);

    const firstPage = await listPage(repositories, null);
    const secondPage = await listPage(repositories, firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual(
      Array.from({ length: rowCount }, (_, index) => String(rowCount - index)),
    );
  });

  it("end with a page that is not full", async () => {
    const { repositories } = await createPopulatedFixture(PAGE_SIZE - 1);

    const page = await listPage(repositories, null);

    expect(page.nextCursor).toBeNull();
  });
});

describe("listEntries", () => {
  it("omits the commands of other cars", async () => {
    const { repositories } = await createPopulatedFixture(3);

    const page = await repositories.commandLog.listEntries("otherCar", null);

    expect(page.items).toEqual([]);
  });
});

describe("query plans", () => {
  it.each<[string, (repositories: Repositories) => Promise<unknown>]>([
    [
      "alertsByTime (isScheduled=? AND at<?)",
      (repositories) => listAlertPage(repositories, null),
    ],
    [
      "commandLogByTime (vehicleId=? AND sentAt<?)",
      (repositories) => listCommandPage(repositories, null),
    ],
    [
      "alertsByReadState (isScheduled=? AND read=?)",
      ({ alerts }) => alerts.countUnreadAlerts(100),
    ],
    [
      "readingsBySeries (vehicleId=? AND kind=? AND at>? AND at<?)",
      ({ readings }) => readings.listReadings("car", "batteryV", 0, 1),
    ],
    [
      "readingsByTime (at<?)",
      ({ readings }) => readings.deleteReadingsBefore(1),
    ],
  ])("search %s without sorting", async (expectedIndex, runQuery) => {
    const { database, repositories, sqlDriver } =
      await createPopulatedFixture(1);
    const statements: string[] = [];
    sqlDriver.onStatement = (text) => statements.push(text);
    await runQuery(repositories);

    const steps = await database.queryRows<{ detail: string }>({
      text: `EXPLAIN QUERY PLAN ${statements[0]}`,
      parameters: [],
    });

    const plan = steps.map(({ detail }) => detail).join("\n");
    expect(plan).toContain(expectedIndex);
    expect(plan).not.toContain("TEMP B-TREE");
  });
});
