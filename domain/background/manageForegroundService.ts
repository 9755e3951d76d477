import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ParkingTracker } from "@/domain/parking/ParkingTracker";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { ForegroundService } from "@/domain/ports/ForegroundService";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import type { KeyService } from "@/domain/vehicles/KeyService";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

interface Dependencies {
  connection: ConnectionService;
  crashReporter: CrashReporter;
  foregroundService: ForegroundService;
  keys: KeyService;
  lifecycle: AppLifecycle;
  parkingTracker: ParkingTracker;
  permissions: PermissionService;
  vehicles: VehicleService;
}

/** Runs Android's service while a car is connected, its position is awaited or proximity mode is on. */
export function manageForegroundService({
  connection,
  crashReporter,
  foregroundService,
  keys,
  lifecycle,
  parkingTracker,
  permissions,
  vehicles,
}: Dependencies): void {
  /** Null while unknown: the service can outlive a process, and the OS can stop it unannounced. */
  let isRunning: boolean | null = null;
  /** Follows the events, so that a link drop is seen only after `parkingTracker` has requested its fix. */
  let isConnected = false;

  function isServiceRequired(): boolean {
    const { location } = permissions.store.getState();
    const vehicle = vehicles.getActiveVehicle();
    if (vehicle === null || location?.foreground !== "granted") return false;
    if (isConnected || parkingTracker.store.getState().fixRequest !== null)
      return true;
    return (
      isProximityActive(vehicle, location) &&
      !keys.store.getState().missingKeyRefs.includes(vehicle.keyRef)
    );
  }

  function updateService(): void {
    if (permissions.store.getState().location === null) return;
    const isRequired = isServiceRequired();
    // Android refuses a start from the background; the next activation makes it.
    if (isRequired === isRunning || (isRequired && !lifecycle.isForeground()))
      return;
    isRunning = isRequired;
    const change = isRequired
      ? foregroundService.startService()
      : foregroundService.stopService();
    change.catch((error) => {
      isRunning = null;
      crashReporter.reportError(error);
    });
  }

  function setConnected(value: boolean): void {
    isConnected = value;
    updateService();
  }

  connection.events.on("connected", () => setConnected(true));
  connection.events.on("disconnected", () => setConnected(false));
  for (const { store } of [keys, parkingTracker, permissions, vehicles])
    store.subscribe(updateService);
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) isRunning = null;
    updateService();
  });
  updateService();
}
