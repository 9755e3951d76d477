import { gcm } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { p256 } from "@noble/curves/nist.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";

/** Pure JavaScript, because quick-crypto has no browser build. Needs `crypto.getRandomValues`. */
export function createNobleCryptoProvider(): CryptoProvider {
  return {
    generateRandomBytes: randomBytes,
    generateUuid,
    encryptAesGcm: (key, nonce, plaintext) =>
      gcm(key, nonce).encrypt(plaintext),
    decryptAesGcm(key, nonce, ciphertextWithTag) {
      try {
        return gcm(key, nonce).decrypt(ciphertextWithTag);
      } catch {
        return null;
      }
    },
    // The shared point is compressed: one parity byte, then x.
    computeSharedSecret: (privateKey, peerPublicKey) =>
      p256.getSharedSecret(privateKey, peerPublicKey).slice(1),
    computeSha256: sha256,
    computeHmacSha256: (key, data) => hmac(sha256, key, data),
    deriveHkdfSha256: (inputKey, salt, info, byteCount) =>
      hkdf(sha256, inputKey, salt, info, byteCount),
    areBytesEqual: equalBytes,
  };
}

/** Returns a version 4 UUID. */
function generateUuid(): string {
  return bytesToHex(randomBytes(15)).replace(
    /(.{8})(.{4})(.{3})(.{3})(.{12})/,
    "$1-$2-4$3-8$4-$5",
  );
}
