import type { Adapters } from "@/composition/Adapters";
import { DAY_MS } from "@/core/durations";
import type { Simulator } from "@/dev/launch/loadSimulator";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { insertSampleHistory } from "@/dev/sample/insertSampleHistory";
import { getPositionAtDistance } from "@/dev/sample/positions";
import { SAMPLE_COMMANDS } from "@/dev/sample/sampleTimeline";
import {
  BLUE_HATCH,
  FAMILY_CAR,
  type SampleVehicle,
  WEEKEND_TOURER,
} from "@/dev/sample/sampleVehicles";
import { DEFAULT_CLIMATE_SETTING } from "@/domain/commands/ClimateSetting";
import { DEFAULT_SETTINGS } from "@/domain/settings/Settings";
import { VEHICLE_DEFAULTS } from "@/domain/vehicles/Vehicle";
import { createRepositories } from "@/infrastructure/storage/createRepositories";
import { Database } from "@/infrastructure/storage/Database";

const KEY_BYTE_COUNT = 32;
const PHONE_DISTANCE_M = 140;

/** Fills empty storage with three paired cars and their history. Call it before the services start. */
export async function insertSampleData(
  { modules, phone }: Pick<Simulator, "modules" | "phone">,
  {
    clock,
    crypto,
    keyStore,
    settingsStorage,
    sqlDriver,
  }: Pick<
    Adapters,
    "clock" | "crypto" | "keyStore" | "settingsStorage" | "sqlDriver"
  >,
): Promise<void> {
  const now = clock.getWallTimeMs();
  const connection = await sqlDriver.openConnection();
  const database = new Database({
    ...sqlDriver,
    openConnection: async () => connection,
  });
  const repositories = createRepositories(database);

  async function pairVehicle(
    { lastSeenAgeMs, ...vehicle }: SampleVehicle,
    module: SimulatedModule,
  ): Promise<void> {
    const key = crypto.generateRandomBytes(KEY_BYTE_COUNT);
    const lastSeenAt = now - lastSeenAgeMs;
    module.installKey(key);
    module.updateCar({ locked: true });
    await keyStore.writeKey(vehicle.id, key);
    await repositories.vehicles.savePairedVehicle({
      ...VEHICLE_DEFAULTS,
      moduleId: module.id,
      keyRef: vehicle.id,
      txCounter: 0,
      rxCounter: 0,
      linkLostAt: null,
      createdAt: now - 30 * DAY_MS,
      lastSeenAt,
      isActive: true,
      ...vehicle,
    });
    await repositories.vehicleStates.saveState(
      {
        ...module.car,
        ...DEFAULT_CLIMATE_SETTING,
        vehicleId: vehicle.id,
        climateOn: false,
        autoLockEnabled: false,
        updatedAt: lastSeenAt,
      },
      [],
    );
  }

  await database.openDatabase();
  await pairVehicle(BLUE_HATCH, modules[0]);
  await pairVehicle(FAMILY_CAR, modules[1]);
  await pairVehicle(WEEKEND_TOURER, modules[2]);
  await repositories.vehicles.activateVehicle(BLUE_HATCH.id);
  await insertSampleHistory(database, BLUE_HATCH.id, now);
  await connection.closeAsync();
  // `sync` then continues `seq` after the sample commands.
  modules[0].store.setState({ rxCounter: SAMPLE_COMMANDS.length });

  await settingsStorage.writeSettingsJson(
    JSON.stringify({ ...DEFAULT_SETTINGS, hasCompletedOnboarding: true }),
  );
  phone.store.setState({
    position: getPositionAtDistance(PHONE_DISTANCE_M),
    permissions: {
      location: "granted",
      backgroundLocation: "granted",
      notifications: "granted",
    },
  });
}
