import { describe, expect, it, vi } from "vitest";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import { createExpoNotifier } from "@/infrastructure/notifications/createExpoNotifier";
import { FakeClock } from "@/test/FakeClock";

const REFERENCE = { alertId: "alert-1", vehicleId: "car-1" };
const ALERT = { ...REFERENCE, title: "Battery low", body: "11.6 V" };

function createFixture(platform: "android" | "ios" = "android") {
  const requests = new Map();
  const responseListeners = new Set<(response: object) => void>();
  let lastResponse: object | null = null;
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: async (request) =>
      requests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) =>
      requests.delete(identifier),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  };

  function tapNotification(alertId: string) {
    const response = { notification: { request: requests.get(alertId) } };
    lastResponse = response;
    for (const listener of responseListeners) listener(response);
  }

  const phone = new SimulatedPhone(new FakeClock());
  const notifier = createExpoNotifier({
    notifications,
    lifecycle: phone.adapters.lifecycle,
    platform,
    channelName: "Car alerts",
  });
  return { notifier, notifications, requests, phone, tapNotification };
}

describe("createExpoNotifier", () => {
  it("creates the Android channel before it prompts", async () => {
    const { notifier, notifications } = createFixture();

    await notifier.requestPermission();

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
      notifications.requestPermissionsAsync,
    );
  });

  it("creates no channel on iOS", async () => {
    const { notifier, notifications } = createFixture("ios");

    await notifier.notify(ALERT);

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ status: "granted", canAskAgain: false }, "granted"],
    [{ status: "denied", canAskAgain: true }, "denied"],
    [{ status: "denied", canAskAgain: false }, "blocked"],
  ])("maps the permission %j to %s", async (response, expectedStatus) => {
    const { notifier, notifications } = createFixture();

    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expectedStatus);
  });

  it.each([
    [0, 1],
    [59_001, 60],
  ])("schedules a delay of %i ms as %i s", async (delayMs, seconds) => {
    const { notifier, requests } = createFixture();

    await notifier.scheduleNotification(ALERT, delayMs);

    expect(requests.get(ALERT.alertId).trigger).toEqual({
      type: "timeInterval",
      seconds,
      channelId: "alerts",
    });
  });

  it("cancels a notification whose scheduling is still in flight", async () => {
    const { notifier, requests } = createFixture();

    await Promise.all([
      notifier.scheduleNotification(ALERT, 60_000),
      notifier.cancelNotification(ALERT.alertId),
    ]);

    expect(requests.size).toBe(0);
  });

  it.each([true, false])(
    "presents only outside the foreground (isForeground %s)",
    async (isForeground) => {
      const { notifications, phone } = createFixture();
      const [handler] = notifications.setNotificationHandler.mock.lastCall;
      phone.store.setState({ isForeground });

      const behaviour = await handler.handleNotification();

      expect(behaviour.shouldShowBanner).toBe(!isForeground);
    },
  );

  it("reports a tap while the app runs", async () => {
    const { notifier, tapNotification } = createFixture();
    const listener = vi.fn();
    notifier.onNotificationTap(listener);
    await notifier.notify(ALERT);

    tapNotification(ALERT.alertId);

    expect(listener).toHaveBeenCalledExactlyOnceWith(REFERENCE);
  });

  it("reports the tap that launched the app", async () => {
    const { notifier, tapNotification } = createFixture();
    const listener = vi.fn();
    await notifier.notify(ALERT);
    tapNotification(ALERT.alertId);

    notifier.onNotificationTap(listener);

    expect(listener).toHaveBeenCalledExactlyOnceWith(REFERENCE);
  });

  it("ignores the launching tap when it arrives again as an event", async () => {
    const { notifier, tapNotification } = createFixture();
    const listener = vi.fn();
    await notifier.notify(ALERT);
    tapNotification(ALERT.alertId);
    notifier.onNotificationTap(listener);

    tapNotification(ALERT.alertId);

    expect(listener).toHaveBeenCalledOnce();
  });
});
