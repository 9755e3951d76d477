import { Mutex } from "async-mutex";
import type * as Notifications from "expo-notifications";
import { SECOND_MS } from "@/core/durations";
import type { AppInfo } from "@/domain/ports/AppInfo";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type {
  AlertNotification,
  AlertReference,
  Notifier,
} from "@/domain/ports/Notifier";
import { parsePermissionStatus } from "@/infrastructure/device/parsePermissionStatus";

const CHANNEL_ID = "alerts";
/** iOS rejects a time interval of 0. */
const MIN_DELAY_SECONDS = 1;

interface NotifierOptions {
  notifications: typeof Notifications;
  lifecycle: AppLifecycle;
  platform: AppInfo["platform"];
  channelName: string;
}

function parseAlertReference({
  request,
}: Notifications.Notification): AlertReference | null {
  const vehicleId = request.content.data?.vehicleId;
  return typeof vehicleId === "string"
    ? { alertId: request.identifier, vehicleId }
    : null;
}

export function createExpoNotifier({
  notifications,
  lifecycle,
  platform,
  channelName,
}: NotifierOptions): Notifier {
  const mutex = new Mutex();
  let lastTappedAlertId: string | null = null;

  // iOS also consults the handler in the `inactive` state, where the app draws no banner.
  notifications.setNotificationHandler({
    async handleNotification() {
      const shouldPresent = !lifecycle.isForeground();
      return {
        shouldShowBanner: shouldPresent,
        shouldShowList: shouldPresent,
        shouldPlaySound: shouldPresent,
        shouldSetBadge: false,
      };
    },
  });

  async function ensureChannel(): Promise<void> {
    if (platform !== "android") return;
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: notifications.AndroidImportance.HIGH,
    });
  }

  function submitRequest(
    { alertId, vehicleId, title, body }: AlertNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      await ensureChannel();
      await notifications.scheduleNotificationAsync({
        identifier: alertId,
        content: { title, body, sound: true, data: { vehicleId } },
        trigger,
      });
    });
  }

  return {
    getPermission: () =>
      notifications.getPermissionsAsync().then(parsePermissionStatus),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      await notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },

    // On iOS the library converts a channel-only trigger to null, which is immediate.
    notify: (alert) => submitRequest(alert, { channelId: CHANNEL_ID }),

    scheduleNotification: (alert, delayMs) =>
      submitRequest(alert, {
        type: notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(MIN_DELAY_SECONDS, Math.ceil(delayMs / SECOND_MS)),
        channelId: CHANNEL_ID,
      }),

    cancelNotification: (alertId) =>
      mutex.runExclusive(() =>
        notifications.cancelScheduledNotificationAsync(alertId),
      ),

    onNotificationTap(listener) {
      // The launching tap can arrive both as the last response and as an event.
      function handleResponse({
        notification,
      }: Notifications.NotificationResponse): void {
        notifications.clearLastNotificationResponse();
        const alert = parseAlertReference(notification);
        if (!alert || alert.alertId === lastTappedAlertId) return;
        lastTappedAlertId = alert.alertId;
        listener(alert);
      }

      const subscription =
        notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
