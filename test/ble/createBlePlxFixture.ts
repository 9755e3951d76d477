import { BlePlxModuleLink } from "@/infrastructure/ble/BlePlxModuleLink";
import {
  createBluetoothPermissions,
  type PermissionsAndroidApi,
} from "@/infrastructure/ble/createBluetoothPermissions";
import { createLinkDriver } from "@/test/ble/createLinkDriver";
import { createRadioFixture } from "@/test/ble/createRadioFixture";
import {
  DEFAULT_BLE_CONFIG,
  type FakeBleConfig,
} from "@/test/ble/FakeBleConfig";
import { FakeBleManager } from "@/test/ble/FakeBleManager";

/** The radio fixture, with the ble-plx adapter over a fake manager as its `link`. */
export function createBlePlxFixture(
  overrides: Partial<FakeBleConfig> = {},
  onNativeEvent = () => {},
) {
  const fixture = createRadioFixture();
  const { simulatedLink, clock, moduleId } = fixture;
  const config = { ...DEFAULT_BLE_CONFIG, ...overrides };
  const manager = new FakeBleManager(simulatedLink, clock, config);
  const permissionsAndroid: PermissionsAndroidApi = {
    check: async () =>
      simulatedLink.store.getState().bluetoothState !== "unauthorised",
    requestMultiple: () => simulatedLink.requestPermission(),
  };
  const link = new BlePlxModuleLink({
    createManager: (options) => manager.createClient(options),
    permissions: createBluetoothPermissions(
      permissionsAndroid,
      config.androidApiLevel,
    ),
    clock,
    onNativeEvent,
  });
  return { ...fixture, ...createLinkDriver(link, clock, moduleId), manager };
}
