import { computeDestinationPoint } from "geolib";
import { SECOND_MS } from "@/core/durations";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import type { Coordinates } from "@/domain/ports/LocationProvider";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";

/** Where the simulated phone starts. */
export const CAR_POSITION = INITIAL_PHONE_STATE.position;

/** Long enough for a state frame or a reconnection, and for the fix that follows. */
const ACTION_DURATION_MS = 5 * SECOND_MS;

export function getPositionFromCar(
  distanceM: number,
  bearingDeg = 0,
): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(
    CAR_POSITION,
    distanceM,
    bearingDeg,
  );
  return { lat: latitude, lng: longitude };
}

export function movePhone(
  { phone }: TestApp,
  distanceM: number,
  bearingDeg = 0,
): void {
  phone.store.setState({ position: getPositionFromCar(distanceM, bearingDeg) });
}

/** Null stops the fixes. */
export function setAccuracy(
  { phone }: TestApp,
  accuracyM: number | null,
): void {
  phone.store.setState({ accuracyM });
}

export function setEngineOn(
  { clock, simulatedModule }: TestApp,
  engineOn: boolean,
): Promise<void> {
  simulatedModule.updateCar({ engineOn });
  return clock.advanceTime(ACTION_DURATION_MS);
}

/** Drives to `distanceM` north of `CAR_POSITION` and stops the engine. */
export async function parkCar(app: TestApp, distanceM = 0): Promise<void> {
  await setEngineOn(app, true);
  movePhone(app, distanceM);
  await setEngineOn(app, false);
}

export function dropLink(
  { clock, link, simulatedModule }: TestApp,
  durationMs = ACTION_DURATION_MS,
): Promise<void> {
  link.setInRange(simulatedModule.id, false);
  return clock.advanceTime(durationMs);
}

export function restoreLink({
  clock,
  link,
  simulatedModule,
}: TestApp): Promise<void> {
  link.setInRange(simulatedModule.id, true);
  return clock.advanceTime(ACTION_DURATION_MS);
}

export function getParkedLocation({
  services,
  vehicleId,
}: ConnectedApp): ParkedLocation | null {
  return services.parking.getLocation(vehicleId);
}

/** A connected app whose car has stopped its engine at `CAR_POSITION`. */
export async function createParkedApp(
  ...parameters: Parameters<typeof createConnectedApp>
): Promise<ConnectedApp> {
  const app = await createConnectedApp(...parameters);
  await setEngineOn(app, true);
  await setEngineOn(app, false);
  return app;
}
