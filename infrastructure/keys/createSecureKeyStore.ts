import { Mutex } from "async-mutex";
import type * as SecureStore from "expo-secure-store";
import { decodeBase64, encodeBase64 } from "@/core/encoding";
import type { KeyStore } from "@/domain/ports/KeyStore";

type SecureStoreLibrary = Pick<
  typeof SecureStore,
  | "getItemAsync"
  | "setItemAsync"
  | "deleteItemAsync"
  | "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY"
>;

/** Entries cannot be enumerated and can outlive a reinstall on iOS, so this entry lists them. */
const INDEX_ENTRY_NAME = "key-index";
const INDEX_SEPARATOR = ",";
const KEY_REF_PATTERN = /^[\w.-]+$/;

function getEntryName(keyRef: string): string {
  if (!KEY_REF_PATTERN.test(keyRef)) {
    throw new RangeError(
      `keyRef "${keyRef}" does not match ${KEY_REF_PATTERN}`,
    );
  }
  return `key.${keyRef}`;
}

export function createSecureKeyStore(
  secureStore: SecureStoreLibrary,
): KeyStore {
  // The default, WHEN_UNLOCKED, is unreadable while an iPhone is locked.
  const options = {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
  const mutex = new Mutex();

  async function readIndex(): Promise<string[]> {
    const index = await secureStore.getItemAsync(INDEX_ENTRY_NAME, options);
    return index ? index.split(INDEX_SEPARATOR) : [];
  }

  function writeIndex(keyRefs: string[]): Promise<void> {
    return secureStore.setItemAsync(
      INDEX_ENTRY_NAME,
      keyRefs.join(INDEX_SEPARATOR),
      options,
    );
  }

  // A key is indexed before its write and until after its deletion, so an interruption hides none.
  return {
    readKey: (keyRef) =>
      mutex.runExclusive(async () => {
        const encodedKey = await secureStore.getItemAsync(
          getEntryName(keyRef),
          options,
        );
        return encodedKey === null ? null : decodeBase64(encodedKey);
      }),

    writeKey: (keyRef, key) =>
      mutex.runExclusive(async () => {
        const entryName = getEntryName(keyRef);
        const keyRefs = await readIndex();
        if (!keyRefs.includes(keyRef)) await writeIndex([...keyRefs, keyRef]);
        await secureStore.setItemAsync(entryName, encodeBase64(key), options);
      }),

    deleteKey: (keyRef) =>
      mutex.runExclusive(async () => {
        await secureStore.deleteItemAsync(getEntryName(keyRef), options);
        const keyRefs = await readIndex();
        await writeIndex(keyRefs.filter((other) => other !== keyRef));
      }),

    listKeyRefs: () => mutex.runExclusive(readIndex),
  };
}
