import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Adapters } from "@/composition/Adapters";
import type { Simulator } from "@/dev/launch/loadSimulator";
import { readAppConfig } from "@/infrastructure/device/readAppConfig";
import {
  createSecureKeyStore,
  type SecureStoreLibrary,
} from "@/infrastructure/keys/createSecureKeyStore";
import { createSettingsStorage } from "@/infrastructure/settings/createSettingsStorage";
import type { SqlDriver } from "@/infrastructure/storage/SqlDriver";

/** A browser has no keychain. The keys stored here open only simulated cars. */
const UNENCRYPTED_STORE: SecureStoreLibrary = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
  getItemAsync: (name) => AsyncStorage.getItem(name),
  setItemAsync: (name, value) => AsyncStorage.setItem(name, value),
  deleteItemAsync: (name) => AsyncStorage.removeItem(name),
};

export function createDevAdapters(
  { clock, crypto, link, phone }: Simulator,
  sqlDriver: SqlDriver,
): Adapters {
  return {
    ...phone.adapters,
    appInfo: readAppConfig().appInfo,
    clock,
    crashReporter: {
      ...phone.adapters.crashReporter,
      reportError: (error) => console.error(error),
    },
    crypto,
    keyStore: createSecureKeyStore(UNENCRYPTED_STORE),
    link,
    settingsStorage: createSettingsStorage(),
    sqlDriver,
  };
}
