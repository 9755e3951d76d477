import type { VehicleStateRepository } from "@/domain/ports/Repositories";
import type { VehicleState } from "@/domain/vehicles/VehicleState";
import type { Database } from "@/infrastructure/storage/Database";
import { type Row, sql } from "@/infrastructure/storage/sql";

export function createVehicleStateRepository(
  database: Database,
): VehicleStateRepository {
  return {
    async listStates() {
      const rows = await database.queryRows<Row<VehicleState>>(
        sql`SELECT * FROM vehicleStates`,
      );
      return rows.map((row) => ({
        ...row,
        locked: Boolean(row.locked),
        engineOn: Boolean(row.engineOn),
        lightsOn: Boolean(row.lightsOn),
        doorsOpen: Boolean(row.doorsOpen),
        climateOn: Boolean(row.climateOn),
        acOn: Boolean(row.acOn),
        autoLockEnabled: Boolean(row.autoLockEnabled),
      }));
    },

    saveState(state, readings) {
      return database.executeTransaction([
        sql`
          INSERT OR REPLACE INTO vehicleStates (
            vehicleId, locked, engineOn, lightsOn, doorsOpen, climateOn, targetTempC, fanLevel,
            acOn, batteryV, interiorTempC, fuelOrChargePct, autoLockEnabled, updatedAt
          ) VALUES (
            ${state.vehicleId}, ${state.locked}, ${state.engineOn}, ${state.lightsOn},
            ${state.doorsOpen}, ${state.climateOn}, ${state.targetTempC}, ${state.fanLevel},
            ${state.acOn}, ${state.batteryV}, ${state.interiorTempC}, ${state.fuelOrChargePct},
            ${state.autoLockEnabled}, ${state.updatedAt}
          )`,
        sql`UPDATE vehicles SET lastSeenAt = ${state.updatedAt} WHERE id = ${state.vehicleId}`,
        ...readings.map(
          ({ kind, value, at }) => sql`
            INSERT OR IGNORE INTO readings (vehicleId, kind, value, at)
            VALUES (${state.vehicleId}, ${kind}, ${value}, ${at})`,
        ),
      ]);
    },
  };
}
