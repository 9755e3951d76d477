import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { REDACTED, redactText } from "@/infrastructure/diagnostics/redactText";

const KEY_ENCODINGS: Record<string, (key: Uint8Array) => string> = {
  hex: (key) => Buffer.from(key).toString("hex"),
  base64: (key) => Buffer.from(key).toString("base64"),
  base64url: (key) => Buffer.from(key).toString("base64url"),
  "URL-encoded base64": (key) =>
    encodeURIComponent(Buffer.from(key).toString("base64")),
  "decimal bytes": (key) => key.join(", "),
  "hex bytes": (key) =>
    Array.from(key, (byte) => `0x${byte.toString(16)}`).join(" "),
  JSON: (key) => JSON.stringify(key),
  "nested JSON": (key) => JSON.stringify(JSON.stringify(key)),
};

describe("redactText", () => {
  it.each(Object.entries(KEY_ENCODINGS))(
    "leaves no character of a key in %s",
    (_name, encodeKey) => {
      const keys = fc.sample(fc.uint8Array({ minLength: 32, maxLength: 32 }), {
        seed: 1,
        numRuns: 200,
      });

      const redactedTexts = keys.map((key) =>
        redactText(encodeKey(key), ["a"]),
      );

      expect(redactedTexts.join("").replaceAll(REDACTED, "")).not.toMatch(/\w/);
    },
  );

  it.each([
    "482913",
    "482 913",
    "482-913",
    "51.50735",
    "-0.12776",
    "AB12 CDE",
    "C4:7F:51:0A:9B:02",
  ])("redacts %s by pattern", (secret) => {
    expect(redactText(`got ${secret}.`, [])).toBe(`got ${REDACTED}.`);
  });

  it("redacts the coordinates in a directions URL", () => {
    const text = redactText(
      "https://maps.apple.com/?daddr=51.507350,-0.127760&dirflg=w",
      [],
    );

    expect(text).not.toMatch(/\d/);
  });

  it.each([
    "O'Brien's 🚗",
    "車",
    "a'); DROP TABLE vehicles;",
    "C++ (new) [v2]?",
    "\\",
    ".*",
    "Bay 123456 north",
  ])("redacts the private text %s literally", (name) => {
    expect(redactText(`got ${name}!`, [name])).toBe(`got ${REDACTED}!`);
  });

  it.each([
    ["M-XY 42", "mxy42"],
    ['The "Beast"', 'The \\"Beast\\"'],
    ["Level 2, row F", "Level%202%2C%20row%20F"],
  ])("redacts %s when it is written as %s", (privateText, text) => {
    expect(redactText(text, [privateText])).toBe(REDACTED);
  });

  it("keeps a technical message", () => {
    const message = "frame length 300 exceeds MAX_FRAME_BYTES (244) at 12.4 V";

    expect(redactText(message, ["Blue hatch", "", " "])).toBe(message);
  });
});
