import { act, screen } from "@testing-library/react-native";
import {
  getDeliveredNotifications,
  listAlerts,
  reportCarState,
} from "@/test/alertActions";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { killApp, launchApp, type TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton, renderConnectedApp } from "@/test/screen-actions";

/** Resolves with the id of an alert whose system notification has been delivered. */
async function deliverNotification(app: TestApp): Promise<string> {
  app.phone.store.setState({ isForeground: false });
  await reportCarState(app, { batteryV: 11.6 });
  return getDeliveredNotifications(app)[0].alertId;
}

describe("the in-app banner", () => {
  it("shows a new alert", async () => {
    const app = await renderConnectedApp();

    await act(() => reportCarState(app, { batteryV: 11.6 }));

    expect(
      screen.getByText("Blue hatch · 11.6 V, below your 11.8 V limit"),
    ).toBeOnTheScreen();
  });

  it("opens Status from a pushed screen", async () => {
    const app = await renderConnectedApp();
    await pressButton(app, "Activity");
    await act(() => reportCarState(app, { batteryV: 11.6 }));

    await pressButton(app, /Battery is low/);

    expect(screen.getByRole("tab", { name: "Status" })).toBeSelected();
  });
});

describe("a tapped system notification", () => {
  it("opens Status in a running app", async () => {
    const app = await createConnectedApp();
    const alertId = await deliverNotification(app);
    await renderApp(app);

    await act(async () => app.phone.tapNotification(alertId));
    await advanceApp(app);

    expect(screen.getByRole("tab", { name: "Status" })).toBeSelected();
  });

  it("opens its alert from a cold start", async () => {
    const app = await createConnectedApp();
    const alertId = await deliverNotification(app);
    killApp(app);

    app.phone.tapNotification(alertId);
    const restartedApp = await launchApp(app);
    await renderApp(restartedApp);

    expect(screen.getByRole("tab", { name: "Status" })).toBeSelected();
    expect(await listAlerts(restartedApp)).toMatchObject([{ read: true }]);
  });

  it("explains on Alerts that its car has been deleted", async () => {
    const app = await createConnectedApp();
    const alertId = await deliverNotification(app);
    await addVehicle(app, app.secondModule);
    await app.services.garage.deleteVehicle(app.vehicleId);

    app.phone.tapNotification(alertId);
    await renderApp(app);

    expect(screen.getByRole("tab", { name: "Alerts" })).toBeSelected();
    expect(screen.getByText("That alert is gone")).toBeOnTheScreen();
  });
});
