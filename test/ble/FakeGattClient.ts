import { decodeBase64, encodeBase64 } from "@/core/encoding";
import type { ModuleConnection } from "@/domain/ports/ModuleLink";
import {
  ATT_HEADER_BYTES,
  CHARACTERISTIC_UUIDS,
  SERVICE_UUID,
} from "@/domain/protocol/gatt";
import type {
  NativeListener,
  Subscription,
} from "@/infrastructure/ble/BleManagerApi";
import type {
  FakeBleConfig,
  FallibleOperation,
} from "@/test/ble/FakeBleConfig";
import { BleErrorCode, FakeBleError } from "@/test/ble/FakeBleError";

export const DEFAULT_MTU = 23;

interface ConnectedDevice {
  connection: ModuleConnection;
  mtu: number;
  isDiscovered: boolean;
}

/** The half of `FakeBleManager` that operates on connected devices. */
export class FakeGattClient {
  readonly requestedPriorities: number[] = [];
  protected readonly devices = new Map<string, ConnectedDevice>();
  /** Each unfinished monitor or RSSI read, as the function that fails it. */
  protected readonly transactions = new Map<
    string | symbol,
    (errorCode: number) => void
  >();

  constructor(readonly config: FakeBleConfig) {}

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    const device = this.getDevice(id);
    this.throwInjectedError("discover");
    device.isDiscovered = true;
    return { mtu: device.mtu };
  }

  async characteristicsForDevice(id: string, serviceUuid: string) {
    return this.getCharacteristicUuids(id, serviceUuid).map((uuid) => ({
      uuid,
    }));
  }

  async requestMTUForDevice(id: string, mtu: number) {
    const device = this.getDevice(id);
    if (this.isAndroid) device.mtu = Math.min(mtu, this.config.maxMtu);
    else if (device.isDiscovered) device.mtu = this.config.maxMtu;
    return { mtu: device.mtu };
  }

  async requestConnectionPriorityForDevice(id: string, priority: number) {
    this.getDevice(id);
    this.throwInjectedError("priority");
    this.requestedPriorities.push(priority);
  }

  monitorCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    uuid: string,
    listener: NativeListener<{ value: string }>,
  ): Subscription {
    const transactionId = Symbol();
    this.transactions.set(transactionId, (errorCode) =>
      queueMicrotask(() => listener(new FakeBleError(errorCode), null)),
    );
    try {
      const device = this.getDevice(id);
      const name = this.findCharacteristic(id, serviceUuid, uuid, [
        "status",
        "pair",
      ]);
      this.throwInjectedError("monitor");
      device.connection.monitorCharacteristic(name, (value) => {
        if (!this.transactions.has(transactionId)) return;
        const truncatedValue = value.subarray(0, device.mtu - ATT_HEADER_BYTES);
        listener(null, { value: encodeBase64(truncatedValue) });
      });
    } catch (error) {
      if (!(error instanceof FakeBleError)) throw error;
      this.failTransaction(transactionId, error.errorCode);
    }
    return {
      remove: () =>
        this.failTransaction(transactionId, BleErrorCode.OperationCancelled),
    };
  }

  async writeCharacteristicWithResponseForDevice(
    id: string,
    serviceUuid: string,
    uuid: string,
    value: string,
  ) {
    const { connection } = this.getDevice(id);
    const name = this.findCharacteristic(id, serviceUuid, uuid, [
      "command",
      "pair",
    ]);
    this.throwInjectedError("write");
    await connection
      .writeCharacteristic(name, decodeBase64(value))
      .catch(() => {
        throw new FakeBleError(BleErrorCode.DeviceDisconnected);
      });
  }

  readRSSIForDevice(id: string, transactionId: string) {
    return new Promise<{ rssi: number | null }>((resolve, reject) => {
      const { connection } = this.getDevice(id);
      this.transactions.set(transactionId, (errorCode) =>
        reject(new FakeBleError(errorCode)),
      );
      if (this.config.isRssiUnanswered) return;
      void connection.readRssi().then((rssi) => {
        this.transactions.delete(transactionId);
        resolve({ rssi });
      });
    });
  }

  async cancelTransaction(transactionId: string) {
    this.failTransaction(transactionId, BleErrorCode.OperationCancelled);
  }

  protected get isAndroid(): boolean {
    return this.config.androidApiLevel !== null;
  }

  protected failTransaction(
    transactionId: string | symbol,
    errorCode: number,
  ): void {
    const failWithCode = this.transactions.get(transactionId);
    this.transactions.delete(transactionId);
    failWithCode?.(errorCode);
  }

  protected throwInjectedError(operation: FallibleOperation): void {
    const errorCode = this.config.errorCodes[operation];
    if (errorCode !== undefined) throw new FakeBleError(errorCode);
  }

  private getDevice(id: string): ConnectedDevice {
    const device = this.devices.get(id);
    if (!device) throw new FakeBleError(BleErrorCode.DeviceNotConnected);
    return device;
  }

  private getCharacteristicUuids(
    id: string,
    serviceUuid: string,
  ): readonly string[] {
    const { characteristicUuids } = this.config;
    const hasService =
      this.getDevice(id).isDiscovered &&
      serviceUuid === SERVICE_UUID &&
      characteristicUuids.length > 0;
    if (!hasService) throw new FakeBleError(BleErrorCode.ServiceNotFound);
    return characteristicUuids;
  }

  private findCharacteristic<TName extends keyof typeof CHARACTERISTIC_UUIDS>(
    id: string,
    serviceUuid: string,
    uuid: string,
    allowedNames: TName[],
  ): TName {
    const isPresent = this.getCharacteristicUuids(id, serviceUuid).includes(
      uuid,
    );
    const name = allowedNames.find(
      (allowed) => CHARACTERISTIC_UUIDS[allowed] === uuid,
    );
    if (!isPresent || !name)
      throw new FakeBleError(BleErrorCode.CharacteristicNotFound);
    return name;
  }
}
