import initSqlJs, { type Database } from "sql.js";
import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from "@/infrastructure/storage/SqlDriver";

function selectRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function isReadable(database: Database): boolean {
  try {
    database.run("SELECT count(*) FROM sqlite_schema");
    return true;
  } catch {
    return false;
  }
}

/** Real SQLite on an in-memory file, which outlives its connections. */
export class SqlJsDriver implements SqlDriver {
  /** Runs before each statement. Throw to fail it, or return a promise to stall it. */
  onStatement: ((sql: string) => unknown) | null = null;
  private fileBytes: Uint8Array = new Uint8Array();
  private openDatabase: Database | null = null;

  /** Closes the previous connection first, as the end of its process would. */
  async openConnection(): Promise<SqlConnection> {
    const sqlJs = await initSqlJs();
    this.closeConnection();
    const database = new sqlJs.Database(this.fileBytes);
    this.openDatabase = database;

    const executeStatement = async <Result>(
      sql: string,
      execute: () => Result,
    ): Promise<Result> => {
      this.assertOpen(database);
      await this.onStatement?.(sql);
      this.assertOpen(database);
      return execute();
    };

    return {
      execAsync: (sql) =>
        executeStatement(sql, () => {
          database.run(sql);
        }),
      runAsync: (sql, parameters) =>
        executeStatement(sql, () => ({
          changes: database.run(sql, parameters).getRowsModified(),
        })),
      getAllAsync: (sql, parameters) =>
        executeStatement(sql, () => selectRows(database, sql, parameters)),
      closeAsync: async () => {
        if (this.openDatabase === database) this.closeConnection();
      },
    };
  }

  async deleteDatabase(): Promise<void> {
    if (this.openDatabase)
      throw new Error("deleteDatabase was called with an open connection");
    this.fileBytes = new Uint8Array();
  }

  /** Rolls back uncommitted work. Later statements on that connection reject. */
  closeConnection(): void {
    if (!this.openDatabase) return;
    // SAVEPOINT opens a transaction if there is none, so ROLLBACK is always valid.
    this.openDatabase.run("SAVEPOINT closing; ROLLBACK");
    this.saveFileBytes();
    this.openDatabase.close();
    this.openDatabase = null;
  }

  /** Returns a copy of the file. Throws during a write transaction. */
  exportBytes(): Uint8Array {
    this.saveFileBytes();
    return this.fileBytes.slice();
  }

  /** Closes the connection and replaces the file. */
  importBytes(bytes: Uint8Array): void {
    this.closeConnection();
    this.fileBytes = Uint8Array.from(bytes);
  }

  /** sql.js cannot export a corrupt file, whose bytes stay as they were imported. */
  private saveFileBytes(): void {
    if (this.openDatabase && isReadable(this.openDatabase)) {
      this.fileBytes = this.openDatabase.export();
    }
  }

  private assertOpen(database: Database): void {
    if (this.openDatabase !== database)
      throw new Error("the SQL connection is closed");
  }
}
