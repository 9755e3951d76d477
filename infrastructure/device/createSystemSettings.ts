import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import type { SystemSettings } from "@/domain/ports/SystemSettings";

const ANDROID_ACTIONS = {
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
  batteryOptimisation: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

export function createSystemSettings(): SystemSettings {
  return {
    async openSettings(page) {
      if (Platform.OS === "android" && page !== "app") {
        await startActivityAsync(ANDROID_ACTIONS[page]);
      } else {
        await Linking.openSettings();
      }
    },
    isBatteryOptimised: isBatteryOptimizationEnabledAsync,
  };
}
