import { CHARACTERISTIC_UUIDS } from "@/domain/protocol/gatt";

export type FallibleOperation =
  "scan" | "connect" | "priority" | "discover" | "monitor" | "write";

/** The phone and the faults that `FakeBleManager` models. A test can change it at any time. */
export interface FakeBleConfig {
  /** Null for iOS. */
  androidApiLevel: number | null;
  maxMtu: number;
  /** Those of the module's service; with none, the service is missing. */
  characteristicUuids: readonly string[];
  /** Whether iOS can retrieve the peripheral by id. A scan result sets it. */
  isDeviceCached: boolean;
  /** The ids that iOS hands to `restoreStateFunction`. */
  restoredIds: readonly string[];
  /** How long iOS stays in `Unknown`, as it does while its permission prompt is open. */
  unknownStateMs: number;
  /** How long `cancelDeviceConnection` takes to settle. */
  cancellationMs: number;
  isRssiUnanswered: boolean;
  /** The `errorCode` with which each operation fails. */
  errorCodes: Partial<Record<FallibleOperation, number>>;
}

export const DEFAULT_BLE_CONFIG: FakeBleConfig = {
  androidApiLevel: 34,
  maxMtu: 185,
  characteristicUuids: Object.values(CHARACTERISTIC_UUIDS),
  isDeviceCached: true,
  restoredIds: [],
  unknownStateMs: 5,
  cancellationMs: 5,
  isRssiUnanswered: false,
  errorCodes: {},
};

export const ANDROID_11 = { androidApiLevel: 30 };
export const ANDROID_12 = { androidApiLevel: 31 };
export const IOS = { androidApiLevel: null };
