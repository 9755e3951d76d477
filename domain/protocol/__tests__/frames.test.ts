import { describe, expect, it } from "vitest";
import { createNobleCryptoProvider } from "@/dev/crypto/createNobleCryptoProvider";
import {
  decryptFrame,
  encryptFrame,
  isFrame,
  parseChallenge,
} from "@/domain/protocol/frames";

const crypto = createNobleCryptoProvider();
const KEY = new Uint8Array(32).fill(1);

function createValue(prefix: number, byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).fill(9).fill(prefix, 0, 1);
}

describe("parseChallenge", () => {
  it("returns the 16 bytes after the prefix", () => {
    expect(parseChallenge(createValue(0, 17))).toEqual(
      new Uint8Array(16).fill(9),
    );
  });

  it.each([
    [0, 0],
    [0, 16],
    [0, 18],
    [1, 17],
  ])("returns null for prefix %i with length %i", (prefix, byteCount) => {
    expect(parseChallenge(createValue(prefix, byteCount))).toBeNull();
  });
});

describe("isFrame", () => {
  it.each([
    [1, 28, false],
    [1, 29, true],
    [1, 182, true],
    [1, 183, false],
    [2, 1, false],
    [2, 100, false],
  ])(
    "for prefix %i with length %i returns %s",
    (prefix, byteCount, expected) => {
      expect(isFrame(createValue(prefix, byteCount))).toBe(expected);
    },
  );
});

describe("encryptFrame", () => {
  it("uses a new nonce for each frame", () => {
    const firstFrame = encryptFrame(crypto, KEY, new Uint8Array());

    const secondFrame = encryptFrame(crypto, KEY, new Uint8Array());

    expect(secondFrame.subarray(1, 13)).not.toEqual(firstFrame.subarray(1, 13));
  });

  it("throws if the frame would not fit one value", () => {
    expect(() => encryptFrame(crypto, KEY, new Uint8Array(154))).toThrow(
      "frame length 183 exceeds MAX_VALUE_BYTES (182)",
    );
  });
});

describe("decryptFrame", () => {
  it("returns null under another key", () => {
    const frame = encryptFrame(crypto, KEY, Uint8Array.of(1));

    expect(decryptFrame(crypto, new Uint8Array(32), frame)).toBeNull();
  });
});
