import { describe, expect, it } from "vitest";
import { decodeUtf8, encodeBase64 } from "@/core/encoding";
import { encodeJson } from "@/core/json";
import { MAX_VALUE_BYTES } from "@/domain/protocol/gatt";
import {
  encodePairingMessage,
  type PairingMessage,
  parsePairingMessage,
} from "@/domain/protocol/pairingMessages";

const MESSAGES: PairingMessage[] = [
  { t: "hello", sid: new Uint8Array(16).fill(1) },
  { t: "key", pub: new Uint8Array(65).fill(2) },
  { t: "confirm", mac: new Uint8Array(32).fill(3) },
  { t: "error", err: "BAD_CODE", remainingAttempts: 2 },
  { t: "error", err: "LOCKED_OUT", retryAfterSeconds: 60 },
];

describe("encodePairingMessage", () => {
  it("writes bytes as base64", () => {
    const value = encodePairingMessage({ t: "hello", sid: new Uint8Array(16) });

    expect(decodeUtf8(value)).toBe(
      '{"t":"hello","sid":"AAAAAAAAAAAAAAAAAAAAAA=="}',
    );
  });

  it.each(MESSAGES)("fits $t in one value", (message) => {
    expect(encodePairingMessage(message).length).toBeLessThanOrEqual(
      MAX_VALUE_BYTES,
    );
  });
});

describe("parsePairingMessage", () => {
  it.each(MESSAGES)("round-trips $t", (message) => {
    expect(parsePairingMessage(encodePairingMessage(message))).toEqual(message);
  });

  it.each([
    ["a short sid", { t: "hello", sid: encodeBase64(new Uint8Array(15)) }],
    ["a compressed point", { t: "key", pub: encodeBase64(new Uint8Array(33)) }],
    ["invalid base64", { t: "confirm", mac: "***" }],
    ["a missing field", { t: "confirm" }],
    ["an error without err", { t: "error" }],
    ["an unknown type", { t: "welcome" }],
  ])("rejects %s", (_description, json) => {
    expect(parsePairingMessage(encodeJson(json))).toBeNull();
  });

  it("keeps an error whose extra field is invalid", () => {
    const value = encodeJson({
      t: "error",
      err: "LOCKED_OUT",
      retryAfterSeconds: -1,
    });

    expect(parsePairingMessage(value)).toEqual({
      t: "error",
      err: "LOCKED_OUT",
    });
  });
});
