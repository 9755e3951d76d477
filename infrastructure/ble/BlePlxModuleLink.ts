import { Mutex } from "async-mutex";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type {
  Advertisement,
  BluetoothState,
  ConnectMode,
  LinkError,
  ModuleConnection,
  ModuleLink,
} from "@/domain/ports/ModuleLink";
import {
  runAbortable,
  throwIfAborted,
  waitForEvent,
} from "@/infrastructure/ble/abortable";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import type {
  BleManagerApi,
  RestorationOptions,
} from "@/infrastructure/ble/BleManagerApi";
import { BlePlxConnection } from "@/infrastructure/ble/BlePlxConnection";
import { BlePlxScanner } from "@/infrastructure/ble/BlePlxScanner";
import { BluetoothStateMonitor } from "@/infrastructure/ble/BluetoothStateMonitor";
import {
  BLE_ERROR_CODES,
  getBleErrorCode,
  mapBleError,
} from "@/infrastructure/ble/bleErrors";
import { ConnectionRequest } from "@/infrastructure/ble/ConnectionRequest";
import { prepareConnection } from "@/infrastructure/ble/prepareConnection";

/** iOS stores the manager's state under this name, so it must not change between releases. */
const RESTORE_STATE_IDENTIFIER = "app.fobless.central";

interface BlePlxModuleLinkOptions extends Omit<BleContext, "getManager"> {
  /** Called once, on first use of the link. */
  createManager: (options: RestorationOptions) => BleManagerApi;
}

/** `ModuleLink` on react-native-ble-plx. Retries, backoff and attempt timeouts are the caller's. */
export class BlePlxModuleLink implements ModuleLink {
  private readonly context: BleContext;
  private readonly stateMonitor: BluetoothStateMonitor;
  private readonly scanner: BlePlxScanner;
  /** By module id. Each is held from the start of an attempt until the end of its teardown. */
  private readonly mutexes = new Map<string, Mutex>();
  private restoredModuleIds = new Set<string>();
  private manager?: BleManagerApi;

  constructor({ createManager, ...dependencies }: BlePlxModuleLinkOptions) {
    const getManager = () => {
      this.manager ??= createManager({
        restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
        restoreStateFunction: (restoredState) => {
          dependencies.onNativeEvent();
          this.restoredModuleIds = new Set(
            restoredState?.connectedPeripherals.map(({ id }) => id),
          );
        },
      });
      return this.manager;
    };
    this.context = { ...dependencies, getManager };
    this.stateMonitor = new BluetoothStateMonitor(this.context);
    this.scanner = new BlePlxScanner(this.context, this.stateMonitor);
  }

  requestPermission(): Promise<void> {
    return this.stateMonitor.requestPermission();
  }

  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.stateMonitor.watchState(listener);
  }

  scanModules(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe {
    return this.scanner.addSubscriber({ onAdvertisement, onError });
  }

  async connectModule(
    moduleId: string,
    mode: ConnectMode,
    signal: AbortSignal,
  ): Promise<ModuleConnection> {
    const acquisition = this.getMutex(moduleId).acquire();
    const request = new ConnectionRequest(this.context, moduleId, mode);
    const releaseModule = async () => {
      const releaseMutex = await acquisition;
      await request.tearDownRequest();
      releaseMutex();
    };

    let connection: BlePlxConnection | undefined;
    try {
      await runAbortable(signal, () => acquisition);
      await this.stateMonitor.requireBluetoothOn(signal);
      // iOS delivers the restored state before PoweredOn. It applies to one request only.
      const isRestored = this.restoredModuleIds.delete(moduleId);
      await this.connectDevice(request, signal);
      connection = new BlePlxConnection(
        this.context,
        moduleId,
        isRestored,
        releaseModule,
      );
      await prepareConnection(this.context, moduleId, mode, signal);
      throwIfAborted(signal);
      return connection;
    } catch (error) {
      if (connection) connection.closeConnection();
      else void releaseModule();
      throw mapBleError(error, "connectionFailed");
    }
  }

  private async connectDevice(
    request: ConnectionRequest,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await runAbortable(signal, () => request.sendRequest());
    } catch (error) {
      if (getBleErrorCode(error) !== BLE_ERROR_CODES.deviceNotFound)
        throw error;
      // The OS has dropped the id from its cache, and an advertisement adds it again.
      await this.waitForAdvertisement(request.moduleId, signal);
      await runAbortable(signal, () => request.sendRequest());
    }
  }

  private waitForAdvertisement(
    expectedModuleId: string,
    signal: AbortSignal,
  ): Promise<void> {
    return waitForEvent<void>(signal, (onFound, onError) =>
      this.scanModules(({ moduleId }) => {
        if (moduleId === expectedModuleId) onFound();
      }, onError),
    );
  }

  private getMutex(moduleId: string): Mutex {
    const mutex = this.mutexes.get(moduleId) ?? new Mutex();
    this.mutexes.set(moduleId, mutex);
    return mutex;
  }
}
