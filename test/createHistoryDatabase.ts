import { createRepositories } from "@/infrastructure/storage/createRepositories";
import { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";
import { SqlJsDriver } from "@/test/SqlJsDriver";

/** A migrated database without services, with a vehicle for each of `vehicleIds`. */
export async function createHistoryDatabase(vehicleIds: string[]) {
  const sqlDriver = new SqlJsDriver();
  const database = new Database(sqlDriver);
  await database.openDatabase();
  await database.executeTransaction(
    vehicleIds.map(
      (id) => sql`
        INSERT INTO vehicles (
          id, name, fuelType, paint, moduleId, keyRef, proximityEnabled, unlockRssi, lockRssi, createdAt
        ) VALUES (${id}, ${id}, 'petrol', 'blue', ${id}, ${id}, 0, -65, -85, 0)`,
    ),
  );
  return { database, repositories: createRepositories(database), sqlDriver };
}
