import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/infrastructure/storage/SqlDriver";

/** `deleteDatabaseAsync` deletes only the file that it is given. */
const FILE_SUFFIXES = ["-wal", "-shm", ""];

/** On iOS all deletion errors share one code, so only the message identifies this one. */
function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && error.message.includes("not found");
}

async function deleteFileIfPresent(fileName: string): Promise<void> {
  try {
    await deleteDatabaseAsync(fileName);
  } catch (error) {
    if (!isMissingFileError(error)) throw error;
  }
}

export function createExpoSqlDriver(databaseName: string): SqlDriver {
  return {
    openConnection: () => openDatabaseAsync(databaseName),
    async deleteDatabase() {
      for (const suffix of FILE_SUFFIXES) {
        await deleteFileIfPresent(databaseName + suffix);
      }
    },
  };
}
