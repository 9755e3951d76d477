import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import {
  getDeliveredNotifications,
  listAlerts,
  recordBanners,
  reportCarState,
} from "@/test/alertActions";
import {
  addVehicle,
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { restartApp } from "@/test/launchApp";
import { failSqlStatements } from "@/test/storageFaults";

const LOW_BATTERY = { batteryV: 11.6 };
const LOW_BATTERY_TEXT = {
  title: "Battery is low",
  body: "Blue hatch · 11.6 V, below your 11.8 V limit",
};

async function createBackgroundApp(): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  app.phone.store.setState({ isForeground: false });
  return app;
}

describe("NotificationService", () => {
  it("sends one system notification in the background", async () => {
    const app = await createBackgroundApp();

    await reportCarState(app, LOW_BATTERY, 10);

    expect(getDeliveredNotifications(app)).toMatchObject([LOW_BATTERY_TEXT]);
  });

  it("requests a banner instead in the foreground", async () => {
    const app = await createConnectedApp();
    const banners = recordBanners(app);

    await reportCarState(app, LOW_BATTERY);

    expect(banners).toMatchObject([LOW_BATTERY_TEXT]);
    expect(app.notifier.calls).toEqual([]);
  });

  it("only lists an alert while notifications are off", async () => {
    const app = await createBackgroundApp();
    await app.services.settings.updateSettings({ notificationsEnabled: false });

    await reportCarState(app, LOW_BATTERY);

    expect(app.notifier.calls).toEqual([]);
    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("only lists an alert while the permission is refused", async () => {
    const app = await createBackgroundApp();
    app.phone.setPermission("notifications", "blocked");

    await reportCarState(app, LOW_BATTERY);

    expect(getDeliveredNotifications(app)).toEqual([]);
    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("lists an alert whose notification fails", async () => {
    const app = await createBackgroundApp();
    app.notifier.notify = () => Promise.reject(new Error("notify failed"));

    await reportCarState(app, LOW_BATTERY);

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("notifies once while the disk is full", async () => {
    const app = await createBackgroundApp();
    failSqlStatements(app, "INSERT");

    await reportCarState(app, LOW_BATTERY, 10);

    expect(getDeliveredNotifications(app)).toHaveLength(1);
  });

  it("notifies at most one unauthorised attempt a minute", async () => {
    const app = await createBackgroundApp();

    for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
      app.simulatedModule.sendBadAuth();
      await app.clock.advanceTime(25 * SECOND_MS);
    }

    expect(getDeliveredNotifications(app)).toHaveLength(2);
  });

  it("uses the temperature unit of the settings", async () => {
    const app = await createBackgroundApp();
    await app.services.settings.updateSettings({
      temperatureUnit: "fahrenheit",
    });

    await reportCarState(app, { interiorTempC: 47 });

    expect(getDeliveredNotifications(app)).toMatchObject([
      { body: "Blue hatch · 117 °F, above your 113 °F limit" },
    ]);
  });

  it.each([
    "O'Brien's 🚗",
    "車",
    "a'); DROP TABLE vehicles;--",
    "<b>{{value}}</b> $t(common.on)",
  ])("shows the name %s unchanged", async (name) => {
    const app = await createBackgroundApp();
    await app.services.vehicles.updateVehicle(app.vehicleId, { name });

    await reportCarState(await restartApp(app), LOW_BATTERY);

    expect(getDeliveredNotifications(app)).toMatchObject([
      { body: `${name} · 11.6 V, below your 11.8 V limit` },
    ]);
  });
});

describe("takeTappedAlert", () => {
  async function createTappedApp(): Promise<ConnectedApp> {
    const app = await createBackgroundApp();
    await reportCarState(app, LOW_BATTERY);
    app.phone.tapNotification(getDeliveredNotifications(app)[0].alertId);
    return app;
  }

  it("returns a tap once", async () => {
    const { services, vehicleId } = await createTappedApp();

    const firstResult = services.notifications.takeTappedAlert();
    const secondResult = services.notifications.takeTappedAlert();

    expect([firstResult, secondResult]).toMatchObject([{ vehicleId }, null]);
  });

  it("discards a tap that precedes the pairing of every car", async () => {
    const app = await createTappedApp();

    void app.services.garage.deleteVehicle(app.vehicleId);
    await app.clock.advanceTime(MINUTE_MS);
    await addVehicle(app, app.secondModule);

    expect(app.services.notifications.takeTappedAlert()).toBeNull();
  });
});
