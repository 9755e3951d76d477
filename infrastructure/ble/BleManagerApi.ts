export type NativeState =
  | "Unknown"
  | "Resetting"
  | "Unsupported"
  | "Unauthorized"
  | "PoweredOff"
  | "PoweredOn";

/** `ScanMode.LowLatency`. */
export const LOW_LATENCY_SCAN_MODE = 2;

export interface ScannedDevice {
  id: string;
  /** Cached by the OS; `localName` is from the advertisement. */
  name: string | null;
  localName: string | null;
  rssi: number | null;
}

export interface ScanOptions {
  scanMode: typeof LOW_LATENCY_SCAN_MODE;
  allowDuplicates: boolean;
  legacyScan: boolean;
}

export interface ConnectOptions {
  autoConnect: boolean;
  requestMTU: number;
}

export interface RestorationOptions {
  restoreStateIdentifier: string;
  restoreStateFunction: (
    restoredState: { connectedPeripherals: { id: string }[] } | null,
  ) => void;
}

export interface Subscription {
  remove: () => void;
}

export type NativeListener<T> = (error: Error | null, result: T | null) => void;

/** The part of react-native-ble-plx's `BleManager` that the app uses. Values are base64. */
export interface BleManagerApi {
  onStateChange: (
    listener: (state: NativeState) => void,
    emitCurrentState: boolean,
  ) => Subscription;
  startDeviceScan: (
    serviceUuids: string[],
    options: ScanOptions,
    listener: NativeListener<ScannedDevice>,
  ) => Promise<void>;
  stopDeviceScan: () => Promise<void>;
  connectToDevice: (id: string, options: ConnectOptions) => Promise<unknown>;
  cancelDeviceConnection: (id: string) => Promise<unknown>;
  onDeviceDisconnected: (id: string, listener: () => void) => Subscription;
  discoverAllServicesAndCharacteristicsForDevice: (
    id: string,
  ) => Promise<{ mtu: number }>;
  characteristicsForDevice: (
    id: string,
    serviceUuid: string,
  ) => Promise<{ uuid: string }[]>;
  requestMTUForDevice: (id: string, mtu: number) => Promise<{ mtu: number }>;
  requestConnectionPriorityForDevice: (
    id: string,
    priority: number,
  ) => Promise<unknown>;
  monitorCharacteristicForDevice: (
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: NativeListener<{ value: string | null }>,
  ) => Subscription;
  writeCharacteristicWithResponseForDevice: (
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    value: string,
  ) => Promise<unknown>;
  readRSSIForDevice: (
    id: string,
    transactionId: string,
  ) => Promise<{ rssi: number | null }>;
  cancelTransaction: (transactionId: string) => Promise<void>;
}
