import { computeDestinationPoint } from "geolib";
import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import {
  ARRIVAL_MS,
  createProximityApp,
  holdSignal,
  RSSI,
} from "@/test/createProximityApp";
import type { TestApp } from "@/test/launchApp";

const ZONE_CENTRE = INITIAL_PHONE_STATE.position;

function setDistanceFromCentre({ phone }: TestApp, distanceM: number): void {
  const point = computeDestinationPoint(ZONE_CENTRE, distanceM, 0);
  phone.store.setState({
    position: { lat: point.latitude, lng: point.longitude },
  });
}

/** The owner has left a locked car at `distanceM` from the zone's centre. */
async function createParkedApp(distanceM: number) {
  const app = await createProximityApp({ locked: true });
  await app.services.vehicles.updateVehicle(app.vehicleId, {
    exclusionZone: ZONE_CENTRE,
  });
  setDistanceFromCentre(app, distanceM);
  await holdSignal(app, RSSI.outOfRange, MINUTE_MS);
  return app;
}

describe("the exclusion zone", () => {
  it.each([
    { parkedM: 95, phoneM: 105, expected: [] },
    { parkedM: 105, phoneM: 95, expected: [] },
    { parkedM: 105, phoneM: 105, expected: ["unlock"] },
  ])(
    "sends $expected with the car at $parkedM m and the phone at $phoneM m",
    async ({ parkedM, phoneM, expected }) => {
      const app = await createParkedApp(parkedM);
      setDistanceFromCentre(app, phoneM);

      await holdSignal(app, RSSI.strong, ARRIVAL_MS);

      expect(app.simulatedModule.receivedCommands).toEqual(expected);
    },
  );

  it.each([
    { parkedM: 0, expected: [] },
    { parkedM: 5000, expected: ["unlock"] },
  ])(
    "sends $expected with the car at $parkedM m and no phone position",
    async ({ parkedM, expected }) => {
      const app = await createParkedApp(parkedM);
      app.phone.store.setState({ accuracyM: null });

      await holdSignal(app, RSSI.strong, ARRIVAL_MS);

      expect(app.simulatedModule.receivedCommands).toEqual(expected);
    },
  );

  it("ignores a parked position from which the car may have moved", async () => {
    const app = await createParkedApp(0);
    app.services.parking.recordEngineRunning(app.vehicleId);
    setDistanceFromCentre(app, 5000);

    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock"]);
  });

  it("does not unlock when the owner drives out of it", async () => {
    const app = await createParkedApp(0);
    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    app.simulatedModule.updateCar({ engineOn: true });
    setDistanceFromCentre(app, 5000);
    await holdSignal(app, RSSI.medium, MINUTE_MS);
    await holdSignal(app, RSSI.strong, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("does not prevent auto-lock", async () => {
    const app = await createParkedApp(0);
    app.simulatedModule.updateCar({ locked: false });
    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    await holdSignal(app, RSSI.weak, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["lock"]);
  });
});
