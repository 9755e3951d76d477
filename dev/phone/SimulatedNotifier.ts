import type { Unsubscribe } from "@/core/Unsubscribe";
import type { AppProcess } from "@/dev/phone/AppProcess";
import type { PhoneStore, ScheduledNotification } from "@/dev/phone/PhoneState";
import { answerPermissionPrompt } from "@/dev/phone/permissions";
import type { CancelTask, Clock } from "@/domain/ports/Clock";
import type {
  AlertNotification,
  AlertReference,
  Notifier,
} from "@/domain/ports/Notifier";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

export class SimulatedNotifier implements Notifier {
  private readonly deliveryTimers = new Map<string, CancelTask>();
  private readonly tapListeners = new Set<(alert: AlertReference) => void>();
  private launchTap: AlertReference | null = null;

  constructor(
    private readonly store: PhoneStore,
    private readonly clock: Clock,
    private readonly appProcess: AppProcess,
  ) {
    for (const scheduled of store.getState().scheduledNotifications) {
      this.startDeliveryTimer(scheduled);
    }
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.store.getState().permissions.notifications;
  }

  async requestPermission(): Promise<void> {
    answerPermissionPrompt(this.store, "notifications");
  }

  async notify(notification: AlertNotification): Promise<void> {
    this.deliverNotification(notification);
  }

  async scheduleNotification(
    notification: AlertNotification,
    delayMs: number,
  ): Promise<void> {
    this.removeScheduledNotification(notification.alertId);
    const scheduled = {
      notification,
      deliverAt: this.clock.getWallTimeMs() + delayMs,
    };
    this.store.setState((state) => ({
      scheduledNotifications: [...state.scheduledNotifications, scheduled],
    }));
    this.startDeliveryTimer(scheduled);
  }

  async cancelNotification(alertId: string): Promise<void> {
    this.removeScheduledNotification(alertId);
  }

  onNotificationTap(listener: (alert: AlertReference) => void): Unsubscribe {
    const { launchTap } = this;
    this.launchTap = null;
    this.tapListeners.add(listener);
    if (launchTap) listener(launchTap);
    return this.appProcess.trackSubscription(() =>
      this.tapListeners.delete(listener),
    );
  }

  tapNotification(alertId: string): void {
    const { deliveredNotifications } = this.store.getState();
    const tapped = deliveredNotifications.find(
      (notification) => notification.alertId === alertId,
    );
    if (!tapped)
      throw new Error(`no delivered notification has alertId ${alertId}`);
    this.store.setState({
      isForeground: true,
      deliveredNotifications: deliveredNotifications.filter(
        (notification) => notification !== tapped,
      ),
    });
    const alert = { alertId, vehicleId: tapped.vehicleId };
    if (this.tapListeners.size === 0) this.launchTap = alert;
    for (const listener of this.tapListeners) listener(alert);
  }

  private startDeliveryTimer({
    notification,
    deliverAt,
  }: ScheduledNotification): void {
    const delayMs = Math.max(0, deliverAt - this.clock.getWallTimeMs());
    const cancelTimer = this.clock.scheduleTask(delayMs, () => {
      this.removeScheduledNotification(notification.alertId);
      this.deliverNotification(notification);
    });
    this.deliveryTimers.set(notification.alertId, cancelTimer);
  }

  private removeScheduledNotification(alertId: string): void {
    this.deliveryTimers.get(alertId)?.();
    this.deliveryTimers.delete(alertId);
    this.store.setState((state) => ({
      scheduledNotifications: state.scheduledNotifications.filter(
        ({ notification }) => notification.alertId !== alertId,
      ),
    }));
  }

  /** Replaces a delivered notification with the same `alertId`, as the OS does. */
  private deliverNotification(notification: AlertNotification): void {
    const { isForeground, permissions, deliveredNotifications } =
      this.store.getState();
    if (isForeground || permissions.notifications !== "granted") return;
    const otherNotifications = deliveredNotifications.filter(
      ({ alertId }) => alertId !== notification.alertId,
    );
    this.store.setState({
      deliveredNotifications: [...otherNotifications, notification],
    });
  }
}
