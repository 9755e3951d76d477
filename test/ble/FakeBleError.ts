/** The library's `BleErrorCode`, transcribed apart from the adapter's copy so that tests check it. */
export const BleErrorCode = {
  OperationCancelled: 2,
  OperationStartFailed: 4,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServicesDiscoveryFailed: 300,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
} as const;

export class FakeBleError extends Error {
  override readonly name = "BleError";

  constructor(readonly errorCode: number) {
    super(`BleError with errorCode ${errorCode}`);
  }
}
