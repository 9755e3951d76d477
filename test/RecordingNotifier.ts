import type { Unsubscribe } from "@/core/Unsubscribe";
import type {
  AlertNotification,
  AlertReference,
  Notifier,
} from "@/domain/ports/Notifier";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

type NotifierCall =
  | { method: "requestPermission" }
  | { method: "notify"; alert: AlertNotification }
  | {
      method: "scheduleNotification";
      alert: AlertNotification;
      delayMs: number;
    }
  | { method: "cancelNotification"; alertId: string };

/** Records each call that has an effect, and forwards every call to `notifier`. */
export class RecordingNotifier implements Notifier {
  readonly calls: NotifierCall[] = [];

  constructor(private readonly notifier: Notifier) {}

  getPermission(): Promise<PermissionStatus> {
    return this.notifier.getPermission();
  }

  requestPermission(): Promise<void> {
    this.calls.push({ method: "requestPermission" });
    return this.notifier.requestPermission();
  }

  notify(alert: AlertNotification): Promise<void> {
    this.calls.push({ method: "notify", alert });
    return this.notifier.notify(alert);
  }

  scheduleNotification(
    alert: AlertNotification,
    delayMs: number,
  ): Promise<void> {
    this.calls.push({ method: "scheduleNotification", alert, delayMs });
    return this.notifier.scheduleNotification(alert, delayMs);
  }

  cancelNotification(alertId: string): Promise<void> {
    this.calls.push({ method: "cancelNotification", alertId });
    return this.notifier.cancelNotification(alertId);
  }

  onNotificationTap(listener: (alert: AlertReference) => void): Unsubscribe {
    return this.notifier.onNotificationTap(listener);
  }
}
