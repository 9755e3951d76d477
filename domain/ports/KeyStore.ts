/** The phone's secure storage: the only persistent location of frame keys. */
export interface KeyStore {
  /** Resolves with null if the key is missing. A rejection does not mean that it is. */
  readKey(keyRef: string): Promise<Uint8Array | null>;
  writeKey(keyRef: string, key: Uint8Array): Promise<void>;
  deleteKey(keyRef: string): Promise<void>;
  /** Includes every stored key, also one whose write or deletion was interrupted. */
  listKeyRefs(): Promise<string[]>;
}
