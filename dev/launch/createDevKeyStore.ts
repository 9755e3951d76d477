import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStorageKey } from "@/dev/launch/storageNames";
import type { KeyStore } from "@/domain/ports/KeyStore";
import { createSecureKeyStore } from "@/infrastructure/keys/createSecureKeyStore";

/** Unencrypted, because a browser has no keychain. Its keys open only simulated cars. */
export function createDevKeyStore(): KeyStore {
  return createSecureKeyStore({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
    getItemAsync: (name) => AsyncStorage.getItem(getStorageKey(name)),
    setItemAsync: (name, value) =>
      AsyncStorage.setItem(getStorageKey(name), value),
    deleteItemAsync: (name) => AsyncStorage.removeItem(getStorageKey(name)),
  });
}
