export interface CryptoProvider {
  generateRandomBytes(byteCount: number): Uint8Array;
  generateUuid(): string;
  /** AES-256-GCM with no associated data. Returns `ciphertext | 16-byte tag`. */
  encryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
  ): Uint8Array;
  /** Returns null if the tag check fails. */
  decryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertextWithTag: Uint8Array,
  ): Uint8Array | null;
  /** P-256 ECDH. Returns the 32-byte x coordinate; throws if `peerPublicKey` is not on the curve. */
  computeSharedSecret(
    privateKey: Uint8Array,
    peerPublicKey: Uint8Array,
  ): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  deriveHkdfSha256(
    inputKey: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): Uint8Array;
  /** Compares in constant time. Returns false for unequal lengths. */
  areBytesEqual(left: Uint8Array, right: Uint8Array): boolean;
}
