import { describe, expect, it } from "vitest";
import { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";
import { SqlJsDriver } from "@/test/SqlJsDriver";

const CREATE_TABLES = `
  CREATE TABLE notes (text TEXT PRIMARY KEY);
  CREATE TABLE tags (note TEXT REFERENCES notes)`;
const INSERT_NOTE = "INSERT INTO notes VALUES ('migrated')";

async function openDatabase(
  driver = new SqlJsDriver(),
  laterMigrations: string[] = [],
) {
  const database = new Database(driver, [CREATE_TABLES, ...laterMigrations]);
  await database.openDatabase();
  return database;
}

function buildInsert(text: string) {
  return sql`INSERT INTO notes VALUES (${text})`;
}

async function listNotes(database: Database) {
  const rows = await database.queryRows<{ text: string }>(
    sql`SELECT text FROM notes ORDER BY rowid`,
  );
  return rows.map(({ text }) => text);
}

describe("opening a Database", () => {
  it("applies each migration once", async () => {
    const driver = new SqlJsDriver();
    await openDatabase(driver);
    await openDatabase(driver, [INSERT_NOTE]);

    const database = await openDatabase(driver, [INSERT_NOTE]);

    expect(await listNotes(database)).toEqual(["migrated"]);
  });

  it("rolls a failed migration back whole", async () => {
    const driver = new SqlJsDriver();

    const opening = openDatabase(driver, [`${INSERT_NOTE}; ${INSERT_NOTE}`]);

    await expect(opening).rejects.toThrow("UNIQUE");
    expect(await listNotes(await openDatabase(driver))).toEqual([]);
  });

  it("refuses the file of a newer release without changing it", async () => {
    const driver = new SqlJsDriver();
    await openDatabase(driver, [INSERT_NOTE]);
    const fileBytes = driver.exportBytes();

    const opening = openDatabase(driver);

    await expect(opening).rejects.toThrow("user_version 2");
    expect(driver.exportBytes()).toEqual(fileBytes);
  });

  it("turns foreign keys on", async () => {
    const database = await openDatabase();

    const insertion = database.executeStatement(
      sql`INSERT INTO tags VALUES ('missing')`,
    );

    await expect(insertion).rejects.toThrow("FOREIGN KEY");
  });
});

describe("a statement", () => {
  it.each([
    "'); DROP TABLE notes; --",
    "? :name $1 %_\\",
    "سيارتي 🚗\n車",
    "007",
    "",
  ])("stores %j as text", async (text) => {
    const database = await openDatabase();

    await database.executeStatement(buildInsert(text));

    expect(await listNotes(database)).toEqual([text]);
  });

  it("rejects before the database is open", async () => {
    const database = new Database(new SqlJsDriver());

    const query = listNotes(database);

    await expect(query).rejects.toThrow("database is not open");
  });
});

describe("a transaction", () => {
  it("does not roll a concurrent statement back", async () => {
    const database = await openDatabase();

    await Promise.allSettled([
      database.executeTransaction([buildInsert("twice"), buildInsert("twice")]),
      database.executeStatement(buildInsert("concurrent")),
    ]);

    expect(await listNotes(database)).toEqual(["concurrent"]);
  });

  it("rejects with the original error if SQLite has rolled it back", async () => {
    const database = await openDatabase();
    await database.queryRows(sql`PRAGMA max_page_count = 1`);

    const transaction = database.executeTransaction([
      buildInsert("x".repeat(100_000)),
    ]);

    await expect(transaction).rejects.toThrow("database or disk is full");
  });

  it("goes ahead of the queued writes if it is urgent", async () => {
    const database = await openDatabase();

    await Promise.all([
      database.executeStatement(buildInsert("running")),
      database.executeStatement(buildInsert("queued")),
      database.executeTransaction([buildInsert("urgent")], { isUrgent: true }),
    ]);

    expect(await listNotes(database)).toEqual(["running", "urgent", "queued"]);
  });
});
