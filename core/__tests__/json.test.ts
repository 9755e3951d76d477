import { describe, expect, it } from "vitest";
import { decodeUtf8, encodeUtf8 } from "@/core/encoding";
import {
  encodeJson,
  isFiniteNumber,
  isUint32,
  parseJsonObject,
} from "@/core/json";

describe("encodeJson", () => {
  it("writes compact JSON", () => {
    expect(decodeUtf8(encodeJson({ seq: 1, args: {} }))).toBe(
      '{"seq":1,"args":{}}',
    );
  });
});

describe("parseJsonObject", () => {
  it("parses an object", () => {
    expect(parseJsonObject(encodeUtf8('{"seq":1}'))).toEqual({ seq: 1 });
  });

  it.each(["", "{", "null", "[]", "1", '"text"'])(
    "returns null for %j",
    (text) => {
      expect(parseJsonObject(encodeUtf8(text))).toBeNull();
    },
  );
});

describe("isUint32", () => {
  it.each([0, 2 ** 32 - 1])("accepts %j", (value) => {
    expect(isUint32(value)).toBe(true);
  });

  it.each([-1, 1.5, 2 ** 32, "1", null])("rejects %j", (value) => {
    expect(isUint32(value)).toBe(false);
  });
});

describe("isFiniteNumber", () => {
  it.each([Number.NaN, Number.POSITIVE_INFINITY, "1", null])(
    "rejects %s",
    (value) => {
      expect(isFiniteNumber(value)).toBe(false);
    },
  );
});
