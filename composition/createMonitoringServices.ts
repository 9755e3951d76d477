import type { TFunction } from "i18next";
import type { Adapters } from "@/composition/Adapters";
import type { KeyServices } from "@/composition/createKeyServices";
import { AlertHistory } from "@/domain/alerts/AlertHistory";
import { AlertRuleService } from "@/domain/alerts/AlertRuleService";
import { AlertService } from "@/domain/alerts/AlertService";
import { monitorReportedAlerts } from "@/domain/alerts/monitorReportedAlerts";
import { monitorUnattendedEngine } from "@/domain/alerts/monitorUnattendedEngine";
import { monitorUnlockedDepartures } from "@/domain/alerts/monitorUnlockedDepartures";
import { NotificationService } from "@/domain/alerts/NotificationService";
import { ParkedLocationService } from "@/domain/parking/ParkedLocationService";
import { ParkingTracker } from "@/domain/parking/ParkingTracker";
import type { Repositories } from "@/domain/ports/Repositories";
import { CalibrationSession } from "@/domain/proximity/CalibrationSession";
import { ExclusionZoneMonitor } from "@/domain/proximity/ExclusionZoneMonitor";
import { ProximityService } from "@/domain/proximity/ProximityService";
import { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import { ReadingHistory } from "@/domain/readings/ReadingHistory";
import { ReadingRecorder } from "@/domain/readings/ReadingRecorder";
import { formatAlertNotification } from "@/i18n/formatAlert";

/** The subscribers of the connection and the vehicle state: parking, proximity, alerts and readings. */
export function createMonitoringServices(
  base: Adapters & KeyServices,
  repositories: Repositories,
  t: TFunction,
) {
  const { settings, storage, vehicles } = base;
  const parking = new ParkedLocationService(
    repositories.parkedLocations,
    storage,
  );
  const signal = new SignalMonitor(base);
  const exclusionZone = new ExclusionZoneMonitor({ ...base, parking, signal });
  const proximity = new ProximityService({ ...base, exclusionZone, signal });
  const alertRules = new AlertRuleService({
    ...base,
    repository: repositories.alertRules,
  });
  const alerts = new AlertService({
    ...base,
    alertRules,
    repository: repositories.alerts,
  });

  const monitorDependencies = {
    ...base,
    alertRules,
    alerts,
    proximity,
    signal,
  };
  monitorReportedAlerts(monitorDependencies);
  monitorUnattendedEngine(monitorDependencies);
  monitorUnlockedDepartures(monitorDependencies);

  return {
    alertHistory: new AlertHistory({
      alerts,
      repository: repositories.alerts,
      storage,
    }),
    alertRules,
    alerts,
    createCalibrationSession: () =>
      new CalibrationSession({ ...base, proximity, signal }),
    notifications: new NotificationService({
      ...base,
      alerts,
      formatNotification: (alert) =>
        formatAlertNotification(
          t,
          alert,
          vehicles.requireVehicle(alert.vehicleId),
          settings.store.getState().temperatureUnit,
        ),
    }),
    parking,
    parkingTracker: new ParkingTracker({ ...base, parking }),
    proximity,
    readingHistory: new ReadingHistory({
      ...base,
      repository: repositories.readings,
    }),
    readingRecorder: new ReadingRecorder({
      ...base,
      alerts,
      repository: repositories.vehicleStates,
    }),
    signal,
  };
}
