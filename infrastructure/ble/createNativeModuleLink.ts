// biome-ignore lint/correctness/useReactNativePlatformComponents: its native module is optional, and iOS never calls it.
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import type { ModuleLink } from "@/domain/ports/ModuleLink";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import { BlePlxModuleLink } from "@/infrastructure/ble/BlePlxModuleLink";
import { createBluetoothPermissions } from "@/infrastructure/ble/createBluetoothPermissions";

export function createNativeModuleLink({
  clock,
  onNativeEvent,
}: Pick<BleContext, "clock" | "onNativeEvent">): ModuleLink {
  const androidApiLevel = Platform.OS === "android" ? Platform.Version : null;
  return new BlePlxModuleLink({
    createManager: (options) => new BleManager(options),
    permissions: createBluetoothPermissions(
      PermissionsAndroid,
      androidApiLevel,
    ),
    clock,
    onNativeEvent,
  });
}
