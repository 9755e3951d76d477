import type { KeyStore } from "@/domain/ports/KeyStore";

export class InMemoryKeyStore implements KeyStore {
  readonly keys = new Map<string, Uint8Array>();
  /** Runs before each operation. Throw to fail it, or return a promise to stall it. */
  onOperation: ((method: keyof KeyStore) => unknown) | null = null;

  async readKey(keyRef: string): Promise<Uint8Array | null> {
    await this.onOperation?.("readKey");
    return this.keys.get(keyRef)?.slice() ?? null;
  }

  async writeKey(keyRef: string, key: Uint8Array): Promise<void> {
    await this.onOperation?.("writeKey");
    this.keys.set(keyRef, Uint8Array.from(key));
  }

  async deleteKey(keyRef: string): Promise<void> {
    await this.onOperation?.("deleteKey");
    this.keys.delete(keyRef);
  }

  async listKeyRefs(): Promise<string[]> {
    await this.onOperation?.("listKeyRefs");
    return [...this.keys.keys()];
  }
}
