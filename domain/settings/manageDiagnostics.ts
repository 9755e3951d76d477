import type { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ParkedLocationService } from "@/domain/parking/ParkedLocationService";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { SettingsService } from "@/domain/settings/SettingsService";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

interface Dependencies {
  commands: CommandDispatcher;
  connection: ConnectionService;
  crashReporter: CrashReporter;
  parking: ParkedLocationService;
  settings: SettingsService;
  vehicles: VehicleService;
}

/** Runs the crash reporter while the owner consents, and supplies its breadcrumbs. */
export function manageDiagnostics({
  commands,
  connection,
  crashReporter,
  parking,
  settings,
  vehicles,
}: Dependencies): void {
  function getPrivateTexts(): string[] {
    return vehicles
      .getVehicles()
      .flatMap(({ id, name, plate, moduleId }) => [
        name,
        moduleId,
        plate ?? "",
        parking.getLocation(id)?.note ?? "",
      ])
      .filter((text) => text !== "");
  }

  settings.store.subscribe(({ shareDiagnostics }, previous) => {
    if (shareDiagnostics === previous.shareDiagnostics) return;
    if (shareDiagnostics) crashReporter.startReporting(getPrivateTexts);
    else crashReporter.stopReporting();
  });
  connection.store.subscribe(({ status, problem }) =>
    crashReporter.addBreadcrumb(`link ${problem ?? status}`),
  );
  commands.events.on("commandFinished", ({ command, source }, { status }) =>
    crashReporter.addBreadcrumb(`${source} command ${command}: ${status}`),
  );
}
