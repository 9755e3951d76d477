import { concatBytes } from "@noble/curves/utils.js";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import { MAX_VALUE_BYTES } from "@/domain/protocol/gatt";

export const CHALLENGE_PREFIX = 0x00;
export const CHALLENGE_BYTES = 16;

const FRAME_VERSION = 0x01;
const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES;
const MIN_FRAME_BYTES = HEADER_BYTES + TAG_BYTES;

/** Returns the challenge in `0x00 | challenge`, or null for any other value. */
export function parseChallenge(value: Uint8Array): Uint8Array | null {
  const isChallenge =
    value[0] === CHALLENGE_PREFIX && value.length === 1 + CHALLENGE_BYTES;
  return isChallenge ? value.subarray(1) : null;
}

export function isFrame(value: Uint8Array): boolean {
  return (
    value[0] === FRAME_VERSION &&
    value.length >= MIN_FRAME_BYTES &&
    value.length <= MAX_VALUE_BYTES
  );
}

/** Returns `0x01 | nonce | ciphertext | tag`. */
export function encryptFrame(
  crypto: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  const nonce = crypto.generateRandomBytes(NONCE_BYTES);
  const frame = concatBytes(
    Uint8Array.of(FRAME_VERSION),
    nonce,
    crypto.encryptAesGcm(key, nonce, plaintext),
  );
  if (frame.length > MAX_VALUE_BYTES) {
    throw new RangeError(
      `frame length ${frame.length} exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`,
    );
  }
  return frame;
}

/** `frame` must satisfy `isFrame`. Returns null if the tag check fails. */
export function decryptFrame(
  crypto: CryptoProvider,
  key: Uint8Array,
  frame: Uint8Array,
): Uint8Array | null {
  return crypto.decryptAesGcm(
    key,
    frame.subarray(1, HEADER_BYTES),
    frame.subarray(HEADER_BYTES),
  );
}
