import { MINUTE_MS } from "@/core/durations";
import type { AlertRuleService } from "@/domain/alerts/AlertRuleService";
import type { AlertService } from "@/domain/alerts/AlertService";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { Clock } from "@/domain/ports/Clock";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

const KIND = "engineRunningUnattended";

interface Dependencies {
  alertRules: AlertRuleService;
  alerts: AlertService;
  clock: Clock;
  connection: ConnectionService;
  signal: SignalMonitor;
  vehicleStates: VehicleStateService;
}

/** Counts from the engine's start or from when the phone was last near, whichever is later. */
export function monitorUnattendedEngine({
  alertRules,
  alerts,
  clock,
  connection,
  signal,
  vehicleStates,
}: Dependencies): void {
  /** Has an entry for each vehicle whose engine was last seen running. */
  const startTimesMs = new Map<string, number>();

  function restartCount(vehicleId: string): void {
    startTimesMs.set(vehicleId, clock.getMonotonicTimeMs());
  }

  function getUnattendedMinutes(vehicleId: string): number {
    const nowMs = clock.getMonotonicTimeMs();
    return (nowMs - (startTimesMs.get(vehicleId) ?? nowMs)) / MINUTE_MS;
  }

  function hasCountExpired(vehicleId: string): boolean {
    const limitMinutes = alertRules.getThreshold(vehicleId, KIND);
    return getUnattendedMinutes(vehicleId) >= limitMinutes;
  }

  function scheduleAlert(vehicleId: string): void {
    const limitMinutes = alertRules.getThreshold(vehicleId, KIND);
    const remainingMinutes = Math.max(
      limitMinutes - getUnattendedMinutes(vehicleId),
      0,
    );
    alerts.scheduleAlert(
      { vehicleId, kind: KIND, value: limitMinutes },
      remainingMinutes * MINUTE_MS,
    );
  }

  vehicleStates.events.on("frameApplied", ({ vehicleId, engineOn }) => {
    if (!engineOn) {
      startTimesMs.delete(vehicleId);
      alertRules.setFired(vehicleId, KIND, false);
      return;
    }
    if (!startTimesMs.has(vehicleId)) restartCount(vehicleId);
    if (!hasCountExpired(vehicleId)) return;
    const value = Math.floor(getUnattendedMinutes(vehicleId));
    alerts.raiseAlert({ vehicleId, kind: KIND, value });
  });

  signal.events.on("phoneNear", (vehicleId) => {
    if (startTimesMs.has(vehicleId)) restartCount(vehicleId);
    alertRules.setFired(vehicleId, KIND, false);
  });

  // A count that expired before this connection belongs to an earlier departure.
  connection.events.on("connected", (vehicleId) => {
    if (hasCountExpired(vehicleId)) restartCount(vehicleId);
  });

  connection.events.on("reconnectionAwaited", (vehicleId) => {
    if (vehicleStates.getExpectedState(vehicleId)?.engineOn)
      scheduleAlert(vehicleId);
  });

  // After an app restart, the scheduled alert is the only record of the count.
  alerts.events.on("alertCancelled", ({ vehicleId, kind, at, threshold }) => {
    if (kind !== KIND || threshold === null || startTimesMs.has(vehicleId))
      return;
    const unattendedMs = threshold * MINUTE_MS - (at - clock.getWallTimeMs());
    startTimesMs.set(vehicleId, clock.getMonotonicTimeMs() - unattendedMs);
  });

  // A limit that is edited out of range moves the scheduled alert.
  alertRules.store.subscribe(() => {
    for (const {
      id,
      vehicleId,
      kind,
      threshold,
    } of alerts.getScheduledAlerts()) {
      if (
        kind !== KIND ||
        threshold === alertRules.getThreshold(vehicleId, KIND)
      )
        continue;
      alerts.cancelAlerts((alert) => alert.id === id);
      scheduleAlert(vehicleId);
    }
  });
}
