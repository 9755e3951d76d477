import { fireEvent, screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/core/durations";
import type { PhoneState } from "@/dev/phone/PhoneState";
import { SAVE_DELAY_MS } from "@/screens/hooks/useThresholdForm";
import { createConnectedApp } from "@/test/createConnectedApp";
import { advanceApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";
import {
  getSavedVehicle,
  openProximityScreen,
  openVehicleSettings,
} from "@/test/settings-actions";
import { failSqlStatements } from "@/test/storageFaults";

describe("the signal meter", () => {
  it("follows the signal within a second, with proximity off", async () => {
    const app = await openProximityScreen(await createConnectedApp());

    app.link.setRssi(app.simulatedModule.id, -90);
    await advanceApp(app, SECOND_MS);

    expect(screen.getByText("−90")).toBeOnTheScreen();
  });

  it("says when the car is not connected", async () => {
    const app = await createConnectedApp();
    app.link.setInRange(app.simulatedModule.id, false);

    await openProximityScreen(app);

    expect(screen.getByText("Not connected")).toBeOnTheScreen();
  });
});

describe("the thresholds", () => {
  /** The thresholds are as close together as the schema allows. */
  async function openWithMinimumGap() {
    const app = await createConnectedApp();
    await app.services.vehicles.updateVehicle(app.vehicleId, { lockRssi: -76 });
    return openProximityScreen(app);
  }

  it("saves a step", async () => {
    const app = await openWithMinimumGap();

    await pressButton(app, "Unlock closer to the car");
    await advanceApp(app, SAVE_DELAY_MS);

    expect(getSavedVehicle(app).unlockRssi).toBe(-64);
  });

  it("writes once for a series of steps", async () => {
    const app = await openWithMinimumGap();
    const updateVehicle = jest.spyOn(app.services.vehicles, "updateVehicle");

    for (let index = 0; index < 4; index += 1)
      await pressButton(app, "Lock further from the car");
    await advanceApp(app, SAVE_DELAY_MS);

    expect(updateVehicle.mock.calls).toEqual([
      [app.vehicleId, { unlockRssi: -65, lockRssi: -80 }],
    ]);
  });

  it("saves a step made just before leaving", async () => {
    const app = await openWithMinimumGap();

    fireEvent.press(screen.getByLabelText("Unlock closer to the car"));
    await pressButton(app, "Back");

    expect(getSavedVehicle(app).unlockRssi).toBe(-64);
  });

  it.each([
    ["Lock closer to the car", /Too close to the unlock level/],
    ["Unlock further from the car", /Too close to the lock level/],
  ])("explains a gap made too small by %s", async (button, message) => {
    const app = await openWithMinimumGap();

    await pressButton(app, button);
    await advanceApp(app, SAVE_DELAY_MS);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  it("does not save an invalid pair", async () => {
    const app = await openWithMinimumGap();

    await pressButton(app, "Lock closer to the car");
    await advanceApp(app, SAVE_DELAY_MS);
    await pressButton(app, "Back");

    expect(getSavedVehicle(app).lockRssi).toBe(-76);
  });

  it("saves both once the other threshold makes the pair valid", async () => {
    const app = await openWithMinimumGap();
    await pressButton(app, "Lock closer to the car");

    await pressButton(app, "Unlock closer to the car");
    await advanceApp(app, SAVE_DELAY_MS);

    expect(getSavedVehicle(app)).toMatchObject({
      unlockRssi: -64,
      lockRssi: -75,
    });
  });

  it("shows the saved value again after a failed save", async () => {
    const app = await openWithMinimumGap();
    failSqlStatements(app, "unlockRssi");

    await pressButton(app, "Unlock closer to the car");
    await advanceApp(app, SAVE_DELAY_MS);

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    expect(screen.getByLabelText("Unlock above")).toHaveTextContent("−65");
  });
});

describe("the key check", () => {
  it("confirms that access is allowed", async () => {
    const app = await createConnectedApp();

    await openProximityScreen(app);

    expect(
      screen.getByText("Bluetooth and location allowed"),
    ).toBeOnTheScreen();
  });

  it("detects location switched off while the app stayed in the foreground", async () => {
    const app = await openVehicleSettings();
    app.phone.store.setState({ isLocationServiceEnabled: false });

    await pressButton(app, /Proximity/);

    expect(screen.getByText("Location is off")).toBeOnTheScreen();
  });

  it.each<[string, string, Partial<PhoneState>]>([
    [
      "batteryOptimisation",
      "Battery saving is on",
      { isBatteryOptimised: true },
    ],
    ["location", "Location is off", { isLocationServiceEnabled: false }],
    ["app", "Precise location is off", { isPreciseLocation: false }],
  ])("opens the %s settings for “%s”", async (page, title, phoneState) => {
    const app = await createConnectedApp();
    app.phone.store.setState(phoneState);
    await openProximityScreen(app);

    await pressButton(app, `Fix: ${title}`);

    expect(app.phone.store.getState().openedSettingsPages).toEqual([page]);
  });

  it("opens the Bluetooth settings while Bluetooth is off", async () => {
    const app = await createConnectedApp();
    app.link.setBluetoothState("off");
    await openProximityScreen(app);

    await pressButton(app, "Fix: Bluetooth is off");

    expect(app.phone.store.getState().openedSettingsPages).toEqual([
      "bluetooth",
    ]);
  });

  it.each([
    ["location", "Location isn’t allowed"],
    ["backgroundLocation", "Location is limited"],
    ["notifications", "Notifications are blocked"],
  ] as const)("requests the %s permission", async (permission, title) => {
    const app = await createConnectedApp();
    app.phone.setPermission(permission, "denied");
    await openProximityScreen(app);

    await pressButton(app, `Fix: ${title}`);

    expect(screen.queryByText(title)).not.toBeOnTheScreen();
  });

  it("turns the app's own notifications on", async () => {
    const app = await createConnectedApp();
    const { settings } = app.services;
    await settings.updateSettings({ notificationsEnabled: false });
    await openProximityScreen(app);

    await pressButton(app, "Fix: Notifications are off");

    expect(settings.store.getState().notificationsEnabled).toBe(true);
  });
});

describe("the background notes", () => {
  it.each([
    ["ios", /Unlock the phone once/],
    ["android", /Open Fobless once/],
  ] as const)("describe a reboot on %s", async (platform, text) => {
    const appInfo = { version: "1.0.0", platform };

    await openProximityScreen(await createConnectedApp(undefined, { appInfo }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
