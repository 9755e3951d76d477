import { createStore } from "zustand/vanilla";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { KeyStore } from "@/domain/ports/KeyStore";

/** Reads and writes frame keys, and tracks which ones are known to be missing. */
export class KeyService {
  readonly store = createStore<{ missingKeyRefs: string[] }>(() => ({
    missingKeyRefs: [],
  }));

  constructor(
    private readonly keyStore: KeyStore,
    private readonly crypto: CryptoProvider,
  ) {}

  isKeyMissing(keyRef: string): boolean {
    return this.store.getState().missingKeyRefs.includes(keyRef);
  }

  /** Resolves with null if the key is missing. Rejects if the secure store cannot be read. */
  async readKey(keyRef: string): Promise<Uint8Array | null> {
    const key = await this.keyStore.readKey(keyRef);
    if (key === null) this.markKeyMissing(keyRef);
    return key;
  }

  /** Resolves with a new `keyRef`, so that no existing key is overwritten. */
  async addKey(key: Uint8Array): Promise<string> {
    const keyRef = `frame-key.${this.crypto.generateUuid()}`;
    await this.keyStore.writeKey(keyRef, key);
    return keyRef;
  }

  async deleteKey(keyRef: string): Promise<void> {
    await this.keyStore.deleteKey(keyRef);
    this.markKeyMissing(keyRef);
  }

  async deleteKeysExcept(retainedKeyRefs: string[]): Promise<void> {
    for (const keyRef of await this.keyStore.listKeyRefs()) {
      if (!retainedKeyRefs.includes(keyRef))
        await this.keyStore.deleteKey(keyRef);
    }
  }

  private markKeyMissing(keyRef: string): void {
    const { missingKeyRefs } = this.store.getState();
    if (!this.isKeyMissing(keyRef))
      this.store.setState({ missingKeyRefs: [...missingKeyRefs, keyRef] });
  }
}
