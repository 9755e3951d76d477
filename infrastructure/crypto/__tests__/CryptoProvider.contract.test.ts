import nodeCrypto from "node:crypto";
import { bytesToHex, hexToBytes } from "@noble/curves/utils.js";
import { describe, expect, it } from "vitest";
import { encodeUtf8 } from "@/core/encoding";
import { createNobleCryptoProvider } from "@/dev/crypto/createNobleCryptoProvider";
import { corruptValue } from "@/dev/module/corruptValue";
import {
  deriveGenerator,
  derivePairingSecrets,
  derivePublicKey,
  generatePrivateKey,
} from "@/domain/protocol/cpace";
import { decryptFrame, encryptFrame } from "@/domain/protocol/frames";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import vectors from "@/test/fixtures/protocol-vectors.json";

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);

describe.each(vectors.pairings)("pairing vector $code", (vector) => {
  const sid = hexToBytes(vector.sid);

  it("reproduces the generator", () => {
    expect(deriveGenerator(vector.code, sid).toHex(false)).toBe(
      vector.generator,
    );
  });

  it.each(["phone", "module"] as const)(
    "reproduces the %s's public key",
    (side) => {
      const publicKey = derivePublicKey(
        vector.code,
        sid,
        hexToBytes(vector[`${side}PrivateKey`]),
      );

      expect(bytesToHex(publicKey)).toBe(vector[`${side}PublicKey`]);
    },
  );
});

describe.each([
  [
    "the quick-crypto adapter on node:crypto",
    createQuickCryptoProvider(nodeCrypto, Buffer),
  ],
  ["the noble adapter", createNobleCryptoProvider()],
])("%s", (_name, crypto) => {
  describe.each(vectors.pairings)("pairing vector $code", (vector) => {
    it.each([
      ["phone", "module"],
      ["module", "phone"],
    ] as const)("reproduces the %s's shared secret", (side, peer) => {
      const sharedSecret = crypto.computeSharedSecret(
        hexToBytes(vector[`${side}PrivateKey`]),
        hexToBytes(vector[`${peer}PublicKey`]),
      );

      expect(bytesToHex(sharedSecret)).toBe(vector.sharedSecret);
    });

    it("reproduces the secrets derived from the ISK", () => {
      const secrets = derivePairingSecrets(crypto, {
        sid: hexToBytes(vector.sid),
        sharedSecret: hexToBytes(vector.sharedSecret),
        phonePublicKey: hexToBytes(vector.phonePublicKey),
        modulePublicKey: hexToBytes(vector.modulePublicKey),
      });

      expect(secrets).toEqual({
        phoneMac: hexToBytes(vector.phoneMac),
        moduleMac: hexToBytes(vector.moduleMac),
        frameKey: hexToBytes(vector.frameKey),
      });
    });
  });

  describe.each(vectors.frames)("frame vector $nonce", (vector) => {
    const key = hexToBytes(vector.key);

    it("encrypts to the frame", () => {
      const fixedNonceCrypto = {
        ...crypto,
        generateRandomBytes: () => hexToBytes(vector.nonce),
      };

      const frame = encryptFrame(
        fixedNonceCrypto,
        key,
        encodeUtf8(vector.plaintext),
      );

      expect(bytesToHex(frame)).toBe(vector.frame);
    });

    it("decrypts to the plaintext", () => {
      const plaintext = decryptFrame(crypto, key, hexToBytes(vector.frame));

      expect(plaintext).toEqual(encodeUtf8(vector.plaintext));
    });
  });

  it("fails the tag check for a change in any byte", () => {
    const ciphertext = crypto.encryptAesGcm(KEY, NONCE, encodeUtf8("unlock"));

    const results = Array.from(ciphertext, (_byte, index) =>
      crypto.decryptAesGcm(KEY, NONCE, corruptValue(ciphertext, index)),
    );

    expect(new Set(results)).toEqual(new Set([null]));
  });

  it.each([0, 4, 12, 15])(
    "rejects a correct tag truncated to %i bytes",
    (byteCount) => {
      const tag = crypto.encryptAesGcm(KEY, NONCE, new Uint8Array());

      expect(
        crypto.decryptAesGcm(KEY, NONCE, tag.subarray(0, byteCount)),
      ).toBeNull();
    },
  );

  it.each([
    ["off the curve", new Uint8Array(65).fill(4)],
    ["the identity", Uint8Array.of(0)],
    ["all zeros", new Uint8Array(65)],
  ])("throws for a peer public key that is %s", (_description, publicKey) => {
    const privateKey = generatePrivateKey(crypto);

    expect(() => crypto.computeSharedSecret(privateKey, publicKey)).toThrow();
  });

  it.each([
    [[1, 2], true],
    [[1, 3], false],
    [[1], false],
  ])("compares [1,2] with %j as %s", (bytes, expected) => {
    expect(
      crypto.areBytesEqual(Uint8Array.of(1, 2), Uint8Array.from(bytes)),
    ).toBe(expected);
  });

  it("generates a new private key each time", () => {
    expect(generatePrivateKey(crypto)).not.toEqual(generatePrivateKey(crypto));
  });

  it("generates a version 4 UUID", () => {
    expect(crypto.generateUuid()).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
    );
  });
});
