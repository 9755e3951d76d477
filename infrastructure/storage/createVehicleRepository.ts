import type { VehicleRepository } from "@/domain/ports/Repositories";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import type { Database } from "@/infrastructure/storage/Database";
import { type Row, type Statement, sql } from "@/infrastructure/storage/sql";

interface VehicleRow extends Row<Omit<Vehicle, "exclusionZone">> {
  exclusionLat: number | null;
  exclusionLng: number | null;
}

export function createVehicleRepository(database: Database): VehicleRepository {
  return {
    async listVehicles() {
      const rows = await database.queryRows<VehicleRow>(
        sql`SELECT * FROM vehicles ORDER BY rowid`,
      );
      return rows.map(({ exclusionLat: lat, exclusionLng: lng, ...row }) => ({
        ...row,
        proximityEnabled: Boolean(row.proximityEnabled),
        isActive: Boolean(row.isActive),
        exclusionZone: lat === null || lng === null ? null : { lat, lng },
      }));
    },

    savePairedVehicle(vehicle) {
      return database.executeTransaction([
        sql`
          INSERT INTO vehicles (
            id, name, fuelType, paint, moduleId, keyRef,
            proximityEnabled, unlockRssi, lockRssi, createdAt, lastSeenAt
          ) VALUES (
            ${vehicle.id}, ${vehicle.name}, ${vehicle.fuelType}, ${vehicle.paint},
            ${vehicle.moduleId}, ${vehicle.keyRef}, ${vehicle.proximityEnabled},
            ${vehicle.unlockRssi}, ${vehicle.lockRssi}, ${vehicle.createdAt}, ${vehicle.lastSeenAt}
          ) ON CONFLICT (id) DO UPDATE SET
            moduleId = excluded.moduleId, keyRef = excluded.keyRef, lastSeenAt = excluded.lastSeenAt,
            txCounter = 0, rxCounter = 0, linkLostAt = NULL`,
        buildSettingsUpdate(vehicle),
        buildActivation(vehicle.id),
      ]);
    },

    async saveVehicleSettings(vehicle) {
      await database.executeStatement(buildSettingsUpdate(vehicle));
    },

    async saveLinkRecord(keyRef, { txCounter, rxCounter, linkLostAt }) {
      await database.executeStatement(sql`
        UPDATE vehicles
        SET txCounter = MAX(txCounter, ${txCounter}), rxCounter = ${rxCounter}, linkLostAt = ${linkLostAt}
        WHERE keyRef = ${keyRef}`);
    },

    async activateVehicle(vehicleId) {
      await database.executeStatement(buildActivation(vehicleId));
    },

    deleteVehicle(vehicleId, successorId) {
      const deletion = sql`DELETE FROM vehicles WHERE id = ${vehicleId}`;
      return database.executeTransaction(
        successorId === null
          ? [deletion]
          : [deletion, buildActivation(successorId)],
      );
    },
  };
}

function buildSettingsUpdate(vehicle: Vehicle): Statement {
  return sql`
    UPDATE vehicles SET
      name = ${vehicle.name}, fuelType = ${vehicle.fuelType}, plate = ${vehicle.plate},
      paint = ${vehicle.paint}, proximityEnabled = ${vehicle.proximityEnabled},
      unlockRssi = ${vehicle.unlockRssi}, lockRssi = ${vehicle.lockRssi},
      exclusionLat = ${vehicle.exclusionZone?.lat ?? null},
      exclusionLng = ${vehicle.exclusionZone?.lng ?? null}
    WHERE id = ${vehicle.id}`;
}

function buildActivation(vehicleId: string): Statement {
  return sql`UPDATE vehicles SET isActive = (id = ${vehicleId})`;
}
