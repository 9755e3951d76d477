import type { Unsubscribe } from "@/core/Unsubscribe";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

export interface AlertReference {
  alertId: string;
  vehicleId: string;
}

export interface AlertNotification extends AlertReference {
  title: string;
  body: string;
}

/** Local system notifications. None is presented in the foreground, where the app draws its own banner. */
export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  notify(alert: AlertNotification): Promise<void>;
  /** The OS delivers it after `delayMs`, also if the app is suspended or terminated. */
  scheduleNotification(
    alert: AlertNotification,
    delayMs: number,
  ): Promise<void>;
  /** Cancels a scheduled notification. Calls take effect in the order in which they are made. */
  cancelNotification(alertId: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationTap(listener: (alert: AlertReference) => void): Unsubscribe;
}
