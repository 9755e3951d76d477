import { describe, expect, it } from "vitest";
import { reportCarState } from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { restartApp, type TestApp } from "@/test/launchApp";
import { failSqlStatements } from "@/test/storageFaults";

function getBatteryLimit({ services }: TestApp, vehicleId: string): number {
  return services.alertRules.getThreshold(vehicleId, "lowBattery");
}

function setBatteryLimit(
  { services, vehicleId }: ConnectedApp,
  threshold: number,
): Promise<void> {
  return services.alertRules.updateRule(vehicleId, "lowBattery", { threshold });
}

describe("AlertRuleService", () => {
  it("moves a default battery limit with the fuel type", async () => {
    const app = await createConnectedApp();

    await app.services.vehicles.updateVehicle(app.vehicleId, {
      fuelType: "electric",
    });

    expect(getBatteryLimit(app, app.vehicleId)).toBe(11.5);
  });

  it("keeps an edited battery limit when the fuel type changes", async () => {
    const app = await createConnectedApp();
    await setBatteryLimit(app, 12);

    await app.services.vehicles.updateVehicle(app.vehicleId, {
      fuelType: "hybrid",
    });

    expect(getBatteryLimit(app, app.vehicleId)).toBe(12);
  });

  it("keeps an edited limit across a restart", async () => {
    const app = await createConnectedApp();
    await setBatteryLimit(app, 12);

    const restartedApp = await restartApp(app);

    expect(getBatteryLimit(restartedApp, app.vehicleId)).toBe(12);
  });

  it("keeps an edited limit when an alert fires after a failed load", async () => {
    const app = await createConnectedApp();
    await setBatteryLimit(app, 12);
    failSqlStatements(app, "FROM alertRules");
    const appWithoutRules = await restartApp(app);
    app.sqlDriver.onStatement = null;

    await reportCarState(appWithoutRules, { batteryV: 11 });
    const restartedApp = await restartApp(appWithoutRules);

    expect(getBatteryLimit(restartedApp, app.vehicleId)).toBe(12);
  });

  it("keeps the old limit if the new one cannot be saved", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "alertRules");

    await expect(setBatteryLimit(app, 12)).rejects.toThrow();

    expect(getBatteryLimit(app, app.vehicleId)).toBe(11.8);
  });
});
