import type { AlertDraft } from "@/domain/alerts/Alert";
import type { AlertRuleService } from "@/domain/alerts/AlertRuleService";
import type { AlertService } from "@/domain/alerts/AlertService";
import {
  getBatteryCondition,
  getDoorCondition,
  getTemperatureCondition,
  type ReadingCondition,
} from "@/domain/alerts/readingConditions";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

interface Dependencies {
  alertRules: AlertRuleService;
  alerts: AlertService;
  connection: ConnectionService;
  vehicleStates: VehicleStateService;
}

/** Raises the alerts that follow directly from a frame. */
export function monitorReportedAlerts({
  alertRules,
  alerts,
  connection,
  vehicleStates,
}: Dependencies): void {
  function applyCondition(
    condition: ReadingCondition,
    draft: AlertDraft,
  ): void {
    if (condition === "abnormal") alerts.raiseAlert(draft);
    if (condition === "normal")
      alertRules.setFired(draft.vehicleId, draft.kind, false);
  }

  vehicleStates.events.on("frameApplied", (state, previous) => {
    const { vehicleId, batteryV, interiorTempC } = state;
    const limitV = alertRules.getThreshold(vehicleId, "lowBattery");
    const limitC = alertRules.getThreshold(vehicleId, "highCabinTemp");
    applyCondition(
      getBatteryCondition(batteryV, previous?.batteryV ?? null, limitV),
      { vehicleId, kind: "lowBattery", value: batteryV },
    );
    applyCondition(getTemperatureCondition(interiorTempC, limitC), {
      vehicleId,
      kind: "highCabinTemp",
      value: interiorTempC,
    });
    applyCondition(getDoorCondition(state), {
      vehicleId,
      kind: "doorOpenWhileLocked",
    });
  });

  connection.events.on("eventReported", ({ vehicleId, name, at }) => {
    if (name === "bad_auth")
      alerts.raiseAlert({
        vehicleId,
        kind: "unauthorisedAttempt",
        cause: "badAuth",
        at,
      });
  });

  connection.events.on("tagFailed", (vehicleId) => {
    alerts.raiseAlert({
      vehicleId,
      kind: "unauthorisedAttempt",
      cause: "failedTag",
    });
  });
}
