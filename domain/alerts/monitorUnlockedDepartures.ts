import { MINUTE_MS } from "@/core/durations";
import type { AlertRuleService } from "@/domain/alerts/AlertRuleService";
import type { AlertService } from "@/domain/alerts/AlertService";
import type { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ProximityService } from "@/domain/proximity/ProximityService";
import { FAR_DELAY_MS } from "@/domain/proximity/proximityStateMachine";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import {
  getAutoLockBlocker,
  type VehicleState,
} from "@/domain/vehicles/VehicleState";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

export const UNLOCKED_ALERT_DELAY_MS = MINUTE_MS;

interface Dependencies {
  alertRules: AlertRuleService;
  alerts: AlertService;
  bluetooth: BluetoothMonitor;
  connection: ConnectionService;
  proximity: ProximityService;
  signal: SignalMonitor;
  vehicleStates: VehicleStateService;
}

/** Raises `autoLockBlocked` and `unlockedUnattended`, each at most once for a departure. */
export function monitorUnlockedDepartures({
  alertRules,
  alerts,
  bluetooth,
  connection,
  proximity,
  signal,
  vehicleStates,
}: Dependencies): void {
  function endDeparture(vehicleId: string): void {
    alertRules.setFired(vehicleId, "autoLockBlocked", false);
    alertRules.setFired(vehicleId, "unlockedUnattended", false);
  }

  // The app may be suspended by the time that these fall due, so they are scheduled at the drop.
  function scheduleLinkLossAlert(state: VehicleState): void {
    const { vehicleId, autoLockEnabled, engineOn } = state;
    const blocker = getAutoLockBlocker(state);
    if (autoLockEnabled && blocker !== null) {
      alerts.scheduleAlert(
        { vehicleId, kind: "autoLockBlocked", cause: blocker },
        FAR_DELAY_MS,
      );
    }
    if (!autoLockEnabled && !engineOn) {
      alerts.scheduleAlert(
        { vehicleId, kind: "unlockedUnattended", cause: "linkLost" },
        UNLOCKED_ALERT_DELAY_MS,
      );
    }
  }

  // Time with Bluetooth off is not a departure. The OS reports it before or after the drop.
  function cancelBlockedAlertIfBluetoothOff(): void {
    if (bluetooth.store.getState().bluetoothState !== "on")
      alerts.cancelAlerts(({ kind }) => kind === "autoLockBlocked");
  }

  connection.events.on("reconnectionAwaited", (vehicleId) => {
    const state = vehicleStates.getExpectedState(vehicleId);
    if (state === null || state.locked) return;
    scheduleLinkLossAlert(state);
    cancelBlockedAlertIfBluetoothOff();
  });
  bluetooth.store.subscribe(cancelBlockedAlertIfBluetoothOff);

  proximity.events.on("autoLockBlocked", (vehicleId, cause) => {
    alerts.raiseAlert({ vehicleId, kind: "autoLockBlocked", cause });
  });
  proximity.events.on("autoLockFailed", (vehicleId) => {
    alerts.raiseAlert({
      vehicleId,
      kind: "unlockedUnattended",
      cause: "autoLockFailed",
    });
  });

  signal.events.on("phoneNear", endDeparture);
  vehicleStates.events.on("frameApplied", (state) => {
    const { vehicleId, locked, engineOn } = state;
    if (locked) endDeparture(vehicleId);
    // A drive also ends a departure: a phone in a bag may never count as near.
    if (engineOn) alertRules.setFired(vehicleId, "unlockedUnattended", false);
  });
}
