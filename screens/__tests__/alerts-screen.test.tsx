import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { listAlerts, reportCarState } from "@/test/alertActions";
import {
  addVehicle,
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import type { TestApp } from "@/test/launchApp";
import { renderApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";
import { failSqlStatements } from "@/test/storageFaults";

async function renderAlerts<App extends TestApp>(app: App): Promise<App> {
  await renderApp(app);
  await pressControl(app, "tab", /^Alerts/);
  return app;
}

async function createAppWithAlert(): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  await reportCarState(app, { batteryV: 11.6 });
  return app;
}

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}

const UNREAD_ROW = /^Battery is low, .*, unread$/;

describe("Alerts", () => {
  // React Native's Jest preset starts at 2.
  beforeEach(() => setFontScale(1));

  it("starts empty", async () => {
    await renderAlerts(await createConnectedApp());

    expect(screen.getByText("No alerts")).toBeOnTheScreen();
  });

  it("lists an alert under its day", async () => {
    await renderAlerts(await createAppWithAlert());

    expect(screen.getByText("Today")).toBeOnTheScreen();
    expect(
      screen.getByText("11.6 V, below your 11.8 V limit"),
    ).toBeOnTheScreen();
  });

  it("moves the time below the detail with large text", async () => {
    setFontScale(1.8);

    await renderAlerts(await createAppWithAlert());

    expect(screen.getByText(/V limit \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it("adds an alert that is raised while it is open", async () => {
    const app = await renderAlerts(await createConnectedApp());

    await act(() => reportCarState(app, { batteryV: 11.6 }));

    expect(screen.getByLabelText(UNREAD_ROW)).toBeOnTheScreen();
  });

  it("marks a tapped alert read", async () => {
    const app = await renderAlerts(await createAppWithAlert());

    await pressButton(app, UNREAD_ROW);

    expect(await listAlerts(app)).toMatchObject([{ read: true }]);
  });

  it("names the car when there are several", async () => {
    const app = await createAppWithAlert();
    await addVehicle(app, app.secondModule, { name: "Van" });

    await renderAlerts(app);

    expect(screen.getByLabelText(UNREAD_ROW)).toHaveTextContent(/Blue hatch/);
  });

  it("opens the Status of a tapped alert's car", async () => {
    const app = await createAppWithAlert();
    await addVehicle(app, app.secondModule, { name: "Van" });
    await renderAlerts(app);

    await pressButton(app, UNREAD_ROW);

    expect(screen.getByRole("tab", { name: "Status" })).toBeSelected();
    expect(screen.getByText("Blue hatch")).toBeOnTheScreen();
  });

  it("marks all alerts read", async () => {
    const app = await renderAlerts(await createAppWithAlert());

    await pressButton(app, "Mark all read");

    expect(screen.queryAllByLabelText(/unread/)).toHaveLength(0);
  });

  it("reports a read state that cannot be saved", async () => {
    const app = await renderAlerts(await createAppWithAlert());
    failSqlStatements(app, "UPDATE alerts");

    await pressButton(app, "Mark all read");

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    expect(screen.getByLabelText(UNREAD_ROW)).toBeOnTheScreen();
  });

  it("warns of an alert that could not be saved", async () => {
    const app = await renderAlerts(await createConnectedApp());
    failSqlStatements(app, "INSERT");

    await act(() => reportCarState(app, { batteryV: 11.6 }));

    expect(screen.getByText("Recent entries may be missing")).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    const app = await createAppWithAlert();
    failSqlStatements(app, "FROM alerts");
    await renderAlerts(app);
    app.sqlDriver.onStatement = null;

    await pressButton(app, "Retry");

    expect(screen.getByLabelText(UNREAD_ROW)).toBeOnTheScreen();
  });

  it("offers the system settings while notifications are refused", async () => {
    const environment = createTestEnvironment();
    environment.phone.setPermission("notifications", "blocked");
    const app = await renderAlerts(await createConnectedApp(environment));

    await pressButton(app, "Fix");

    expect(app.phone.store.getState().openedSettingsPages).toEqual(["app"]);
  });

  it("shows no notice to an owner who has turned notifications off", async () => {
    const environment = createTestEnvironment();
    environment.phone.setPermission("notifications", "blocked");
    const app = await createConnectedApp(environment);
    await app.services.settings.updateSettings({ notificationsEnabled: false });

    await renderAlerts(app);

    expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen();
  });
});
