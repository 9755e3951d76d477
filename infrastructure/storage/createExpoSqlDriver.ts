import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/infrastructure/storage/SqlDriver";

const DATABASE_NAME = "fobless.db";
/** `deleteDatabaseAsync` deletes only the file that it is given. */
const DATABASE_FILE_NAMES = [
  `${DATABASE_NAME}-wal`,
  `${DATABASE_NAME}-shm`,
  DATABASE_NAME,
];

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

export function createExpoSqlDriver(): SqlDriver {
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    async deleteDatabase() {
      for (const fileName of DATABASE_FILE_NAMES) {
        await deleteFileIfPresent(fileName);
      }
    },
  };
}
