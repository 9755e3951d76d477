import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { listAlerts, reportCarState } from "@/test/alertActions";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { interruptLink } from "@/test/keyActions";
import { launchApp, restartApp } from "@/test/launchApp";

describe("lowBattery", () => {
  it("raises one alert for any number of low frames", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { batteryV: 11.6 }, 30);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "lowBattery", value: 11.6, threshold: 11.8, read: false },
    ]);
  });

  it.each([
    ["petrol", 11.8, 0],
    ["petrol", 11.7, 1],
    ["electric", 11.5, 0],
    ["electric", 11.4, 1],
    ["hybrid", 11.5, 0],
    ["hybrid", 11.4, 1],
  ] as const)(
    "applies the %s default to %d V",
    async (fuelType, batteryV, expectedCount) => {
      const app = await launchApp();
      await addVehicle(app, app.simulatedModule, { fuelType });

      await reportCarState(app, { batteryV });

      expect(await listAlerts(app)).toHaveLength(expectedCount);
    },
  );

  it("ignores a one-frame dip while cranking", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { batteryV: 9.6 }, 1);
    await reportCarState(app, { engineOn: true });

    expect(await listAlerts(app)).toEqual([]);
  });

  it("does not count frames of separate connections as consecutive", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { batteryV: 9.6 }, 1);

    await interruptLink(app);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("does not repeat while the voltage oscillates around the limit", async () => {
    const app = await createConnectedApp();

    for (const batteryV of [11.7, 11.9, 11.7, 11.9, 11.7])
      await reportCarState(app, { batteryV });

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("fires again after a return to 0.2 V above the limit", async () => {
    const app = await createConnectedApp();

    for (const batteryV of [11.7, 12, 11.7])
      await reportCarState(app, { batteryV });

    expect(await listAlerts(app)).toHaveLength(2);
  });

  it("does not repeat after a restart with the battery still low", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { batteryV: 11.6 });

    const restartedApp = await restartApp(app);
    await app.clock.advanceTime(MINUTE_MS);

    expect(await listAlerts(restartedApp)).toHaveLength(1);
  });

  it("fires after a restart that follows a recovery", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { batteryV: 11.6 });
    await reportCarState(app, { batteryV: 12.4 });

    const restartedApp = await restartApp(app);
    await reportCarState(restartedApp, { batteryV: 11.6 });

    expect(await listAlerts(restartedApp)).toHaveLength(2);
  });

  it("uses an edited limit", async () => {
    const app = await createConnectedApp();

    await app.services.alertRules.updateRule(app.vehicleId, "lowBattery", {
      threshold: 12.2,
    });
    await reportCarState(app, { batteryV: 12.1 });

    expect(await listAlerts(app)).toMatchObject([{ threshold: 12.2 }]);
  });

  it("raises nothing while the rule is off", async () => {
    const app = await createConnectedApp();
    await app.services.alertRules.updateRule(app.vehicleId, "lowBattery", {
      enabled: false,
    });

    await reportCarState(app, { batteryV: 11 });

    expect(await listAlerts(app)).toEqual([]);
  });

  it("fires separately for each car", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { batteryV: 11.6 });

    app.secondModule.updateCar({ batteryV: 11.6 });
    const secondVehicleId = await addVehicle(app, app.secondModule);
    await app.clock.advanceTime(5 * SECOND_MS);

    expect(await listAlerts(app)).toMatchObject([
      { vehicleId: secondVehicleId },
      { vehicleId: app.vehicleId },
    ]);
  });
});
