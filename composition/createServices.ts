import type { TFunction } from "i18next";
import type { Adapters } from "@/composition/Adapters";
import { createKeyServices } from "@/composition/createKeyServices";
import { createMonitoringServices } from "@/composition/createMonitoringServices";
import { manageForegroundService } from "@/domain/background/manageForegroundService";
import { manageDiagnostics } from "@/domain/settings/manageDiagnostics";
import { StartupService } from "@/domain/storage/StartupService";
import { createRepositories } from "@/infrastructure/storage/createRepositories";
import { Database } from "@/infrastructure/storage/Database";

export type Services = ReturnType<typeof createServices>;

/** The composition root. Nothing runs until `startup.startApp()`, which needs no mounted component. */
export function createServices(adapters: Adapters, t: TFunction) {
  const database = new Database(adapters.sqlDriver);
  const repositories = createRepositories(database);
  const keyServices = createKeyServices(adapters, repositories);
  const services = {
    ...keyServices,
    ...createMonitoringServices(
      { ...adapters, ...keyServices },
      repositories,
      t,
    ),
  };
  manageDiagnostics({ ...adapters, ...services });

  async function startServices(): Promise<void> {
    await services.vehicles.loadVehicles();
    // The key works without any of these, so damage to their tables does not fail the start.
    const optionalLoads = [
      services.vehicleStates.loadStates(),
      services.alertRules
        .loadRules()
        .then(() => services.alerts.loadScheduledAlerts()),
      services.alertHistory.loadUnreadCount(),
      services.parking.loadLocations(),
      services.commandLog.expirePendingEntries(),
    ];
    await Promise.all(
      optionalLoads.map((load) =>
        load.catch((error) => adapters.crashReporter.reportError(error)),
      ),
    );
    manageForegroundService({ ...adapters, ...services });
    services.connection.startService();
    services.readingHistory.startPruning();
    void services.vehicles.auditKeys();
  }

  return {
    ...services,
    startup: new StartupService({
      ...adapters,
      ...services,
      database,
      startServices,
    }),
    // The ports that screens call directly.
    appInfo: adapters.appInfo,
    clock: adapters.clock,
    crashReporter: adapters.crashReporter,
    externalApps: adapters.externalApps,
    haptics: adapters.haptics,
    lifecycle: adapters.lifecycle,
    location: adapters.location,
    network: adapters.network,
    systemSettings: adapters.systemSettings,
  };
}
