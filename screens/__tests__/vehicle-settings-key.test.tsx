import { screen } from "@testing-library/react-native";
import { MODULE_PROFILES } from "@/dev/module/moduleProfiles";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { runCommand } from "@/test/keyActions";
import { enterText } from "@/test/pairing-actions";
import { advanceApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";
import { openVehicleSettings } from "@/test/settings-actions";
import { throwStorageError } from "@/test/storageFaults";

/** Long enough to discover a module, or to complete the key exchange. */
const PAIRING_STEP_MS = 3000;

async function unpairVehicle(app: ConnectedApp) {
  await pressButton(app, "Unpair car");
  await pressButton(app, "Unpair");
}

async function countHistoryRows({ services, vehicleId }: ConnectedApp) {
  const alerts = await services.alertHistory.listAlerts();
  const commands = await services.commandLog.listEntries(vehicleId);
  const series = await services.readingHistory.listRecentSeries(vehicleId);
  return {
    alertCount: alerts.items.length,
    commandCount: commands.items.length,
    hasReadings: series.every(({ points }) => points.length > 0),
  };
}

async function openWithProximityEnabled(environment = createTestEnvironment()) {
  const app = await createConnectedApp(environment);
  await app.services.vehicles.updateVehicle(app.vehicleId, {
    proximityEnabled: true,
  });
  await openVehicleSettings(app);
}

function getProximityRow() {
  return screen.getByRole("button", { name: "Proximity" });
}

describe("Vehicle settings: the Proximity row", () => {
  it("reads Off by default", async () => {
    await openVehicleSettings();

    expect(getProximityRow()).toHaveTextContent(/Off/);
  });

  it("reads On while proximity is active", async () => {
    await openWithProximityEnabled();

    expect(getProximityRow()).toHaveTextContent(/On/);
  });

  it("explains why it reads Off without background location", async () => {
    const environment = createTestEnvironment();
    environment.phone.setPermission("backgroundLocation", "denied");

    await openWithProximityEnabled(environment);

    expect(getProximityRow()).toHaveTextContent(/Needs location.*Off/);
  });

  it("opens Proximity", async () => {
    const app = await openVehicleSettings();

    await pressButton(app, "Proximity");

    expect(
      screen.getByRole("heading", { name: "Proximity" }),
    ).toBeOnTheScreen();
  });
});

describe("Vehicle settings: Unpair", () => {
  it("keeps the key when the confirmation is cancelled", async () => {
    const app = await openVehicleSettings();

    await pressButton(app, "Unpair car");
    await pressButton(app, "Cancel");

    expect(app.keyStore.keys.size).toBe(1);
  });

  it("deletes the key after the confirmation", async () => {
    const app = await openVehicleSettings();

    await unpairVehicle(app);

    expect(app.keyStore.keys.size).toBe(0);
  });

  it("keeps the history", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.sendBadAuth();
    await runCommand(app, "lock");
    await openVehicleSettings(app);

    await unpairVehicle(app);

    expect(await countHistoryRows(app)).toEqual({
      alertCount: 1,
      commandCount: 1,
      hasReadings: true,
    });
  });

  it("reports a key that cannot be deleted", async () => {
    const app = await openVehicleSettings();
    app.keyStore.onOperation = throwStorageError;

    await unpairVehicle(app);

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
  });

  it("is not offered for a car without its key", async () => {
    const app = await openVehicleSettings();

    await unpairVehicle(app);

    expect(screen.getByText("Not paired")).toBeOnTheScreen();
    expect(screen.queryByText("Unpair car")).not.toBeOnTheScreen();
  });
});

describe("Vehicle settings: Pair again", () => {
  it("restores the same car, even with a replacement module", async () => {
    const replacement = MODULE_PROFILES[1];
    const app = await openVehicleSettings();
    await unpairVehicle(app);

    await pressButton(app, "Pair again");
    await advanceApp(app, PAIRING_STEP_MS);
    await pressButton(app, new RegExp(replacement.name));
    await enterText(app, "Pairing code", replacement.code);
    await pressButton(app, "Pair car");
    await advanceApp(app, PAIRING_STEP_MS);

    expect(app.services.vehicles.getVehicles()).toMatchObject([
      { id: app.vehicleId, name: "Blue hatch", moduleId: replacement.id },
    ]);
  });
});
