import { createNanoEvents } from "nanoevents";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { SimulatedLink } from "@/dev/link/SimulatedLink";
import type { Clock } from "@/domain/ports/Clock";
import type { BluetoothState } from "@/domain/ports/ModuleLink";
import type {
  BleManagerApi,
  ConnectOptions,
  NativeListener,
  NativeState,
  RestorationOptions,
  ScannedDevice,
  ScanOptions,
} from "@/infrastructure/ble/BleManagerApi";
import type { FakeBleConfig } from "@/test/ble/FakeBleConfig";
import { BleErrorCode, FakeBleError } from "@/test/ble/FakeBleError";
import { DEFAULT_MTU, FakeGattClient } from "@/test/ble/FakeGattClient";

const NATIVE_STATES: Record<BluetoothState, NativeState> = {
  on: "PoweredOn",
  off: "PoweredOff",
  unauthorised: "Unauthorized",
  unsupported: "Unsupported",
};

/** react-native-ble-plx 3.5.1 as its JS, Java and Swift source reads, over a simulated link. */
export class FakeBleManager extends FakeGattClient implements BleManagerApi {
  clientCount = 0;
  readonly scanCalls: ({ serviceUuids: string[] } & ScanOptions)[] = [];
  readonly connectCalls: ConnectOptions[] = [];
  private state: NativeState = "Unknown";
  private stopScan?: Unsubscribe;
  private readonly attempts = new Map<string, AbortController>();
  private readonly emitter = createNanoEvents<{
    state: (state: NativeState) => void;
    disconnection: (id: string) => void;
  }>();

  constructor(
    private readonly link: SimulatedLink,
    private readonly clock: Clock,
    config: FakeBleConfig,
  ) {
    super(config);
  }

  /** The number of listeners, transactions and connections that are not released. */
  get resourceCount(): number {
    const listeners = Object.values(this.emitter.events).flat();
    return listeners.length + this.transactions.size + this.devices.size;
  }

  /** Stands for `new BleManager(options)`. */
  createClient({ restoreStateFunction }: RestorationOptions): this {
    this.clientCount += 1;
    const { restoredIds, unknownStateMs } = this.config;
    this.clock.scheduleTask(this.isAndroid ? 0 : unknownStateMs, () => {
      const connectedPeripherals = restoredIds.map((id) => ({ id }));
      restoreStateFunction(
        restoredIds.length > 0 ? { connectedPeripherals } : null,
      );
      this.link.store.subscribe(() => this.copyLinkState());
      this.copyLinkState();
    });
    return this;
  }

  emitState(state: NativeState): void {
    if (state === this.state) return;
    this.state = state;
    this.emitter.emit("state", state);
  }

  onStateChange(
    listener: (state: NativeState) => void,
    emitCurrentState: boolean,
  ) {
    if (emitCurrentState) queueMicrotask(() => listener(this.state));
    return { remove: this.emitter.on("state", listener) };
  }

  /** As in the library, a second call leaks the first scan, and errors go to `listener`. */
  async startDeviceScan(
    serviceUuids: string[],
    options: ScanOptions,
    listener: NativeListener<ScannedDevice>,
  ) {
    this.scanCalls.push({ serviceUuids, ...options });
    const reportError = (errorCode: number) =>
      queueMicrotask(() => listener(new FakeBleError(errorCode), null));
    const errorCode = this.findStateErrorCode() ?? this.config.errorCodes.scan;
    if (errorCode !== undefined) return reportError(errorCode);
    this.stopScan = this.link.scanModules(
      ({ moduleId, name, rssi }) => {
        this.config.isDeviceCached = true;
        listener(null, { id: moduleId, name: null, localName: name, rssi });
      },
      () => reportError(BleErrorCode.BluetoothPoweredOff),
    );
  }

  async stopDeviceScan() {
    this.stopScan?.();
  }

  async connectToDevice(id: string, options: ConnectOptions) {
    this.connectCalls.push(options);
    if (this.isAndroid) {
      // The library's JS first awaits isDeviceConnected, then drops an existing connection.
      await this.waitForDelay(1);
      if (this.devices.has(id)) await this.cancelDeviceConnection(id);
      if (this.attempts.has(id))
        throw new FakeBleError(BleErrorCode.DeviceAlreadyConnected);
    }
    try {
      const connection = await this.openConnection(id);
      this.devices.set(id, {
        connection,
        mtu: DEFAULT_MTU,
        isDiscovered: false,
      });
      connection.onDisconnect(() => this.handleDisconnection(id));
      if (this.isAndroid)
        await this.requestMTUForDevice(id, options.requestMTU);
    } catch (error) {
      // A failed attempt emits the event too, and it can arrive after the rejection.
      this.clock.scheduleTask(this.config.cancellationMs + 2, () =>
        this.emitter.emit("disconnection", id),
      );
      throw error;
    }
  }

  async cancelDeviceConnection(id: string) {
    const attempt = this.attempts.get(id);
    const device = this.devices.get(id);
    attempt?.abort();
    device?.connection.closeConnection();
    this.devices.delete(id);
    await this.waitForDelay(this.config.cancellationMs);
    if (device) return this.handleDisconnection(id);
    if (!this.isAndroid)
      throw new FakeBleError(BleErrorCode.OperationCancelled);
    if (!attempt) throw new FakeBleError(BleErrorCode.DeviceNotConnected);
  }

  onDeviceDisconnected(expectedId: string, listener: () => void) {
    const remove = this.emitter.on("disconnection", (id) => {
      if (id === expectedId) listener();
    });
    return { remove };
  }

  private async openConnection(id: string) {
    const stateErrorCode = this.findStateErrorCode();
    if (stateErrorCode) throw new FakeBleError(stateErrorCode);
    if (!this.config.isDeviceCached)
      throw new FakeBleError(BleErrorCode.DeviceNotFound);
    this.throwInjectedError("connect");
    const attempt = new AbortController();
    this.attempts.set(id, attempt);
    try {
      return await this.link.connectModule(id, "pending", attempt.signal);
    } catch {
      throw new FakeBleError(
        this.findStateErrorCode() ?? BleErrorCode.OperationCancelled,
      );
    } finally {
      this.attempts.delete(id);
    }
  }

  private handleDisconnection(id: string): void {
    this.devices.delete(id);
    for (const transactionId of this.transactions.keys()) {
      this.failTransaction(transactionId, BleErrorCode.DeviceDisconnected);
    }
    this.emitter.emit("disconnection", id);
  }

  private copyLinkState(): void {
    const state = NATIVE_STATES[this.link.store.getState().bluetoothState];
    this.emitState(
      this.isAndroid && state === "Unauthorized" ? "PoweredOn" : state,
    );
  }

  private findStateErrorCode(): number | undefined {
    if (this.state === "PoweredOn") return undefined;
    return this.state === "PoweredOff"
      ? BleErrorCode.BluetoothPoweredOff
      : BleErrorCode.BluetoothInUnknownState;
  }

  private waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.clock.scheduleTask(delayMs, resolve));
  }
}
