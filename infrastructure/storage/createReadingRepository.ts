import type { ReadingRepository } from "@/domain/ports/Repositories";
import type { ReadingPoint } from "@/domain/readings/Reading";
import type { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";

/** Small batches let a command's transaction go between them. */
const DELETE_BATCH_SIZE = 200;

interface SeriesRow {
  timesJson: string;
  valuesJson: string;
}

export function createReadingRepository(database: Database): ReadingRepository {
  return {
    // The driver's cost is per row, so a day is fetched as one row of two arrays.
    async listReadings(vehicleId, kind, fromAt, toAt) {
      const [row] = await database.queryRows<SeriesRow>(sql`
        SELECT json_group_array(at) AS timesJson, json_group_array(value) AS valuesJson
        FROM (
          SELECT at, value FROM readings
          WHERE vehicleId = ${vehicleId} AND kind = ${kind} AND at BETWEEN ${fromAt} AND ${toAt}
          ORDER BY at
        )`);
      return row ? parseSeriesRow(row) : [];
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

function parseSeriesRow({ timesJson, valuesJson }: SeriesRow): ReadingPoint[] {
  const times: number[] = JSON.parse(timesJson);
  const values: number[] = JSON.parse(valuesJson);
  return times.map((at, index) => ({ at, value: Number(values[index]) }));
}
