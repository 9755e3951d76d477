import { describe, expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS } from "@/core/durations";
import { listAlerts, reportCarState } from "@/test/alertActions";
import {
  addVehicle,
  type ConnectedApp,
  createConnectedApp,
  switchVehicle,
} from "@/test/createConnectedApp";
import { holdSignal, RSSI } from "@/test/createProximityApp";
import { dropLink, restoreLink, runCommand } from "@/test/keyActions";
import { restartApp } from "@/test/launchApp";
import { dropFramesAfterReply } from "@/test/linkTraffic";

const KIND = "engineRunningUnattended";

async function createRunningApp(): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  await reportCarState(app, { engineOn: true });
  return app;
}

describe("engineRunningUnattended while connected", () => {
  it("raises nothing on a one-hour drive with the phone in the car", async () => {
    const app = await createRunningApp();

    await holdSignal(app, RSSI.strong, HOUR_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("fires once after 20 minutes away from the car", async () => {
    const app = await createRunningApp();

    await holdSignal(app, RSSI.medium, 25 * MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([{ kind: KIND, value: 20 }]);
  });

  it("counts from when the phone was last near", async () => {
    const app = await createRunningApp();
    await holdSignal(app, RSSI.strong, 5 * MINUTE_MS);

    await holdSignal(app, RSSI.medium, 19 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("counts from an engine start that follows the departure", async () => {
    const app = await createConnectedApp();
    await holdSignal(app, RSSI.medium, 5 * MINUTE_MS);

    await reportCarState(app, { engineOn: true });
    await app.clock.advanceTime(19 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("fires again after the owner has been back", async () => {
    const app = await createRunningApp();
    await holdSignal(app, RSSI.medium, 21 * MINUTE_MS);

    await holdSignal(app, RSSI.strong, MINUTE_MS);
    await holdSignal(app, RSSI.medium, 21 * MINUTE_MS);

    expect(await listAlerts(app)).toHaveLength(2);
  });

  it("raises nothing on switching back to a running car that is near", async () => {
    const app = await createRunningApp();
    await addVehicle(app, app.secondModule);
    await app.clock.advanceTime(21 * MINUTE_MS);

    void app.services.garage.switchVehicle(app.vehicleId);
    await app.clock.advanceTime(MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });
});

describe("engineRunningUnattended after link loss", () => {
  it("includes the time before the drop", async () => {
    const app = await createRunningApp();
    await holdSignal(app, RSSI.medium, 5 * MINUTE_MS);

    await dropLink(app, 16 * MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([{ kind: KIND, value: 20 }]);
  });

  it("raises nothing if the owner returns in time", async () => {
    const app = await createRunningApp();
    await dropLink(app, 19 * MINUTE_MS);

    await restoreLink(app);
    await app.clock.advanceTime(2 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("does not repeat on the reconnection", async () => {
    const app = await createRunningApp();
    await dropLink(app, 30 * MINUTE_MS);

    await restoreLink(app);

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("keeps its count when a restarted app reconnects from a distance", async () => {
    const app = await createRunningApp();
    await holdSignal(app, RSSI.outOfRange, 18 * MINUTE_MS);

    const restartedApp = await restartApp(app);
    await holdSignal(restartedApp, RSSI.weak, 3 * MINUTE_MS);

    expect(await listAlerts(restartedApp)).toMatchObject([{ kind: KIND }]);
  });

  it("follows a limit that is edited out of range", async () => {
    const app = await createRunningApp();
    await dropLink(app, 10 * MINUTE_MS);

    await app.services.alertRules.updateRule(app.vehicleId, KIND, {
      threshold: 40,
    });
    await app.clock.advanceTime(31 * MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([{ value: 40 }]);
  });
});

describe("engineRunningUnattended when the link drops before the next state frame", () => {
  it("fires after an acknowledged start", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { locked: true });
    dropFramesAfterReply(app);

    await runCommand(app, "start");
    await dropLink(app, 21 * MINUTE_MS);

    expect(await listAlerts(app)).toMatchObject([{ kind: KIND }]);
  });

  it("does not fire after an acknowledged stop", async () => {
    const app = await createRunningApp();
    await reportCarState(app, { locked: true });
    dropFramesAfterReply(app);

    await runCommand(app, "stop");
    await dropLink(app, 21 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("restarts a count that expired while another car was active", async () => {
    const app = await createRunningApp();
    await addVehicle(app, app.secondModule);
    app.simulatedModule.updateCar({ engineOn: false });
    await app.clock.advanceTime(21 * MINUTE_MS);
    dropFramesAfterReply(app);

    await switchVehicle(app, app.vehicleId);
    await dropLink(app, 19 * MINUTE_MS);

    expect(await listAlerts(app)).toEqual([]);
  });
});
