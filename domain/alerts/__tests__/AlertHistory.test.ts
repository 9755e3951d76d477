import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { MAX_UNREAD_COUNT } from "@/domain/alerts/AlertHistory";
import { listAlerts } from "@/test/alertActions";
import {
  addVehicle,
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { dropLink } from "@/test/keyActions";
import { restartApp, SETTLE_MS, type TestApp } from "@/test/launchApp";

async function createAppWithAlerts(alertCount: number): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  for (let index = 0; index < alertCount; index++)
    app.simulatedModule.sendBadAuth();
  await app.clock.advanceTime(SETTLE_MS);
  return app;
}

function getUnreadCount({ services }: TestApp): number {
  return services.alertHistory.store.getState().unreadCount;
}

describe("AlertHistory", () => {
  it("marks only the given alert read", async () => {
    const app = await createAppWithAlerts(2);
    const [newestAlert] = await listAlerts(app);

    await app.services.alertHistory.markAlertRead(newestAlert.id);

    expect(await listAlerts(app)).toMatchObject([
      { read: true },
      { read: false },
    ]);
  });

  it("marks all alerts read, beyond the first page", async () => {
    const app = await createAppWithAlerts(60);

    await app.services.alertHistory.markAllAlertsRead();

    expect(getUnreadCount(app)).toBe(0);
  });

  it("leaves a scheduled alert out of marking all read", async () => {
    const app = await createConnectedApp();
    await dropLink(app);

    await app.services.alertHistory.markAllAlertsRead();
    await app.clock.advanceTime(MINUTE_MS);

    expect(getUnreadCount(app)).toBe(1);
  });

  it("restores the unread count after a restart", async () => {
    const app = await createAppWithAlerts(2);

    const restartedApp = await restartApp(app);

    expect(getUnreadCount(restartedApp)).toBe(2);
  });

  it("stops counting at MAX_UNREAD_COUNT", async () => {
    const app = await createAppWithAlerts(MAX_UNREAD_COUNT + 1);

    expect(getUnreadCount(app)).toBe(MAX_UNREAD_COUNT);
  });

  it("stops counting the alerts of a deleted car", async () => {
    const app = await createAppWithAlerts(2);
    await addVehicle(app, app.secondModule);

    await app.services.garage.deleteVehicle(app.vehicleId);
    await app.clock.advanceTime(SETTLE_MS);

    expect(getUnreadCount(app)).toBe(0);
  });
});
