import { createNanoEvents } from "nanoevents";
import type { Alert, AlertDraft, AlertKind } from "@/domain/alerts/Alert";
import { hasThreshold } from "@/domain/alerts/AlertRule";
import type { AlertRuleService } from "@/domain/alerts/AlertRuleService";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { CancelTask, Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { AlertRepository } from "@/domain/ports/Repositories";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

interface AlertEvents {
  alertRaised(alert: Alert, wasScheduled: boolean): void;
  alertScheduled(alert: Alert): void;
  alertCancelled(alert: Alert): void;
  /** A vehicle has been deleted, and its stored alerts with it. */
  alertsDeleted(): void;
}

interface Dependencies {
  alertRules: AlertRuleService;
  clock: Clock;
  connection: ConnectionService;
  crypto: CryptoProvider;
  repository: AlertRepository;
  storage: StorageMonitor;
  vehicles: VehicleService;
}

/** Raises an alert now or after a delay, provided that its rule is enabled and has not fired. */
export class AlertService {
  readonly events = createNanoEvents<AlertEvents>();
  private readonly scheduledAlerts = new Map<Alert, CancelTask>();

  constructor(private readonly dependencies: Dependencies) {
    const { alertRules, connection, vehicles } = dependencies;
    connection.events.on("connected", (vehicleId) => {
      this.raiseOverdueAlerts();
      this.cancelAlerts((alert) => alert.vehicleId === vehicleId);
    });
    alertRules.store.subscribe(() =>
      this.cancelAlerts(
        ({ vehicleId, kind }) => !alertRules.getRule(vehicleId, kind).enabled,
      ),
    );
    vehicles.store.subscribe((current, previous) => {
      if (current.vehicles.length >= previous.vehicles.length) return;
      this.cancelAlerts(
        ({ vehicleId }) => vehicles.getVehicle(vehicleId) === null,
      );
      this.events.emit("alertsDeleted");
    });
  }

  /** Resumes the alerts that an earlier process scheduled. */
  async loadScheduledAlerts(): Promise<void> {
    for (const alert of await this.dependencies.repository.listScheduledAlerts())
      this.raiseWhenDue(alert);
  }

  getScheduledAlerts(): Alert[] {
    return [...this.scheduledAlerts.keys()];
  }

  raiseAlert(draft: AlertDraft): void {
    if (this.canFire(draft.vehicleId, draft.kind))
      this.publishAlert(this.createAlert(draft), false);
  }

  /** Cancelled if the vehicle reconnects or is deleted, or the rule is turned off. */
  scheduleAlert(draft: AlertDraft, delayMs: number): void {
    if (!this.canFire(draft.vehicleId, draft.kind)) return;
    const { clock, repository, storage } = this.dependencies;
    const alert = this.createAlert({
      ...draft,
      at: Math.round(clock.getWallTimeMs() + delayMs),
    });
    void storage.trackWrite(repository.saveScheduledAlert(alert));
    this.events.emit("alertScheduled", alert);
    this.raiseWhenDue(alert);
  }

  cancelAlerts(shouldCancel: (scheduledAlert: Alert) => boolean): void {
    const { repository, storage } = this.dependencies;
    for (const [alert, cancelTask] of this.scheduledAlerts) {
      if (!shouldCancel(alert)) continue;
      cancelTask();
      this.scheduledAlerts.delete(alert);
      void storage.trackWrite(repository.deleteAlert(alert.id));
      this.events.emit("alertCancelled", alert);
    }
  }

  private raiseWhenDue(alert: Alert): void {
    const { clock } = this.dependencies;
    const cancelTask = clock.scheduleTask(
      Math.max(alert.at - clock.getWallTimeMs(), 0),
      () => this.raiseScheduledAlert(alert),
    );
    this.scheduledAlerts.set(alert, cancelTask);
  }

  /** With timers suspended, a reconnection can precede the task of an alert that the OS has delivered. */
  private raiseOverdueAlerts(): void {
    const now = this.dependencies.clock.getWallTimeMs();
    for (const [alert, cancelTask] of this.scheduledAlerts) {
      if (alert.at > now) continue;
      cancelTask();
      this.raiseScheduledAlert(alert);
    }
  }

  private raiseScheduledAlert(alert: Alert): void {
    this.scheduledAlerts.delete(alert);
    this.publishAlert(alert, true);
  }

  private publishAlert(alert: Alert, wasScheduled: boolean): void {
    // Every unauthorised attempt is a separate incident.
    if (alert.kind !== "unauthorisedAttempt")
      this.dependencies.alertRules.setFired(alert.vehicleId, alert.kind, true);
    this.events.emit("alertRaised", alert, wasScheduled);
  }

  private canFire(vehicleId: string, kind: AlertKind): boolean {
    const { enabled, hasFired } = this.dependencies.alertRules.getRule(
      vehicleId,
      kind,
    );
    return enabled && !hasFired;
  }

  private createAlert({
    vehicleId,
    kind,
    value = null,
    cause = null,
    at,
  }: AlertDraft): Alert {
    const { alertRules, clock, crypto } = this.dependencies;
    return {
      id: crypto.generateUuid(),
      vehicleId,
      kind,
      value,
      threshold: hasThreshold(kind)
        ? alertRules.getThreshold(vehicleId, kind)
        : null,
      cause,
      at: at ?? clock.getWallTimeMs(),
      read: false,
    };
  }
}
