import { describe, expect, it } from "vitest";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { dropLink, runCommand } from "@/test/keyActions";
import { restartApp, SETTLE_MS } from "@/test/launchApp";
import { dropFramesAfterReply } from "@/test/linkTraffic";
import { runUntilSettled } from "@/test/runUntilSettled";

const CLIMATE_SETTING = { targetTempC: 18.5, fanLevel: 5, acOn: false };

function getState({ services, vehicleId }: ConnectedApp) {
  return services.vehicleStates.getVehicleState(vehicleId);
}

function sendClimate(
  { clock, services }: ConnectedApp,
  setting = CLIMATE_SETTING,
) {
  return runUntilSettled(clock, services.commands.sendClimate(setting));
}

async function createAppWithRunningEngine() {
  const app = await createConnectedApp();
  await runCommand(app, "start");
  return app;
}

describe("the vehicle state", () => {
  it("takes every field of a state frame, which needs no seq", async () => {
    const app = await createConnectedApp();

    app.simulatedModule.sendPlaintext(
      '{"t":"state","locked":true,"engine":true,"lights":true,"bv":13.1,"cabin":-4.5,"fuel":7,"doors":true}',
    );
    await app.clock.advanceTime(SETTLE_MS);

    expect(getState(app)).toMatchObject({
      locked: true,
      engineOn: true,
      lightsOn: true,
      batteryV: 13.1,
      interiorTempC: -4.5,
      fuelOrChargePct: 7,
      doorsOpen: true,
    });
  });

  it("has no fuel level if the module reports none", async () => {
    const app = await createConnectedApp();

    app.simulatedModule.updateCar({ fuelOrChargePct: null });
    await app.clock.advanceTime(STATE_INTERVAL_MS);

    expect(getState(app)?.fuelOrChargePct).toBeNull();
  });

  it("is not changed by a lock that no state frame confirms", async () => {
    const app = await createConnectedApp();
    dropFramesAfterReply(app);

    const result = await runCommand(app, "lock");

    expect(result.status).toBe("ok");
    expect(getState(app)?.locked).toBe(false);
  });

  it("is not live after a link drop", async () => {
    const { link, services, simulatedModule } = await createConnectedApp();

    link.setInRange(simulatedModule.id, false);

    expect(services.vehicleStates.getLiveState()).toBeNull();
  });

  it("survives a restart out of range", async () => {
    const app = await createAppWithRunningEngine();
    await sendClimate(app);
    await dropLink(app, SETTLE_MS);

    const { services } = await restartApp(app);

    expect(getState({ ...app, services })).toEqual(getState(app));
  });
});

describe("the climate state", () => {
  it("is the acknowledged setting, through later state frames", async () => {
    const app = await createAppWithRunningEngine();

    await sendClimate(app);
    await app.clock.advanceTime(STATE_INTERVAL_MS);

    expect(getState(app)).toMatchObject({
      ...CLIMATE_SETTING,
      climateOn: true,
    });
    expect(app.simulatedModule.car.climate).toEqual(CLIMATE_SETTING);
  });

  it("is off after fan level 0", async () => {
    const app = await createAppWithRunningEngine();
    await sendClimate(app);

    await sendClimate(app, { ...CLIMATE_SETTING, fanLevel: 0 });

    expect(getState(app)?.climateOn).toBe(false);
  });

  it("is off once the engine stops", async () => {
    const app = await createAppWithRunningEngine();
    await sendClimate(app);

    await runCommand(app, "stop");

    expect(getState(app)?.climateOn).toBe(false);
  });

  it("ignores a rejected setting", async () => {
    const app = await createConnectedApp();

    await sendClimate(app);

    expect(getState(app)).not.toMatchObject(CLIMATE_SETTING);
  });

  it("ignores a setting whose only attempt timed out", async () => {
    const app = await createAppWithRunningEngine();
    app.simulatedModule.setSilent(true);

    await sendClimate(app);

    expect(app.simulatedModule.receivedCommands).toEqual(["start", "climate"]);
    expect(getState(app)?.climateOn).toBe(false);
  });
});
