import type { Repositories } from "@/domain/ports/Repositories";
import { createAlertRepository } from "@/infrastructure/storage/createAlertRepository";
import { createAlertRuleRepository } from "@/infrastructure/storage/createAlertRuleRepository";
import { createCommandLogRepository } from "@/infrastructure/storage/createCommandLogRepository";
import { createParkedLocationRepository } from "@/infrastructure/storage/createParkedLocationRepository";
import { createReadingRepository } from "@/infrastructure/storage/createReadingRepository";
import { createVehicleRepository } from "@/infrastructure/storage/createVehicleRepository";
import { createVehicleStateRepository } from "@/infrastructure/storage/createVehicleStateRepository";
import type { Database } from "@/infrastructure/storage/Database";

export function createRepositories(database: Database): Repositories {
  return {
    alertRules: createAlertRuleRepository(database),
    alerts: createAlertRepository(database),
    commandLog: createCommandLogRepository(database),
    parkedLocations: createParkedLocationRepository(database),
    readings: createReadingRepository(database),
    vehicleStates: createVehicleStateRepository(database),
    vehicles: createVehicleRepository(database),
  };
}
