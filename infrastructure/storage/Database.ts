import { Mutex } from "async-mutex";
import type { DatabaseLifecycle } from "@/domain/ports/Repositories";
import { MIGRATIONS } from "@/infrastructure/storage/migrations";
import type {
  SqlConnection,
  SqlDriver,
} from "@/infrastructure/storage/SqlDriver";
import type { Statement } from "@/infrastructure/storage/sql";

/**
 * One SQLite connection. Writes are queued, because a transaction would otherwise absorb
 * concurrent statements. Reads bypass the queue, so that no write waits behind a query.
 */
export class Database implements DatabaseLifecycle {
  private readonly writeMutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(
    private readonly driver: SqlDriver,
    private readonly migrations = MIGRATIONS,
  ) {}

  async openDatabase(): Promise<void> {
    try {
      await this.openConnection("NORMAL");
    } catch {
      // On a full disk SQLite cannot create WAL's `-shm` file, and exclusive locking needs none.
      await this.openConnection("EXCLUSIVE");
    }
  }

  async deleteDatabase(): Promise<void> {
    await this.closeConnection();
    await this.driver.deleteDatabase();
  }

  async queryRows<Row>({ text, parameters }: Statement): Promise<Row[]> {
    return this.requireConnection().getAllAsync<Row>(text, parameters);
  }

  /** Resolves with the number of changed rows. */
  executeStatement({ text, parameters }: Statement): Promise<number> {
    return this.writeMutex.runExclusive(async () => {
      const { changes } = await this.requireConnection().runAsync(
        text,
        parameters,
      );
      return changes;
    });
  }

  /** An urgent transaction goes ahead of the queued writes. */
  executeTransaction(
    statements: Statement[],
    { isUrgent = false } = {},
  ): Promise<void> {
    const runStatements = async (connection: SqlConnection) => {
      for (const { text, parameters } of statements)
        await connection.runAsync(text, parameters);
    };
    return this.writeMutex.runExclusive(
      () => this.runInTransaction(runStatements),
      { priority: isUrgent ? 1 : 0 },
    );
  }

  private async openConnection(
    lockingMode: "NORMAL" | "EXCLUSIVE",
  ): Promise<void> {
    await this.closeConnection();
    this.connection = await this.driver.openConnection();
    await this.connection.execAsync(`
      PRAGMA locking_mode = ${lockingMode};
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON`);
    await this.applyMigrations(this.connection);
  }

  private async applyMigrations(connection: SqlConnection): Promise<void> {
    const [row] = await connection.getAllAsync<{ user_version: number }>(
      "PRAGMA user_version",
      [],
    );
    const version = row?.user_version ?? 0;
    if (version > this.migrations.length) {
      throw new Error(
        `database user_version ${version} exceeds the latest migration (${this.migrations.length})`,
      );
    }
    for (const [index, migration] of this.migrations.entries()) {
      if (index < version) continue;
      await this.runInTransaction(() =>
        connection.execAsync(
          `${migration}; PRAGMA user_version = ${index + 1}`,
        ),
      );
    }
  }

  private async runInTransaction(
    task: (connection: SqlConnection) => Promise<void>,
  ): Promise<void> {
    const connection = this.requireConnection();
    try {
      await connection.execAsync("BEGIN IMMEDIATE");
      await task(connection);
      await connection.execAsync("COMMIT");
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
      await Promise.allSettled([connection.execAsync("ROLLBACK")]);
      throw error;
    }
  }

  private async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.closeAsync();
  }

  private requireConnection(): SqlConnection {
    if (this.connection === null) throw new Error("database is not open");
    return this.connection;
  }
}
