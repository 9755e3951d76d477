export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  /** Deletes the database file, if there is one. No connection may be open. */
  deleteDatabase(): Promise<void>;
}
