import { act, screen } from "@testing-library/react-native";
import { listAlerts, reportCarState } from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { enterText } from "@/test/pairing-actions";
import { pressButton, pressControl } from "@/test/screen-actions";
import {
  openVehicleSettings,
  restartRenderedApp,
} from "@/test/settings-actions";
import { throwStorageError } from "@/test/storageFaults";

async function saveBatteryLimit(app: ConnectedApp, limit: string) {
  await pressButton(app, "Low battery");
  await enterText(app, "Alert below (V)", limit);
  await pressButton(app, "Save");
}

async function changeToElectric(app: ConnectedApp) {
  await pressButton(app, "Fuel type");
  await pressControl(app, "radio", "Electric");
  await pressButton(app, "Save");
}

describe("Vehicle settings: an alert's limit", () => {
  it("takes effect at once", async () => {
    const app = await openVehicleSettings();
    await saveBatteryLimit(app, "12,2");

    await act(() => reportCarState(app, { batteryV: 12 }));

    expect(await listAlerts(app)).toMatchObject([
      { kind: "lowBattery", threshold: 12.2 },
    ]);
  });

  it("survives a restart", async () => {
    const app = await openVehicleSettings();

    await saveBatteryLimit(app, "12,2");
    await openVehicleSettings(await restartRenderedApp(app));

    expect(screen.getByText("Below 12.2 V")).toBeOnTheScreen();
  });

  it.each([
    ["", "Enter a number, such as 11.8."],
    ["low", "Enter a number, such as 11.8."],
    ["11.85", "Use one decimal place at most."],
    ["14", "Enter a limit from 10.0 to 13.0 V."],
  ])("rejects %j", async (limit, message) => {
    const app = await openVehicleSettings();

    await saveBatteryLimit(app, limit);

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(
      app.services.alertRules.getThreshold(app.vehicleId, "lowBattery"),
    ).toBe(11.8);
  });

  it("shows no error while it is partly typed", async () => {
    const app = await openVehicleSettings();
    await pressButton(app, "Low battery");

    await enterText(app, "Alert below (V)", "1");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("stays in its field after a failed save", async () => {
    const app = await openVehicleSettings();
    app.sqlDriver.onStatement = throwStorageError;

    await saveBatteryLimit(app, "12,2");

    expect(screen.getByLabelText("Alert below (V)")).toHaveDisplayValue("12,2");
  });

  it("is stored in °C when typed in °F", async () => {
    const app = await createConnectedApp();
    await app.services.settings.updateSettings({
      temperatureUnit: "fahrenheit",
    });
    await openVehicleSettings(app);

    await pressButton(app, "Above 113 °F");
    await enterText(app, "Alert above (°F)", "104");
    await pressButton(app, "Save");

    expect(
      app.services.alertRules.getThreshold(app.vehicleId, "highCabinTemp"),
    ).toBe(40);
  });

  it("follows the fuel type after it was saved unchanged", async () => {
    const app = await openVehicleSettings();
    await pressButton(app, "Low battery");
    await pressButton(app, "Save");

    await changeToElectric(app);

    expect(screen.getByText("Below 11.5 V")).toBeOnTheScreen();
  });

  it("does not follow the fuel type once edited", async () => {
    const app = await openVehicleSettings();
    await saveBatteryLimit(app, "12");

    await changeToElectric(app);

    expect(screen.getByText("Below 12.0 V")).toBeOnTheScreen();
  });

  it("follows the fuel type again after Use default", async () => {
    const app = await openVehicleSettings();
    await saveBatteryLimit(app, "12");
    await pressButton(app, "Low battery");
    await pressButton(app, "Use default");
    await pressButton(app, "Save");

    await changeToElectric(app);

    expect(screen.getByText("Below 11.5 V")).toBeOnTheScreen();
  });
});

describe("Vehicle settings: an alert's switch", () => {
  it("suppresses an alert that has a limit", async () => {
    const app = await openVehicleSettings();
    await pressButton(app, "Hot interior");
    await pressControl(app, "switch", "Alert me");
    await pressButton(app, "Save");

    await act(() => reportCarState(app, { interiorTempC: 50 }));

    expect(await listAlerts(app)).toEqual([]);
  });

  it("suppresses an alert that has no limit", async () => {
    const app = await openVehicleSettings();
    await pressControl(app, "switch", "Door open while locked");

    await act(() => reportCarState(app, { locked: true, doorsOpen: true }));

    expect(await listAlerts(app)).toEqual([]);
  });

  it("survives a restart", async () => {
    const app = await openVehicleSettings();

    await pressControl(app, "switch", "Left unlocked");
    await openVehicleSettings(await restartRenderedApp(app));

    expect(screen.getByRole("switch", { checked: false })).toHaveAccessibleName(
      "Left unlocked",
    );
  });

  it("is replaced by Always on for unauthorised attempts", async () => {
    await openVehicleSettings();

    expect(screen.getByText("Always on")).toBeOnTheScreen();
    expect(
      screen.queryByRole("switch", { name: "Unauthorised attempt" }),
    ).not.toBeOnTheScreen();
  });
});
