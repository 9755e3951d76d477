import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SettingsStorage } from "@/domain/ports/SettingsStorage";

const STORAGE_KEY = "fobless.settings";

export function createSettingsStorage(): SettingsStorage {
  return {
    readSettingsJson: () => AsyncStorage.getItem(STORAGE_KEY),
    writeSettingsJson: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
  };
}
