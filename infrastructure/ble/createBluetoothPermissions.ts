const ANDROID_12_API_LEVEL = 31;
const NEARBY_DEVICE_PERMISSIONS = [
  "android.permission.BLUETOOTH_SCAN",
  "android.permission.BLUETOOTH_CONNECT",
] as const;

type NearbyDevicePermission = (typeof NEARBY_DEVICE_PERMISSIONS)[number];

/** The part of React Native's `PermissionsAndroid` that the app uses. */
export interface PermissionsAndroidApi {
  check: (permission: NearbyDevicePermission) => Promise<boolean>;
  requestMultiple: (permissions: NearbyDevicePermission[]) => Promise<unknown>;
}

/** The runtime permissions that the manager neither requests nor reflects in its state. */
export interface BluetoothPermissions {
  isLocationRequiredToScan: boolean;
  checkPermissions: () => Promise<boolean>;
  requestPermissions: () => Promise<void>;
}

/** `androidApiLevel` is null on iOS, where the manager prompts and reports a refusal itself. */
export function createBluetoothPermissions(
  permissionsAndroid: PermissionsAndroidApi,
  androidApiLevel: number | null,
): BluetoothPermissions {
  if (androidApiLevel === null || androidApiLevel < ANDROID_12_API_LEVEL) {
    return {
      isLocationRequiredToScan: androidApiLevel !== null,
      checkPermissions: () => Promise.resolve(true),
      requestPermissions: () => Promise.resolve(),
    };
  }
  return {
    isLocationRequiredToScan: false,
    async checkPermissions() {
      const results = await Promise.all(
        NEARBY_DEVICE_PERMISSIONS.map((name) => permissionsAndroid.check(name)),
      );
      return results.every(Boolean);
    },
    async requestPermissions() {
      await permissionsAndroid.requestMultiple([...NEARBY_DEVICE_PERMISSIONS]);
    },
  };
}
