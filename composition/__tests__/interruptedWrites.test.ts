import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import {
  type ConnectedApp,
  createTwoCarApp,
  VEHICLE_DETAILS,
} from "@/test/createConnectedApp";
import { getLinkStatus } from "@/test/keyActions";
import { restartApp, type TestApp } from "@/test/launchApp";

function describeGarage(app: TestApp): string {
  const { keyStore, services } = app;
  const cars = services.vehicles
    .getVehicles()
    .map(({ isActive, keyRef, name }) => {
      if (!keyStore.keys.has(keyRef)) return `${name} unpaired`;
      return `${name} ${isActive ? getLinkStatus(app) : "paired"}`;
    });
  return `${cars.join(", ")}; keys: ${keyStore.keys.size}`;
}

/** Kills the app after 0, 1, 2, … storage operations of `action`. Returns the distinct garages after a restart. */
async function listGaragesAfterKill(
  action: (app: ConnectedApp) => unknown,
): Promise<string[]> {
  const garages = new Set<string>();
  for (let allowedCount = 0; ; allowedCount += 1) {
    const app = await createTwoCarApp();
    let operationCount = 0;
    const stallExcessOperation = () =>
      ++operationCount > allowedCount ? new Promise(() => {}) : null;
    app.keyStore.onOperation = stallExcessOperation;
    app.sqlDriver.onStatement = stallExcessOperation;
    action(app);
    await app.clock.advanceTime(SECOND_MS);
    app.keyStore.onOperation = null;
    app.sqlDriver.onStatement = null;
    garages.add(describeGarage(await restartApp(app)));
    if (operationCount <= allowedCount) return [...garages];
  }
}

function startPairing(
  { services }: TestApp,
  { id, code }: SimulatedModule,
  name: string,
) {
  return services.pairing.pairModule({
    moduleId: id,
    code,
    details: { ...VEHICLE_DETAILS, name },
  });
}

describe("a kill between any two writes", () => {
  it("of pairing leaves the new car absent or working", async () => {
    const action = (app: TestApp) =>
      startPairing(app, app.thirdModule, "Coupé");

    const garages = await listGaragesAfterKill(action);

    expect(garages).toEqual([
      "Blue hatch connected, Van paired; keys: 2",
      "Blue hatch paired, Van paired, Coupé connected; keys: 3",
    ]);
  });

  it("of pairing again leaves the car unpaired or working", async () => {
    const action = (app: TestApp) =>
      startPairing(app, app.simulatedModule, "Renamed");

    const garages = await listGaragesAfterKill(action);

    expect(garages).toEqual([
      "Blue hatch unpaired, Van paired; keys: 1",
      "Renamed connected, Van paired; keys: 2",
    ]);
  });

  it("of unpairing leaves the car working or unpaired", async () => {
    const action = (app: ConnectedApp) =>
      app.services.garage.unpairVehicle(app.vehicleId);

    const garages = await listGaragesAfterKill(action);

    expect(garages).toEqual([
      "Blue hatch connected, Van paired; keys: 2",
      "Blue hatch unpaired, Van paired; keys: 1",
    ]);
  });

  it("of deleting leaves the car working, unpaired or absent", async () => {
    const action = (app: ConnectedApp) =>
      app.services.garage.deleteVehicle(app.vehicleId);

    const garages = await listGaragesAfterKill(action);

    expect(garages).toEqual([
      "Blue hatch connected, Van paired; keys: 2",
      "Blue hatch unpaired, Van paired; keys: 1",
      "Van connected; keys: 1",
    ]);
  });
});
