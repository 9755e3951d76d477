import type { KeyStore } from "@/domain/ports/KeyStore";
import type {
  SqlConnection,
  SqlDriver,
} from "@/infrastructure/storage/SqlDriver";

export interface StorageCounts {
  vehicleCount: number;
  keyCount: number;
  readingCount: number;
}

/** Counts what the app has stored, including any rows and keys that it would no longer show. */
export class StorageInspector {
  /** The app must open its database through this driver, so that the inspector can share the connection. */
  readonly sqlDriver: SqlDriver;
  private connection: SqlConnection | null = null;

  constructor(
    driver: SqlDriver,
    readonly keyStore: KeyStore,
  ) {
    this.sqlDriver = {
      deleteDatabase: () => driver.deleteDatabase(),
      openConnection: async () => {
        this.connection = await driver.openConnection();
        return this.connection;
      },
    };
  }

  /** Requires that the app has opened its database. */
  async countStoredItems(): Promise<StorageCounts> {
    return {
      vehicleCount: await this.countRows("vehicles"),
      keyCount: (await this.keyStore.listKeyRefs()).length,
      readingCount: await this.countRows("readings"),
    };
  }

  private async countRows(tableName: "vehicles" | "readings"): Promise<number> {
    if (this.connection === null) throw new Error("database is not open");
    const [row] = await this.connection.getAllAsync<{ rowCount: number }>(
      `SELECT COUNT(*) AS rowCount FROM ${tableName}`,
      [],
    );
    return row?.rowCount ?? 0;
  }
}
