import { SECOND_MS } from "@/core/durations";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ParkingTracker } from "@/domain/parking/ParkingTracker";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { ForegroundService } from "@/domain/ports/ForegroundService";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import { Timer } from "@/domain/time/Timer";
import type { KeyService } from "@/domain/vehicles/KeyService";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

/** The service cannot be restarted from the background, so it outlasts a brief link drop. */
const RECONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

interface Dependencies {
  clock: Clock;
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
  clock,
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
  /** True from a connection until `RECONNECTION_TIMEOUT_MS` after its end. */
  let isLinkInUse = false;
  const reconnectionTimer = new Timer(clock);

  function isServiceRequired(): boolean {
    const { location } = permissions.store.getState();
    const vehicle = vehicles.getActiveVehicle();
    if (vehicle === null || location?.foreground !== "granted") return false;
    if (keys.isKeyMissing(vehicle.keyRef)) return false;
    return (
      isLinkInUse ||
      parkingTracker.store.getState().fixRequest !== null ||
      isProximityActive(vehicle, location)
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

  function setLinkInUse(value: boolean): void {
    isLinkInUse = value;
    updateService();
  }

  connection.events.on("connected", () => {
    reconnectionTimer.cancelTask();
    setLinkInUse(true);
  });
  connection.events.on("disconnected", () =>
    reconnectionTimer.scheduleTask(RECONNECTION_TIMEOUT_MS, () =>
      setLinkInUse(false),
    ),
  );
  for (const { store } of [keys, parkingTracker, permissions, vehicles])
    store.subscribe(updateService);
  lifecycle.onForegroundChange((isForeground) => {
    // `updateService` follows once `permissions` has re-read what the owner may have revoked.
    if (isForeground) isRunning = null;
  });
  updateService();
}
