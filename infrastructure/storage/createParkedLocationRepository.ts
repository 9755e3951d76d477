import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import type { ParkedLocationRepository } from "@/domain/ports/Repositories";
import type { Database } from "@/infrastructure/storage/Database";
import { type Row, sql } from "@/infrastructure/storage/sql";

export function createParkedLocationRepository(
  database: Database,
): ParkedLocationRepository {
  return {
    async listLocations() {
      const rows = await database.queryRows<Row<ParkedLocation>>(
        sql`SELECT * FROM parkedLocations`,
      );
      return rows.map((row) => ({
        ...row,
        mayHaveMoved: Boolean(row.mayHaveMoved),
        isNoteOutdated: Boolean(row.isNoteOutdated),
      }));
    },

    async saveLocation(location) {
      await database.executeStatement(sql`
        INSERT OR REPLACE INTO parkedLocations (
          vehicleId, lat, lng, accuracyM, at, "trigger", mayHaveMoved, note, isNoteOutdated
        ) VALUES (
          ${location.vehicleId}, ${location.lat}, ${location.lng}, ${location.accuracyM},
          ${location.at}, ${location.trigger}, ${location.mayHaveMoved}, ${location.note},
          ${location.isNoteOutdated}
        )`);
    },
  };
}
