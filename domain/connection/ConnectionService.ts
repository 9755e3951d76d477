import { Mutex } from "async-mutex";
import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { SECOND_MS } from "@/core/durations";
import type { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import type {
  ConnectionEvents,
  ConnectionState,
} from "@/domain/connection/ConnectionState";
import type { ModuleSession } from "@/domain/connection/ModuleSession";
import {
  VehicleConnector,
  type VehicleConnectorDependencies,
} from "@/domain/connection/VehicleConnector";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import { waitUntilSettled } from "@/domain/time/waitUntilSettled";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

/** How long a module that does not acknowledge `setAutoLock` can delay its release. */
export const RELEASE_TIMEOUT_MS = 2 * SECOND_MS;

interface Dependencies
  extends Omit<
    VehicleConnectorDependencies,
    "events" | "onStateChange" | "shouldAutoLock"
  > {
  bluetooth: BluetoothMonitor;
  permissions: PermissionService;
}

/** Keeps the active vehicle, and no other, connected while Bluetooth is on. */
export class ConnectionService {
  readonly store = createStore<ConnectionState>(() => ({
    status: "outOfRange",
    problem: null,
  }));
  readonly events = createNanoEvents<ConnectionEvents>();
  private readonly mutex = new Mutex();
  private connector: VehicleConnector | null = null;
  private isSuspended = false;

  constructor(private readonly dependencies: Dependencies) {}

  startService(): void {
    const { bluetooth, keys, lifecycle, permissions, vehicles } =
      this.dependencies;
    const updateConnector = () => this.updateConnector();
    if (vehicles.getActiveVehicle() !== null) bluetooth.startMonitoring();
    for (const { store } of [bluetooth, keys, permissions, vehicles])
      store.subscribe(updateConnector);
    lifecycle.onForegroundChange((isForeground) => {
      // A pending connection is slow on Android, and the owner has just opened the app to use it.
      if (isForeground) this.retryConnection();
      else this.connector?.prepareForBackground();
    });
    updateConnector();
  }

  /** The synced session of the active vehicle, or null. */
  getSession(): ModuleSession | null {
    const session = this.connector?.getSession();
    return session?.hasSynced ? session : null;
  }

  retryConnection(): void {
    if (this.store.getState().status === "outOfRange")
      this.connector?.startConnecting();
  }

  /** Turns the module's auto-lock off, disconnects, runs `task`, then connects to the active vehicle. */
  runDisconnected<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.isSuspended = true;
      const session = this.getSession();
      const releasedKeyRef = session && this.connector?.vehicle.keyRef;
      try {
        if (session !== null) {
          await waitUntilSettled(
            this.dependencies.clock,
            session.updateAutoLock(),
            RELEASE_TIMEOUT_MS,
          );
        }
        this.stopConnector("released");
        return await task();
      } finally {
        this.isSuspended = false;
        this.updateConnector();
        const vehicle = this.getPairedVehicle();
        if (vehicle !== null && vehicle.keyRef === releasedKeyRef)
          this.events.emit("reconnectionAwaited", vehicle.id);
      }
    });
  }

  private updateConnector(): void {
    if (this.isSuspended) return;
    const vehicle = this.getPairedVehicle();
    const { bluetoothState } = this.dependencies.bluetooth.store.getState();
    if (this.connector?.vehicle.keyRef !== vehicle?.keyRef)
      this.stopConnector("released");
    if (vehicle === null || bluetoothState !== "on") {
      this.stopConnector("linkLost");
      const isAwaitingRadio = vehicle !== null && bluetoothState === null;
      this.publishState({
        status: isAwaitingRadio ? "connecting" : "outOfRange",
        problem: null,
      });
    } else if (this.connector === null) {
      this.startConnector(vehicle);
    } else {
      void this.getSession()?.updateAutoLock();
    }
  }

  /** The active vehicle, unless its key is known to be missing. */
  private getPairedVehicle(): Vehicle | null {
    const { keys, vehicles } = this.dependencies;
    const vehicle = vehicles.getActiveVehicle();
    return vehicle && !keys.isKeyMissing(vehicle.keyRef) ? vehicle : null;
  }

  private startConnector(vehicle: Vehicle): void {
    this.connector = new VehicleConnector(vehicle, {
      ...this.dependencies,
      events: this.events,
      onStateChange: (state) => this.publishState(state),
      shouldAutoLock: () => this.shouldAutoLock(),
    });
    this.connector.startConnecting();
  }

  private stopConnector(reason: "released" | "linkLost"): void {
    const { connector } = this;
    this.connector = null;
    connector?.stopConnecting(reason);
  }

  private shouldAutoLock(): boolean {
    const { permissions, vehicles } = this.dependencies;
    return (
      !this.isSuspended &&
      isProximityActive(
        vehicles.getActiveVehicle(),
        permissions.store.getState().location,
      )
    );
  }

  private publishState(state: ConnectionState): void {
    if (!shallow(state, this.store.getState())) this.store.setState(state);
  }
}
