import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { SECOND_MS } from "@/core/durations";
import { VEHICLE_DEFAULTS } from "@/domain/vehicles/Vehicle";
import type { ConnectedApp } from "@/test/createConnectedApp";
import {
  createProximityApp,
  holdSignal,
  RSSI,
} from "@/test/createProximityApp";
import { pressButton } from "@/test/screen-actions";
import { getSavedVehicle, openProximityScreen } from "@/test/settings-actions";
import { failSqlStatements } from "@/test/storageFaults";

/** Longer than either step, and than the auto-lock delay. */
const STEP_MS = 15 * SECOND_MS;

async function openCalibrationScreen() {
  const app = await openProximityScreen(await createProximityApp());
  await pressButton(app, /Calibrate/);
  return app;
}

async function runSteps(app: ConnectedApp, rssiByStep: number[]) {
  for (const rssi of rssiByStep) {
    await pressButton(app, "Start measuring");
    await act(() => holdSignal(app, rssi, STEP_MS));
  }
}

describe("CalibrationScreen", () => {
  it("returns to Proximity with the saved thresholds", async () => {
    const app = await openCalibrationScreen();
    await runSteps(app, [-50, -80]);

    await pressButton(app, "Save");

    expect(screen.getByLabelText("Unlock above")).toHaveTextContent("−58");
    expect(getSavedVehicle(app)).toMatchObject({
      unlockRssi: -58,
      lockRssi: -83,
    });
  });

  it("keeps the result after a failed save", async () => {
    const app = await openCalibrationScreen();
    await runSteps(app, [-50, -80]);
    failSqlStatements(app, "unlockRssi");

    await pressButton(app, "Save");

    expect(screen.getByText("Calibrated")).toBeOnTheScreen();
  });

  it.each([
    ["Couldn’t tell near from far", -75],
    ["Connection lost", RSSI.outOfRange],
  ])("suggests another pocket with “%s”", async (title, farRssi) => {
    const app = await openCalibrationScreen();

    await runSteps(app, [-70, farRssi]);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(/another pocket/)).toBeOnTheScreen();
  });

  it("announces the next step", async () => {
    const app = await openCalibrationScreen();

    await runSteps(app, [-50]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("Walk 10 metres away"),
    );
  });

  it("retries from the first step", async () => {
    const app = await openCalibrationScreen();
    await runSteps(app, [-70, -75]);

    await pressButton(app, "Retry");

    expect(screen.getByText("Stand at the door")).toBeOnTheScreen();
  });

  it("cannot start out of range", async () => {
    const app = await openCalibrationScreen();

    await act(() => holdSignal(app, RSSI.outOfRange, SECOND_MS));

    expect(
      screen.getByRole("button", { name: "Start measuring" }),
    ).toBeDisabled();
  });

  it("saves nothing when the owner confirms leaving midway", async () => {
    const app = await openCalibrationScreen();
    await runSteps(app, [-50]);

    await pressButton(app, "Back");
    await pressButton(app, "Leave");

    expect(getSavedVehicle(app).unlockRssi).toBe(VEHICLE_DEFAULTS.unlockRssi);
  });

  it("resumes auto-lock when the owner leaves", async () => {
    const app = await openCalibrationScreen();

    await pressButton(app, "Back");
    await act(() => holdSignal(app, RSSI.weak, STEP_MS));

    expect(app.simulatedModule.car.locked).toBe(true);
  });

  it("resumes auto-lock when the app goes to the background", async () => {
    const app = await openCalibrationScreen();

    await act(async () => app.phone.store.setState({ isForeground: false }));
    await act(() => holdSignal(app, RSSI.weak, STEP_MS));

    expect(app.simulatedModule.car.locked).toBe(true);
  });
});
