import { act, screen } from "@testing-library/react-native";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";
import { getDeliveredNotifications, reportCarState } from "@/test/alertActions";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import type { TestApp } from "@/test/launchApp";
import { renderEmptyGarage } from "@/test/pairing-actions";
import { pressButton, pressControl } from "@/test/screen-actions";
import { openAppSettings, restartRenderedApp } from "@/test/settings-actions";
import { throwStorageError } from "@/test/storageFaults";

/** Resolves with the notifications that a 50 °C interior causes in the background. */
async function overheatInBackground(app: TestApp) {
  await act(async () => app.phone.store.setState({ isForeground: false }));
  await act(() => reportCarState(app, { interiorTempC: 50 }));
  return getDeliveredNotifications(app);
}

async function openWithNotificationPermission(status: PermissionStatus) {
  const environment = createTestEnvironment();
  environment.phone.setPermission("notifications", status);
  return openAppSettings(await createConnectedApp(environment));
}

describe("App settings", () => {
  it.each([
    ["switch", "Notifications", false],
    ["radio", "°F", true],
    ["switch", "Confirm engine start", true],
    ["switch", "Share diagnostics", true],
  ] as const)(
    "keeps the %s %s across a restart",
    async (role, name, checked) => {
      const app = await openAppSettings();

      await pressControl(app, role, name);
      await openAppSettings(await restartRenderedApp(app));

      expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
    },
  );

  it.each(["Notifications", "Confirm engine start", "Share diagnostics"])(
    "reports a failure to save %s",
    async (name) => {
      const app = await openAppSettings();
      app.settingsStorage.onOperation = throwStorageError;

      await pressControl(app, "switch", name);

      expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    },
  );

  it("saves a setting while there is no car", async () => {
    const app = await renderEmptyGarage();
    await pressButton(app, "App settings");

    await pressControl(app, "radio", "°F");

    expect(screen.getByRole("radio", { name: "°F" })).toBeChecked();
  });

  it("shows the app's version", async () => {
    const appInfo = { version: "2.4.1", platform: "ios" } as const;

    await openAppSettings(
      await createConnectedApp(createTestEnvironment(), { appInfo }),
    );

    expect(screen.getByLabelText("Fobless, version 2.4.1")).toBeOnTheScreen();
  });
});

describe("App settings: units", () => {
  it("applies °F to Home at once", async () => {
    const app = await openAppSettings();
    await act(() => reportCarState(app, { interiorTempC: 20 }));

    await pressControl(app, "radio", "°F");
    await pressButton(app, "Back");
    await pressControl(app, "tab", "Home");

    expect(screen.getByLabelText(/^Your car.*68/)).toBeOnTheScreen();
  });

  it("applies °F to an earlier alert", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { interiorTempC: 50 });
    await openAppSettings(app);

    await pressControl(app, "radio", "°F");
    await pressButton(app, "Back");
    await pressControl(app, "tab", "Alerts, 1 unread");

    expect(screen.getByText(/122 °F, above your 113 °F/)).toBeOnTheScreen();
  });

  it("applies °F to the next notification", async () => {
    const app = await openAppSettings();
    await pressControl(app, "radio", "°F");

    const [notification] = await overheatInBackground(app);

    expect(notification?.body).toContain("122 °F, above your 113 °F limit");
  });
});

describe("App settings: notifications", () => {
  it("delivers none once they are turned off", async () => {
    const app = await openAppSettings();
    await pressControl(app, "switch", "Notifications");

    const notifications = await overheatInBackground(app);

    expect(notifications).toEqual([]);
  });

  it("warns that the permission was refused", async () => {
    await openWithNotificationPermission("denied");

    expect(screen.getByText("Permission needed")).toBeOnTheScreen();
  });

  it("removes the warning when they are turned off", async () => {
    const app = await openWithNotificationPermission("denied");

    await pressControl(app, "switch", "Notifications");

    expect(screen.queryByText("Permission needed")).not.toBeOnTheScreen();
  });

  it("removes the warning when Fix obtains the permission", async () => {
    const app = await openWithNotificationPermission("denied");

    await pressButton(app, "Fix notifications");

    expect(screen.queryByText("Permission needed")).not.toBeOnTheScreen();
  });

  it("opens the system settings to fix a blocked permission", async () => {
    const app = await openWithNotificationPermission("blocked");

    await pressButton(app, "Fix notifications");

    expect(app.phone.store.getState().openedSettingsPages).toEqual(["app"]);
  });

  it("requests the permission when they are turned on", async () => {
    const app = await openWithNotificationPermission("undetermined");
    await pressControl(app, "switch", "Notifications");

    await pressControl(app, "switch", "Notifications");

    expect(app.notifier.calls).toEqual([{ method: "requestPermission" }]);
  });
});

describe("App settings: unreadable settings", () => {
  async function openWithUnreadableSettings() {
    const app = await openAppSettings();
    await pressControl(app, "radio", "°F");
    app.settingsStorage.onOperation = throwStorageError;
    return openAppSettings(await restartRenderedApp(app));
  }

  it("shows the stored values after a successful retry", async () => {
    const app = await openWithUnreadableSettings();
    app.settingsStorage.onOperation = null;

    await pressButton(app, "Retry");

    expect(screen.getByRole("radio", { name: "°F" })).toBeChecked();
  });

  it("reports a failed retry", async () => {
    const app = await openWithUnreadableSettings();

    await pressButton(app, "Retry");

    expect(
      screen.getByText("Still can’t read your settings"),
    ).toBeOnTheScreen();
  });
});
