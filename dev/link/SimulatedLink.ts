import { createNanoEvents } from "nanoevents";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { Interceptor } from "@/dev/link/Interceptor";
import { RadioEnvironment } from "@/dev/link/RadioEnvironment";
import { SimulatedConnection } from "@/dev/link/SimulatedConnection";
import { repeatTask } from "@/dev/module/repeatTask";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { CancelTask, Clock } from "@/domain/ports/Clock";
import {
  type Advertisement,
  type BluetoothState,
  type ConnectMode,
  LinkError,
  type ModuleConnection,
  type ModuleLink,
} from "@/domain/ports/ModuleLink";

const DEFAULT_LATENCY_MS = 10;
const ADVERTISING_INTERVAL_MS = 500;

interface SimulatedLinkOptions {
  clock: Clock;
  modules: readonly SimulatedModule[];
  /** One way. Connecting and subscribing each take this long, and a command twice as long. */
  latencyMs?: number;
}

/** A `ModuleLink` to simulated modules. As on iOS, an attempt waits until its module is reachable. */
export class SimulatedLink extends RadioEnvironment implements ModuleLink {
  private readonly modules: readonly SimulatedModule[];
  private readonly latencyMs: number;
  private readonly emitter = createNanoEvents<{
    change: () => void;
    processKill: () => void;
  }>();
  /** The latest connection to each module, by module id. */
  private readonly connections = new Map<string, SimulatedConnection>();
  private interceptor: Interceptor | null = null;
  private isNextConnectionRestored = false;

  constructor({
    clock,
    modules,
    latencyMs = DEFAULT_LATENCY_MS,
  }: SimulatedLinkOptions) {
    super(
      clock,
      modules.map(({ id }) => id),
    );
    this.modules = modules;
    this.latencyMs = latencyMs;
    this.store.subscribe(() => {
      this.emitter.emit("change");
      for (const { id, gattServer } of modules) {
        if (!this.isReachable(id)) gattServer.endConnection();
      }
    });
    for (const { activityStore } of modules) {
      activityStore.subscribe(() => this.emitter.emit("change"));
    }
  }

  /** The number of state watchers, scans and unsettled connection attempts. */
  get listenerCount(): number {
    return this.emitter.events.change?.length ?? 0;
  }

  setInterceptor(interceptor: Interceptor | null): void {
    this.interceptor = interceptor;
  }

  /** Drops every connection, attempt, scan and watcher, and calls none of the app's listeners. */
  simulateProcessKill(): void {
    this.emitter.emit("processKill");
    for (const connection of this.connections.values())
      connection.abandonConnection();
  }

  /** Sets `isRestored` on the next connection, as when iOS relaunches the app for it. */
  restoreNextConnection(): void {
    this.isNextConnectionRestored = true;
  }

  async requestPermission(): Promise<void> {
    const { bluetoothState, isPermissionRefused } = this.store.getState();
    if (bluetoothState === "unsupported") return;
    if (isPermissionRefused) this.setBluetoothState("unauthorised");
    else if (bluetoothState === "unauthorised") this.setBluetoothState("on");
  }

  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    let reportedState: BluetoothState | undefined;
    const reportState = () => {
      const { bluetoothState } = this.store.getState();
      if (bluetoothState === reportedState) return;
      reportedState = bluetoothState;
      listener(bluetoothState);
    };
    return this.watchChanges(
      reportState,
      this.clock.scheduleTask(0, reportState),
    );
  }

  scanModules(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe {
    let isScanning = true;
    const checkBluetooth = () => {
      const error = this.findBluetoothError();
      if (!error) return;
      stopScan();
      onError(error);
    };
    const reportAdvertisements = () => {
      checkBluetooth();
      for (const module of this.modules) {
        if (!isScanning || !this.isAdvertising(module)) continue;
        onAdvertisement({
          moduleId: module.id,
          name: module.name,
          rssi: this.sampleRssi(module.id),
        });
      }
    };
    const cancelReports = repeatTask(
      this.clock,
      ADVERTISING_INTERVAL_MS,
      reportAdvertisements,
      this.latencyMs,
    );
    const stopScan = this.watchChanges(checkBluetooth, () => {
      isScanning = false;
      cancelReports();
    });
    return stopScan;
  }

  connectModule(
    moduleId: string,
    _mode: ConnectMode,
    signal: AbortSignal,
  ): Promise<ModuleConnection> {
    const module = this.modules.find(({ id }) => id === moduleId);
    return new Promise((resolve, reject) => {
      let cancelSetup: CancelTask | undefined;
      const updateAttempt = () => {
        const error = signal.aborted
          ? new LinkError("cancelled")
          : this.findBluetoothError();
        if (error) {
          endAttempt();
          reject(error);
        } else if (module && this.isAdvertising(module)) {
          cancelSetup ??= this.clock.scheduleTask(this.latencyMs, () => {
            endAttempt();
            resolve(this.openConnection(module));
          });
        } else {
          cancelSetup?.();
          cancelSetup = undefined;
        }
      };
      const endAttempt = this.watchChanges(updateAttempt, () => {
        cancelSetup?.();
        signal.removeEventListener("abort", updateAttempt);
      });
      signal.addEventListener("abort", updateAttempt);
      updateAttempt();
    });
  }

  private openConnection(module: SimulatedModule): SimulatedConnection {
    const connection = new SimulatedConnection({
      module,
      clock: this.clock,
      latencyMs: this.latencyMs,
      isRestored: this.isNextConnectionRestored,
      interceptPacket: (packet) => this.interceptor?.(packet) ?? [packet],
      sampleRssi: () => this.sampleRssi(module.id),
    });
    this.isNextConnectionRestored = false;
    this.connections.set(module.id, connection);
    return connection;
  }

  /** Calls `onChange` until the caller unsubscribes or the process is killed, then calls `onEnd`. */
  private watchChanges(onChange: () => void, onEnd: () => void): Unsubscribe {
    const unsubscribe = () => {
      removeChangeListener();
      removeKillListener();
      onEnd();
    };
    const removeChangeListener = this.emitter.on("change", onChange);
    const removeKillListener = this.emitter.on("processKill", unsubscribe);
    return unsubscribe;
  }

  private isAdvertising({ id, activityStore }: SimulatedModule): boolean {
    return this.isReachable(id) && !activityStore.getState().isConnected;
  }

  private findBluetoothError(): LinkError | null {
    const { bluetoothState } = this.store.getState();
    if (bluetoothState === "on") return null;
    return new LinkError(
      bluetoothState === "off" ? "bluetoothOff" : bluetoothState,
    );
  }
}
