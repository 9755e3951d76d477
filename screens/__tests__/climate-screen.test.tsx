import { act, fireEvent, screen } from "@testing-library/react-native";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import type { Settings } from "@/domain/settings/Settings";
import type { FuelType } from "@/domain/vehicles/Vehicle";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { advanceApp, renderApp } from "@/test/render-app";
import { holdButton, pressButton } from "@/test/screen-actions";

interface Scenario extends Partial<Settings> {
  engineOn?: boolean;
  fuelType?: FuelType;
}

async function openClimate({
  engineOn = false,
  fuelType = "petrol",
  ...settings
}: Scenario = {}) {
  const environment = createTestEnvironment();
  environment.simulatedModule.updateCar({ engineOn, interiorTempC: 27 });
  const app = await createConnectedApp(environment);
  await app.services.vehicles.updateVehicle(app.vehicleId, { fuelType });
  await app.services.settings.updateSettings(settings);
  await renderApp(app);
  await pressButton(app, "Climate");
  return app;
}

describe("Climate with the engine running", () => {
  it("shows the interior temperature", async () => {
    await openClimate({ engineOn: true });

    expect(screen.getByLabelText("Inside 27.0°")).toBeOnTheScreen();
  });

  it("sends the chosen setting", async () => {
    const app = await openClimate({ engineOn: true });
    await pressButton(app, "Warmer");
    fireEvent.press(screen.getByRole("radio", { name: "5" }));
    fireEvent.press(screen.getByRole("switch", { name: "A/C" }));

    await pressButton(app, "Send");

    expect(app.services.vehicleStates.getLiveState()).toMatchObject({
      climateOn: true,
      targetTempC: 22,
      fanLevel: 5,
      acOn: false,
    });
  });

  it("sends the nearest 0.5 °C of a target in °F", async () => {
    const app = await openClimate({
      engineOn: true,
      temperatureUnit: "fahrenheit",
    });
    await pressButton(app, "Cooler");

    await pressButton(app, "Send");

    expect(screen.getByText("70°")).toBeOnTheScreen();
    expect(app.services.vehicleStates.getLiveState()?.targetTempC).toBe(21);
  });

  it("shows on Home that climate is on", async () => {
    const app = await openClimate({ engineOn: true });

    await pressButton(app, "Send");
    await pressButton(app, "Back");

    expect(
      screen.getByRole("button", { name: "Climate, on at 21.5°" }),
    ).toBeOnTheScreen();
  });

  it("disables Send when the link drops", async () => {
    const app = await openClimate({ engineOn: true });

    act(() => app.link.setInRange(app.simulatedModule.id, false));
    await advanceApp(app);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});

describe("Climate with the engine off", () => {
  it("offers to start the engine instead of sending", async () => {
    const app = await openClimate();

    await pressButton(app, "Send");

    expect(screen.getByText("Start engine first")).toBeOnTheScreen();
    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it.each(["electric", "hybrid"] as const)(
    "asks for ready mode if the car is %s",
    async (fuelType) => {
      const app = await openClimate({ fuelType });

      await pressButton(app, "Send");

      expect(screen.getByText(/in ready mode/)).toBeOnTheScreen();
    },
  );

  it("sends the setting once the engine has started", async () => {
    const app = await openClimate();
    await pressButton(app, "Send");

    await holdButton(app, "Hold to start");

    expect(app.simulatedModule.receivedCommands).toEqual(["start", "climate"]);
  });

  it("withdraws the offer when the link drops", async () => {
    const app = await openClimate();
    await pressButton(app, "Send");

    act(() => app.link.setInRange(app.simulatedModule.id, false));
    await advanceApp(app);

    expect(screen.queryByText("Start engine first")).not.toBeOnTheScreen();
  });

  it("withdraws the offer when the engine is started in the car", async () => {
    const app = await openClimate();
    await pressButton(app, "Send");

    app.simulatedModule.updateCar({ engineOn: true });
    await advanceApp(app, STATE_INTERVAL_MS);

    expect(screen.queryByText("Start engine first")).not.toBeOnTheScreen();
  });

  it("does not send the setting if the start is refused", async () => {
    const app = await openClimate();
    app.simulatedModule.updateCar({ parked: false });
    await pressButton(app, "Send");

    await holdButton(app, "Hold to start");

    expect(app.simulatedModule.receivedCommands).toEqual(["start"]);
  });

  it("sends nothing if the confirmation fails", async () => {
    const app = await openClimate({ confirmEngineStart: true });
    app.phone.store.setState({ authenticationResult: "failed" });
    await pressButton(app, "Send");

    await holdButton(app, "Hold to start");

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });
});
