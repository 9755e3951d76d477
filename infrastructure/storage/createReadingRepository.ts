import type { ReadingRepository } from "@/domain/ports/Repositories";
import type { ReadingPoint } from "@/domain/readings/Reading";
import type { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";

/** Small batches let a command's transaction go between them. */
const DELETE_BATCH_SIZE = 200;

export function createReadingRepository(database: Database): ReadingRepository {
  return {
    listReadings(vehicleId, kind, fromAt, toAt) {
      return database.queryRows<ReadingPoint>(sql`
        SELECT at, value FROM readings
        WHERE vehicleId = ${vehicleId} AND kind = ${kind} AND at BETWEEN ${fromAt} AND ${toAt}
        ORDER BY at`);
    },

    async deleteReadingsBefore(at) {
      let deletedRowCount: number;
      do {
        deletedRowCount = await database.executeStatement(sql`
          DELETE FROM readings
          WHERE id IN (SELECT id FROM readings WHERE at < ${at} LIMIT ${DELETE_BATCH_SIZE})`);
      } while (deletedRowCount === DELETE_BATCH_SIZE);
    },
  };
}
