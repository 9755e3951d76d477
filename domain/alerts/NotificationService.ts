import { createNanoEvents } from "nanoevents";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import type { Alert } from "@/domain/alerts/Alert";
import type { AlertService } from "@/domain/alerts/AlertService";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type {
  AlertNotification,
  AlertReference,
  Notifier,
} from "@/domain/ports/Notifier";
import type { SettingsService } from "@/domain/settings/SettingsService";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

const UNAUTHORISED_NOTIFICATION_INTERVAL_MS = MINUTE_MS;
/** A task that runs later than this was held up by a suspension or a restart. */
const MAX_TIMER_DELAY_MS = 2 * SECOND_MS;

interface Dependencies {
  alerts: AlertService;
  clock: Clock;
  crashReporter: CrashReporter;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  settings: SettingsService;
  vehicles: VehicleService;
  formatNotification(alert: Alert): AlertNotification;
}

/** Announces alerts: as a banner in the foreground, and as a system notification otherwise. */
export class NotificationService {
  readonly events = createNanoEvents<{
    bannerRequested(alert: Alert, notification: AlertNotification): void;
    notificationTapped(): void;
  }>();
  private pendingTap: { alert: AlertReference; at: number } | null = null;
  private nextUnauthorisedNotificationMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    const { alerts, clock, notifier, settings } = dependencies;
    notifier.onNotificationTap((alert) => {
      this.pendingTap = { alert, at: clock.getWallTimeMs() };
      this.events.emit("notificationTapped");
    });
    alerts.events.on("alertRaised", (alert, wasScheduled) =>
      this.runWithSettings(() =>
        wasScheduled
          ? this.announceScheduledAlert(alert)
          : this.announceAlert(alert),
      ),
    );
    alerts.events.on("alertScheduled", (alert) => this.updateSchedule(alert));
    alerts.events.on("alertCancelled", (alert) => this.updateSchedule(alert));
    settings.store.subscribe((current, previous) => {
      if (current.notificationsEnabled === previous.notificationsEnabled)
        return;
      for (const alert of alerts.getScheduledAlerts())
        this.updateSchedule(alert);
    });
  }

  /** Returns the alert of the last tapped notification once. A tap can precede the first screen. */
  takeTappedAlert(): AlertReference | null {
    const tap = this.pendingTap;
    this.pendingTap = null;
    if (tap === null) return null;
    // A tap made with an empty garage must not redirect the owner after the next pairing.
    const hadVehicle = this.dependencies.vehicles
      .getVehicles()
      .some(({ createdAt }) => createdAt <= tap.at);
    return hadVehicle ? tap.alert : null;
  }

  private async announceAlert(alert: Alert): Promise<void> {
    const { clock, formatNotification, lifecycle, notifier } =
      this.dependencies;
    if (!this.isEnabled()) return;
    if (alert.kind === "unauthorisedAttempt") {
      const nowMs = clock.getMonotonicTimeMs();
      if (nowMs < this.nextUnauthorisedNotificationMs) return;
      this.nextUnauthorisedNotificationMs =
        nowMs + UNAUTHORISED_NOTIFICATION_INTERVAL_MS;
    }
    const notification = formatNotification(alert);
    if (lifecycle.isForeground())
      this.events.emit("bannerRequested", alert, notification);
    else await notifier.notify(notification);
  }

  /** The OS announces a scheduled alert, unless the app is in the foreground when it falls due. */
  private async announceScheduledAlert(alert: Alert): Promise<void> {
    const { clock, formatNotification, lifecycle, notifier } =
      this.dependencies;
    const wasSuspended = clock.getWallTimeMs() - alert.at > MAX_TIMER_DELAY_MS;
    if (!this.isEnabled() || !lifecycle.isForeground() || wasSuspended) return;
    this.events.emit("bannerRequested", alert, formatNotification(alert));
    // Android's alarm can fire minutes late, after the owner has left the app.
    await notifier.cancelNotification(alert.id);
  }

  /** The OS holds a notification for as long as `alert` is scheduled and notifications are on. */
  private updateSchedule(alert: Alert): void {
    const { alerts, clock, formatNotification, notifier } = this.dependencies;
    this.runWithSettings(() =>
      this.isEnabled() && alerts.getScheduledAlerts().includes(alert)
        ? notifier.scheduleNotification(
            formatNotification(alert),
            alert.at - clock.getWallTimeMs(),
          )
        : notifier.cancelNotification(alert.id),
    );
  }

  /** The connection does not wait for the settings, so an alert can precede them. */
  private runWithSettings(task: () => Promise<void>): void {
    const { crashReporter, settings } = this.dependencies;
    settings
      .loadSettings()
      .then(task)
      .catch((error) => crashReporter.reportError(error));
  }

  private isEnabled(): boolean {
    return this.dependencies.settings.store.getState().notificationsEnabled;
  }
}
