import type { Adapters } from "@/composition/Adapters";
import { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import { CommandLog } from "@/domain/commands/CommandLog";
import { StartConfirmation } from "@/domain/commands/StartConfirmation";
import { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import { ConnectionService } from "@/domain/connection/ConnectionService";
import { ModuleScanner } from "@/domain/pairing/ModuleScanner";
import { PairingService } from "@/domain/pairing/PairingService";
import { PermissionService } from "@/domain/permissions/PermissionService";
import type { Repositories } from "@/domain/ports/Repositories";
import { SettingsService } from "@/domain/settings/SettingsService";
import { StorageMonitor } from "@/domain/storage/StorageMonitor";
import { GarageService } from "@/domain/vehicles/GarageService";
import { KeyService } from "@/domain/vehicles/KeyService";
import { VehicleService } from "@/domain/vehicles/VehicleService";
import { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

export type KeyServices = ReturnType<typeof createKeyServices>;

/** Everything that pairing, connecting and sending a command needs. */
export function createKeyServices(
  adapters: Adapters,
  repositories: Repositories,
) {
  const {
    authenticator,
    clock,
    crashReporter,
    crypto,
    keyStore,
    lifecycle,
    link,
    settingsStorage,
  } = adapters;
  const storage = new StorageMonitor(clock, crashReporter);
  const settings = new SettingsService(settingsStorage);
  const bluetooth = new BluetoothMonitor(link, lifecycle);
  const permissions = new PermissionService({ ...adapters, bluetooth });
  const keys = new KeyService(keyStore, crypto);
  const vehicles = new VehicleService({
    ...adapters,
    keys,
    repository: repositories.vehicles,
  });
  const connection = new ConnectionService({
    ...adapters,
    bluetooth,
    keys,
    permissions,
    repository: repositories.vehicles,
    storage,
    vehicles,
  });
  const commandLog = new CommandLog({
    ...adapters,
    connection,
    repository: repositories.commandLog,
    storage,
  });
  const startConfirmation = new StartConfirmation(authenticator, settings);
  const commands = new CommandDispatcher({
    clock,
    commandLog,
    connection,
    startConfirmation,
    vehicles,
  });

  return {
    bluetooth,
    commandLog,
    commands,
    connection,
    garage: new GarageService(vehicles, connection),
    keys,
    pairing: new PairingService({
      ...adapters,
      bluetooth,
      connection,
      vehicles,
    }),
    permissions,
    scanner: new ModuleScanner(link, clock),
    settings,
    startConfirmation,
    storage,
    vehicleStates: new VehicleStateService({
      commands,
      connection,
      repository: repositories.vehicleStates,
    }),
    vehicles,
  };
}
