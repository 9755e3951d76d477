import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "@/core/durations";
import { LIGHTS_FLASH_MS } from "@/dev/module/SimulatedCar";
import {
  createRadioFixture,
  reloadRadioFixture,
} from "@/test/ble/createRadioFixture";
import { createSyncedFixture } from "@/test/ble/ProtocolClient";

function createCoolingFixture() {
  const fixture = createRadioFixture();
  fixture.simulatedModule.updateCar({
    engineOn: true,
    interiorTempC: 30,
    climate: { targetTempC: 18, fanLevel: 5, acOn: true },
  });
  return fixture;
}

describe("SimulatedCar", () => {
  it("raises the voltage when the engine starts", () => {
    const { simulatedModule } = createRadioFixture();

    simulatedModule.updateCar({ engineOn: true });

    expect(simulatedModule.car.batteryV).toBe(14.2);
  });

  it.each([
    [10 * SECOND_MS, 27.5],
    [HOUR_MS, 18],
  ])("cools the cabin in %i ms to %d °C", async (durationMs, expectedTempC) => {
    const { simulatedModule, clock } = createCoolingFixture();

    await clock.advanceTime(durationMs);

    expect(simulatedModule.car.interiorTempC).toBe(expectedTempC);
  });

  it("runs no timer once the cabin is at its target", async () => {
    const { clock } = createCoolingFixture();

    await clock.advanceTime(HOUR_MS);

    expect(clock.pendingTaskCount).toBe(0);
  });

  it("ends the climate when the engine stops", async () => {
    const { simulatedModule, clock } = createCoolingFixture();

    simulatedModule.updateCar({ engineOn: false });
    await clock.advanceTime(HOUR_MS);

    expect(simulatedModule.car).toMatchObject({
      climate: null,
      interiorTempC: 30,
    });
  });

  it.each([
    { batteryV: 11.6 },
    { interiorTempC: 47 },
    { fuelOrChargePct: null },
  ])("keeps the manually set %j", async (changes) => {
    const { simulatedModule, clock } = createCoolingFixture();

    simulatedModule.updateCar(changes);
    await clock.advanceTime(HOUR_MS);

    expect(simulatedModule.car).toMatchObject(changes);
  });

  it("ends a flash of the lights that a reload interrupted", async () => {
    const fixture = await createSyncedFixture();
    await fixture.client.sendCommand("lightsFlash");
    const { simulatedModule, clock } = reloadRadioFixture(fixture);

    await clock.advanceTime(LIGHTS_FLASH_MS);

    expect(simulatedModule.car.lightsOn).toBe(false);
  });
});
