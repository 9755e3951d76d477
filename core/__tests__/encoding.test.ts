import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from "@/core/encoding";

describe("base64", () => {
  it("uses the padded standard alphabet", () => {
    expect(encodeBase64(Uint8Array.of(0xfb, 0xff))).toBe("+/8=");
  });

  it("round-trips any bytes", () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
      }),
    );
  });

  it("throws on text outside the alphabet", () => {
    expect(() => decodeBase64("-_8=")).toThrow();
  });
});

describe("UTF-8", () => {
  it("round-trips text in any script", () => {
    expect(decodeUtf8(encodeUtf8("Zoë 青 🚗"))).toBe("Zoë 青 🚗");
  });
});
