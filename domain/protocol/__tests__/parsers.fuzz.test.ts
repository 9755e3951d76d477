import nodeCrypto from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { boolean, mixed, number, object, string } from "yup";
import { encodeBase64, encodeUtf8 } from "@/core/encoding";
import {
  decryptFrame,
  encryptFrame,
  isFrame,
  parseChallenge,
} from "@/domain/protocol/frames";
import { parseModuleMessage } from "@/domain/protocol/messages";
import { parsePairingMessage } from "@/domain/protocol/pairingMessages";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import vectors from "@/test/fixtures/protocol-vectors.json";

const crypto = createQuickCryptoProvider(nodeCrypto, Buffer);
const KEY = new Uint8Array(32).fill(1);
const MAX_PLAINTEXT_BYTES = 153;

fc.configureGlobal({ seed: 1, numRuns: 2000 });

// The schemas restate the protocol independently of the parsers.
const uint32 = number()
  .integer()
  .min(0)
  .lessThan(2 ** 32);
const finite = number().min(-Number.MAX_VALUE).max(Number.MAX_VALUE);
const flag = boolean().defined();
const text = string().defined();
const createBytesSchema = (byteCount: number) =>
  mixed().test(
    (value) => value instanceof Uint8Array && value.length === byteCount,
  );
const SCHEMAS = {
  reply: object({ seq: uint32.defined(), ok: flag, err: string() }),
  syncReply: object({
    seq: uint32.defined(),
    id: text,
    rx: uint32.defined(),
    tx: uint32.defined(),
  }),
  state: object({
    seq: uint32,
    locked: flag,
    engine: flag,
    lights: flag,
    doors: flag,
    bv: finite.defined(),
    cabin: finite.defined(),
    fuel: finite,
  }),
  event: object({ seq: uint32, e: text, ts: uint32 }),
  hello: object({ sid: createBytesSchema(16) }),
  key: object({ pub: createBytesSchema(65) }),
  confirm: object({ mac: createBytesSchema(32) }),
  error: object({
    err: text,
    remainingAttempts: uint32,
    retryAfterSeconds: uint32,
  }),
};

const arbitraryBytes = fc.uint8Array({ maxLength: 200, size: "max" });
const arbitraryValue = fc
  .tuple(fc.nat(2), arbitraryBytes)
  .map(([prefix, bytes]) => Uint8Array.of(prefix, ...bytes));

/** Arbitrary bytes, arbitrary JSON, or one of `messages` with one field replaced or removed. */
function createPlaintextArbitrary(messages: object[]) {
  const fieldValue = fc.oneof(
    fc.constant(undefined),
    fc.integer(),
    fc.double(),
    fc.base64String(),
    fc.jsonValue(),
  );
  const mutatedJson = fc
    .constantFrom(...messages)
    .chain((message) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(message)), fieldValue)
        .map(([name, value]) => JSON.stringify({ ...message, [name]: value })),
    );
  return fc.oneof(arbitraryBytes, fc.json().map(encodeUtf8), {
    arbitrary: mutatedJson.map(encodeUtf8),
    weight: 4,
  });
}

function authenticateValue(value: Uint8Array): Uint8Array | null {
  return isFrame(value) ? decryptFrame(crypto, KEY, value) : null;
}

describe("the frame parser", () => {
  it("authenticates no arbitrary value", () => {
    fc.assert(
      fc.property(arbitraryValue, (value) => {
        expect(authenticateValue(value)).toBeNull();
      }),
    );
  });

  it("returns only 16-byte challenges", () => {
    fc.assert(
      fc.property(arbitraryValue, (value) => {
        expect(parseChallenge(value)?.length).toBeOneOf([16, undefined]);
      }),
    );
  });

  const frame = encryptFrame(crypto, KEY, encodeUtf8('{"seq":1,"ok":true}'));

  it("authenticates no frame with a changed byte", () => {
    fc.assert(
      fc.property(
        fc.nat(frame.length - 1),
        fc.integer({ min: 1, max: 255 }),
        (index, mask) => {
          expect(
            authenticateValue(frame.with(index, frame[index] ^ mask)),
          ).toBeNull();
        },
      ),
    );
  });

  it("authenticates no truncated frame", () => {
    fc.assert(
      fc.property(fc.nat(frame.length - 1), (byteCount) => {
        expect(authenticateValue(frame.subarray(0, byteCount))).toBeNull();
      }),
    );
  });
});

describe("the message parser", () => {
  it("returns null or a valid message for any authenticated plaintext", () => {
    const messages = vectors.frames.map(({ plaintext }) =>
      JSON.parse(plaintext),
    );

    fc.assert(
      fc.property(createPlaintextArbitrary(messages), (plaintext) => {
        const frame = encryptFrame(
          crypto,
          KEY,
          plaintext.subarray(0, MAX_PLAINTEXT_BYTES),
        );

        const message = parseModuleMessage(
          authenticateValue(frame) ?? expect.unreachable(),
        );

        expect(
          message === null ||
            SCHEMAS[message.type].isValidSync(message, { strict: true }),
        ).toBe(true);
      }),
    );
  });
});

describe("the pairing parser", () => {
  it("returns null or a valid message for any value", () => {
    const messages = [
      { t: "hello", sid: encodeBase64(new Uint8Array(16)) },
      { t: "key", pub: encodeBase64(new Uint8Array(65)) },
      { t: "confirm", mac: encodeBase64(new Uint8Array(32)) },
      {
        t: "error",
        err: "BAD_CODE",
        remainingAttempts: 2,
        retryAfterSeconds: 60,
      },
    ];

    fc.assert(
      fc.property(createPlaintextArbitrary(messages), (value) => {
        const message = parsePairingMessage(value);

        expect(
          message === null ||
            SCHEMAS[message.t].isValidSync(message, { strict: true }),
        ).toBe(true);
      }),
    );
  });
});
