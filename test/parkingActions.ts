import { computeDestinationPoint } from "geolib";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import type { Coordinates } from "@/domain/ports/LocationProvider";
import { reportCarState } from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";

/** Where the simulated phone starts. */
export const CAR_POSITION = INITIAL_PHONE_STATE.position;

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

/** Drives to `distanceM` north of `CAR_POSITION` and stops the engine. */
export async function parkCar(app: TestApp, distanceM = 0): Promise<void> {
  await reportCarState(app, { engineOn: true });
  movePhone(app, distanceM);
  await reportCarState(app, { engineOn: false });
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
  await reportCarState(app, { engineOn: true });
  await reportCarState(app, { engineOn: false });
  return app;
}
