import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";
import { launchApp, SETTLE_MS, type TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

export const VEHICLE_DETAILS: VehicleDetails = {
  name: "Blue hatch",
  fuelType: "petrol",
  plate: null,
};

export interface ConnectedApp extends TestApp {
  vehicleId: string;
}

/** Saves and connects a car as pairing does, without the key exchange. Resolves with its id. */
export async function addVehicle(
  { clock, crypto, services }: TestApp,
  simulatedModule: SimulatedModule,
  details: Partial<VehicleDetails> = {},
): Promise<string> {
  const key = crypto.generateRandomBytes(32);
  simulatedModule.installKey(key);
  services.bluetooth.startMonitoring();
  const saveVehicle = () =>
    services.vehicles.savePairing(
      { moduleId: simulatedModule.id },
      { ...VEHICLE_DETAILS, ...details },
      key,
    );
  const vehicle = await runUntilSettled(
    clock,
    services.connection.runDisconnected(saveVehicle),
  );
  await clock.advanceTime(SETTLE_MS);
  return vehicle.id;
}

/** An app past onboarding, connected to "Blue hatch": unlocked, with the engine off. */
export async function createConnectedApp(
  ...parameters: Parameters<typeof launchApp>
): Promise<ConnectedApp> {
  const app = await launchApp(...parameters);
  await app.services.settings.updateSettings({ hasCompletedOnboarding: true });
  return { ...app, vehicleId: await addVehicle(app, app.simulatedModule) };
}

/** A connected app that also has "Van" paired, on the second module. */
export async function createTwoCarApp() {
  const app = await createConnectedApp();
  const otherVehicleId = await addVehicle(app, app.secondModule, {
    name: "Van",
  });
  await switchVehicle(app, app.vehicleId);
  return { ...app, otherVehicleId };
}

/** Gives the app time to connect to the car. */
export async function switchVehicle(
  { clock, services }: TestApp,
  vehicleId: string,
): Promise<void> {
  await runUntilSettled(clock, services.garage.switchVehicle(vehicleId));
  await clock.advanceTime(SETTLE_MS);
}
