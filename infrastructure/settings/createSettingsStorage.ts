import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SettingsStorage } from "@/domain/ports/SettingsStorage";

export function createSettingsStorage(storageKey: string): SettingsStorage {
  return {
    readSettingsJson: () => AsyncStorage.getItem(storageKey),
    writeSettingsJson: (json) => AsyncStorage.setItem(storageKey, json),
  };
}
