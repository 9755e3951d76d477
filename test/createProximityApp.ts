import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import type { CarState } from "@/dev/module/ModuleState";
import { CONNECT_GRACE_MS } from "@/domain/proximity/proximityStateMachine";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";

/** One value for each signal level under the default thresholds. */
export const RSSI = { strong: -55, medium: -75, weak: -90, outOfRange: -100 };

/** Long enough to connect, fill the smoothing window and complete a command. */
export const ARRIVAL_MS = 2 * SECOND_MS;

/** Gives the module time to acknowledge the change. */
export async function setProximityEnabled(
  { clock, services, vehicleId }: ConnectedApp,
  proximityEnabled: boolean,
): Promise<void> {
  await services.vehicles.updateVehicle(vehicleId, { proximityEnabled });
  await clock.advanceTime(SETTLE_MS);
}

/** A connected app beside `car`, with proximity mode on and the start-up grace period over. */
export async function createProximityApp(
  car: Partial<CarState> = {},
): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  app.simulatedModule.updateCar(car);
  await setProximityEnabled(app, true);
  await app.clock.advanceTime(CONNECT_GRACE_MS - SETTLE_MS);
  return app;
}

export async function holdSignal(
  { clock, link, simulatedModule }: TestApp,
  rssi: number,
  durationMs: number,
): Promise<void> {
  link.setRssi(simulatedModule.id, rssi);
  await clock.advanceTime(durationMs);
}

/** A minute out of range, then an arrival at the car. */
export async function simulateReturnToCar(app: TestApp): Promise<void> {
  await holdSignal(app, RSSI.outOfRange, MINUTE_MS);
  await holdSignal(app, RSSI.strong, ARRIVAL_MS);
}
