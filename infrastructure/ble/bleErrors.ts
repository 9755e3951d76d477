import { LinkError, type LinkErrorCode } from "@/domain/ports/ModuleLink";

/** Values of the library's `BleErrorCode`, which cannot be imported without its native module. */
export const BLE_ERROR_CODES = {
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  deviceConnectionFailed: 200,
  deviceDisconnected: 201,
  deviceNotFound: 204,
  deviceNotConnected: 205,
  serviceNotFound: 302,
  characteristicNotFound: 404,
  locationServicesDisabled: 601,
} as const;

// Two codes are left to the fallback on purpose. Android reports a failed attempt as
// OperationCancelled (2), and DeviceMTUChangeFailed (206) is a GATT error that a retry can clear.
const LINK_ERROR_CODES = new Map<unknown, LinkErrorCode>([
  [BLE_ERROR_CODES.bluetoothUnsupported, "unsupported"],
  [BLE_ERROR_CODES.bluetoothUnauthorized, "unauthorised"],
  [BLE_ERROR_CODES.bluetoothPoweredOff, "bluetoothOff"],
  [BLE_ERROR_CODES.deviceConnectionFailed, "disconnected"],
  [BLE_ERROR_CODES.deviceDisconnected, "disconnected"],
  [BLE_ERROR_CODES.deviceNotConnected, "disconnected"],
  [BLE_ERROR_CODES.serviceNotFound, "wrongModule"],
  [BLE_ERROR_CODES.characteristicNotFound, "wrongModule"],
  [BLE_ERROR_CODES.locationServicesDisabled, "locationRequired"],
]);

/** Returns undefined unless `error` is a `BleError`. */
export function getBleErrorCode(error: unknown): unknown {
  return error instanceof Error && "errorCode" in error
    ? error.errorCode
    : undefined;
}

export function mapBleError(
  error: unknown,
  fallbackCode: LinkErrorCode,
): LinkError {
  if (error instanceof LinkError) return error;
  const code = LINK_ERROR_CODES.get(getBleErrorCode(error)) ?? fallbackCode;
  return new LinkError(code, { cause: error });
}
