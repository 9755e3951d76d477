import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import {
  getDeliveredNotifications,
  listAlerts,
  recordBanners,
} from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { dropLink, restoreLink } from "@/test/keyActions";
import {
  createApp,
  killApp,
  launchApp,
  restartApp,
  SETTLE_MS,
} from "@/test/launchApp";

const PAST_DUE_MS = 2 * MINUTE_MS;

/** In the background, a few seconds after losing an unlocked car. */
async function createAppWithScheduledAlert(): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  app.phone.store.setState({ isForeground: false });
  await dropLink(app);
  return app;
}

describe("a scheduled alert", () => {
  it("is not listed before it is due", async () => {
    const app = await createAppWithScheduledAlert();

    await app.clock.advanceTime(50 * SECOND_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("is delivered by the OS after the app is killed", async () => {
    const app = await createAppWithScheduledAlert();

    killApp(app);
    await app.clock.advanceTime(PAST_DUE_MS);

    expect(getDeliveredNotifications(app)).toMatchObject([
      { title: "Car left unlocked" },
    ]);
  });

  it("is not notified a second time by an app that is awake", async () => {
    const app = await createAppWithScheduledAlert();

    await app.clock.advanceTime(PAST_DUE_MS);

    expect(app.notifier.calls).toMatchObject([
      { method: "scheduleNotification" },
    ]);
  });

  it("is listed with its due time by an app that starts later, beside the car", async () => {
    const app = await createAppWithScheduledAlert();
    const scheduledAlerts = app.services.alerts.getScheduledAlerts();
    killApp(app);
    await app.clock.advanceTime(HOUR_MS);
    await restoreLink(app);

    const restartedApp = await launchApp(app);

    expect(await listAlerts(restartedApp)).toEqual(scheduledAlerts);
  });

  it("is listed once after a restart before it is due", async () => {
    const app = await restartApp(await createAppWithScheduledAlert());

    await app.clock.advanceTime(PAST_DUE_MS);

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("is listed if the car reconnects after the due time but before the timer fires", async () => {
    const app = await createAppWithScheduledAlert();

    app.clock.setWallTime(app.clock.getWallTimeMs() + PAST_DUE_MS);
    await restoreLink(app);

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("becomes a banner in the foreground", async () => {
    const app = await createConnectedApp();
    const banners = recordBanners(app);

    await dropLink(app, PAST_DUE_MS);

    expect(banners).toMatchObject([{ title: "Car left unlocked" }]);
  });

  it("is withdrawn from the OS once its banner has shown", async () => {
    const app = await createConnectedApp();

    await dropLink(app, PAST_DUE_MS);

    expect(app.notifier.calls.at(-1)?.method).toBe("cancelNotification");
  });

  it("shows no banner after the OS has delivered it", async () => {
    const app = await createAppWithScheduledAlert();
    killApp(app);
    await app.clock.advanceTime(PAST_DUE_MS);
    app.phone.store.setState({ isForeground: true });
    const restartedApp = createApp(app);
    const banners = recordBanners(restartedApp);

    await restartedApp.services.startup.startApp();
    await app.clock.advanceTime(SETTLE_MS);

    expect(banners).toEqual([]);
  });

  it("is not delivered after notifications are turned off", async () => {
    const app = await createAppWithScheduledAlert();

    await app.services.settings.updateSettings({ notificationsEnabled: false });
    await app.clock.advanceTime(PAST_DUE_MS);

    expect(getDeliveredNotifications(app)).toEqual([]);
  });

  it("is delivered after notifications are turned back on", async () => {
    const app = await createAppWithScheduledAlert();

    for (const notificationsEnabled of [false, true])
      await app.services.settings.updateSettings({ notificationsEnabled });
    await app.clock.advanceTime(PAST_DUE_MS);

    expect(getDeliveredNotifications(app)).toHaveLength(1);
  });

  it("is not delivered after a restarted app reconnects", async () => {
    const app = await restartApp(await createAppWithScheduledAlert());

    await restoreLink(app);
    await app.clock.advanceTime(PAST_DUE_MS);

    expect(getDeliveredNotifications(app)).toEqual([]);
  });

  it.each<[string, (app: ConnectedApp) => Promise<void>]>([
    ["the car reconnects", restoreLink],
    [
      "the car is deleted",
      ({ services, vehicleId }) => services.garage.deleteVehicle(vehicleId),
    ],
    [
      "its rule is turned off",
      ({ services, vehicleId }) =>
        services.alertRules.updateRule(vehicleId, "unlockedUnattended", {
          enabled: false,
        }),
    ],
  ])("is cancelled when %s", async (_title, runAction) => {
    const app = await createAppWithScheduledAlert();

    await runAction(app);
    await app.clock.advanceTime(PAST_DUE_MS);

    expect(await listAlerts(app)).toEqual([]);
    expect(getDeliveredNotifications(app)).toEqual([]);
  });
});
