import { concatBytes } from "@noble/curves/utils.js";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import { TAG_BYTES } from "@/domain/protocol/frames";

const CIPHER_NAME = "aes-256-gcm";
const CIPHER_OPTIONS = { authTagLength: TAG_BYTES };

type CipherArguments<TBuffer> = [
  algorithm: typeof CIPHER_NAME,
  key: TBuffer,
  nonce: TBuffer,
  options: typeof CIPHER_OPTIONS,
];

interface Cipher<TBuffer> {
  update: (data: TBuffer) => Uint8Array;
  final: () => Uint8Array;
}

interface Hash<TBuffer> {
  update: (data: TBuffer) => { digest: () => Uint8Array };
}

/** The API that react-native-quick-crypto shares with `node:crypto`; each has its own `TBuffer`. */
interface CryptoLibrary<TBuffer> {
  randomBytes: (byteCount: number) => Uint8Array;
  randomUUID: () => string;
  createCipheriv: (
    ...args: CipherArguments<TBuffer>
  ) => Cipher<TBuffer> & { getAuthTag: () => Uint8Array };
  createDecipheriv: (
    ...args: CipherArguments<TBuffer>
  ) => Cipher<TBuffer> & { setAuthTag: (tag: TBuffer) => unknown };
  createECDH: (curveName: string) => {
    setPrivateKey: (privateKey: TBuffer) => void;
    computeSecret: (peerPublicKey: TBuffer) => Uint8Array;
  };
  createHash: (algorithm: string) => Hash<TBuffer>;
  createHmac: (algorithm: string, key: TBuffer) => Hash<TBuffer>;
  hkdfSync: (
    digest: string,
    inputKey: TBuffer,
    salt: TBuffer,
    info: TBuffer,
    byteCount: number,
  ) => ArrayBuffer | Uint8Array;
  timingSafeEqual: (left: TBuffer, right: TBuffer) => boolean;
}

/** `bufferClass` must be the `Buffer` of `library`: its ECDH throws on any other byte array. */
export function createQuickCryptoProvider<TBuffer>(
  library: CryptoLibrary<NoInfer<TBuffer>>,
  bufferClass: { from: (bytes: Uint8Array) => TBuffer },
): CryptoProvider {
  const createBuffer = (bytes: Uint8Array) => bufferClass.from(bytes);
  const computeDigest = (hash: Hash<TBuffer>, data: Uint8Array) =>
    new Uint8Array(hash.update(createBuffer(data)).digest());

  return {
    generateRandomBytes: (byteCount) =>
      new Uint8Array(library.randomBytes(byteCount)),

    generateUuid: () => library.randomUUID(),

    encryptAesGcm(key, nonce, plaintext) {
      const cipher = library.createCipheriv(
        CIPHER_NAME,
        createBuffer(key),
        createBuffer(nonce),
        CIPHER_OPTIONS,
      );
      return concatBytes(
        cipher.update(createBuffer(plaintext)),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },

    decryptAesGcm(key, nonce, ciphertextWithTag) {
      // quick-crypto's setAuthTag accepts a short tag despite authTagLength.
      if (ciphertextWithTag.length < TAG_BYTES) return null;
      const decipher = library.createDecipheriv(
        CIPHER_NAME,
        createBuffer(key),
        createBuffer(nonce),
        CIPHER_OPTIONS,
      );
      decipher.setAuthTag(createBuffer(ciphertextWithTag.subarray(-TAG_BYTES)));
      const ciphertext = createBuffer(
        ciphertextWithTag.subarray(0, -TAG_BYTES),
      );
      try {
        return concatBytes(decipher.update(ciphertext), decipher.final());
      } catch {
        return null;
      }
    },

    computeSharedSecret(privateKey, peerPublicKey) {
      const ecdh = library.createECDH("prime256v1");
      ecdh.setPrivateKey(createBuffer(privateKey));
      return new Uint8Array(ecdh.computeSecret(createBuffer(peerPublicKey)));
    },

    computeSha256: (data) => computeDigest(library.createHash("sha256"), data),

    computeHmacSha256: (key, data) =>
      computeDigest(library.createHmac("sha256", createBuffer(key)), data),

    deriveHkdfSha256: (inputKey, salt, info, byteCount) =>
      new Uint8Array(
        library.hkdfSync(
          "sha256",
          createBuffer(inputKey),
          createBuffer(salt),
          createBuffer(info),
          byteCount,
        ),
      ),

    areBytesEqual: (left, right) =>
      left.length === right.length &&
      library.timingSafeEqual(createBuffer(left), createBuffer(right)),
  };
}
