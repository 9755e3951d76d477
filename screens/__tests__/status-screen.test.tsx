import { act, screen } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import { reportCarState } from "@/test/alertActions";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { dropLink, restoreLink } from "@/test/keyActions";
import { launchApp, restartApp, type TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";
import { failSqlStatements } from "@/test/storageFaults";

async function renderStatus<App extends TestApp>(app: App): Promise<App> {
  await renderApp(app);
  await pressControl(app, "tab", "Status");
  return app;
}

function recordChartQueries({ sqlDriver }: TestApp): string[] {
  const queries: string[] = [];
  sqlDriver.onStatement = (sql) => {
    if (sql.includes("FROM readings")) queries.push(sql);
  };
  return queries;
}

describe("Status", () => {
  it("shows the five live values", async () => {
    await renderStatus(await createConnectedApp());

    for (const value of ["Off", "Unlocked", "12.4", "22.5", "63"])
      expect(screen.getByText(value)).toBeOnTheScreen();
    expect(screen.getAllByText("just now")).toHaveLength(5);
  });

  it("tags each card stale when the link drops", async () => {
    const app = await renderStatus(await createConnectedApp());

    await act(() => dropLink(app));

    expect(screen.getAllByText("stale")).toHaveLength(5);
  });

  it("removes the stale tags when the car reconnects", async () => {
    const app = await renderStatus(await createConnectedApp());
    await act(() => dropLink(app));

    await act(() => restoreLink(app));

    expect(screen.queryAllByText("stale")).toHaveLength(0);
  });

  it("shows the last known values after a restart out of range", async () => {
    const app = await createConnectedApp();
    await dropLink(app, 2 * HOUR_MS);

    await renderStatus(await restartApp(app));

    expect(screen.getByText("12.4")).toBeOnTheScreen();
    expect(screen.getAllByText("2 h ago")).toHaveLength(5);
    expect(screen.getAllByText("stale")).toHaveLength(5);
  });

  it("says that a car has not reported yet", async () => {
    const app = await launchApp();
    await dropLink(app);
    await addVehicle(app, app.simulatedModule);

    await renderStatus(app);

    expect(screen.getByText("No readings yet")).toBeOnTheScreen();
  });

  it("explains a missing fuel value", async () => {
    const environment = createTestEnvironment();
    environment.simulatedModule.updateCar({ fuelOrChargePct: null });

    await renderStatus(await createConnectedApp(environment));

    expect(
      screen.getByText("Your car isn’t reporting this."),
    ).toBeOnTheScreen();
  });

  it("follows the temperature unit", async () => {
    const { services } = await renderStatus(await createConnectedApp());

    await act(() =>
      services.settings.updateSettings({ temperatureUnit: "fahrenheit" }),
    );

    expect(screen.getByText("73")).toBeOnTheScreen();
    expect(screen.getByText("°F")).toBeOnTheScreen();
  });

  it("uses an electric car's wording", async () => {
    const app = await launchApp();
    app.simulatedModule.updateCar({ engineOn: true });
    await addVehicle(app, app.simulatedModule, { fuelType: "electric" });

    await renderStatus(app);

    expect(screen.getByText("Ready")).toBeOnTheScreen();
    expect(screen.getByText("Charge")).toBeOnTheScreen();
  });

  it("tags a value beyond its alert limit", async () => {
    const app = await renderStatus(await createConnectedApp());

    await act(() => reportCarState(app, { batteryV: 11.6 }));

    expect(screen.getByText("low")).toBeOnTheScreen();
  });
});

describe("Status charts", () => {
  it("include a new reading", async () => {
    const app = await renderStatus(await createConnectedApp());

    app.simulatedModule.updateCar({ fuelOrChargePct: 60 });
    await advanceApp(app, MINUTE_MS);

    expect(
      screen.getByLabelText("Fuel, last 24 hours: from 60 % to 63 %"),
    ).toBeOnTheScreen();
  });

  it("are not reloaded by a frame that changes nothing", async () => {
    const app = await renderStatus(await createConnectedApp());
    const queries = recordChartQueries(app);

    await advanceApp(app, 30 * SECOND_MS);

    expect(queries).toEqual([]);
  });

  it("are not loaded while another tab is open", async () => {
    const app = await renderStatus(await createConnectedApp());
    const queries = recordChartQueries(app);

    await pressControl(app, "tab", "Home");
    await advanceApp(app, 2 * MINUTE_MS);

    expect(queries).toEqual([]);
  });

  it("omit the limit of a rule that is off", async () => {
    const { services, vehicleId } = await renderStatus(
      await createConnectedApp(),
    );

    await act(() =>
      services.alertRules.updateRule(vehicleId, "lowBattery", {
        enabled: false,
      }),
    );

    expect(
      screen.getByLabelText("12 V battery, last 24 hours: 12.4 V"),
    ).toBeOnTheScreen();
  });

  it("load on Retry after a failure", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "FROM readings");
    await renderStatus(app);
    app.sqlDriver.onStatement = null;

    await pressButton(app, "Retry");

    expect(screen.getAllByLabelText(/last 24 hours/)).toHaveLength(5);
  });
});
