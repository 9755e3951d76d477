import { describe, expect, it } from "vitest";
import { encodeUtf8 } from "@/core/encoding";
import { encodeJson } from "@/core/json";
import { parseModuleMessage } from "@/domain/protocol/messages";

const STATE_FIELDS = {
  locked: true,
  engine: false,
  lights: false,
  doors: false,
  bv: 12.4,
  cabin: 22.5,
};
const STATE = { t: "state", ...STATE_FIELDS };

describe("parseModuleMessage", () => {
  it.each([
    ["reply", undefined, { seq: 7, ok: true }],
    ["reply", undefined, { seq: 7, ok: false, err: "FUTURE_CODE" }],
    ["state", "state", STATE_FIELDS],
    ["state", "state", { ...STATE_FIELDS, fuel: 63, seq: 9 }],
    ["event", "event", { e: "bad_auth" }],
    ["event", "event", { e: "auto_lock", ts: 1718000000, seq: 9 }],
  ])("parses a %s with t %s from %j", (type, t, fields) => {
    expect(parseModuleMessage(encodeJson({ t, ...fields }))).toEqual({
      type,
      ...fields,
    });
  });

  it("parses a sync reply", () => {
    const fields = { seq: 7, id: "ZhHQcSJw6QHbruLR", rx: 7, tx: 90 };

    expect(parseModuleMessage(encodeJson({ ok: true, ...fields }))).toEqual({
      type: "syncReply",
      ...fields,
    });
  });

  it("ignores an unknown field", () => {
    expect(parseModuleMessage(encodeJson({ ...STATE, tyres: 2.4 }))).toEqual({
      type: "state",
      ...STATE_FIELDS,
    });
  });

  it.each(Object.keys(STATE_FIELDS))(
    "rejects a state without %s",
    (fieldName) => {
      expect(
        parseModuleMessage(encodeJson({ ...STATE, [fieldName]: undefined })),
      ).toBeNull();
    },
  );

  it.each([
    ["a reflected command", { seq: 7, cmd: "lock", args: {}, ts: 1 }],
    [
      "an unknown type with a reply's fields",
      { t: "selfTest", seq: 7, ok: true },
    ],
    ["a reply without seq", { ok: true }],
    ["a rejection without err", { seq: 7, ok: false }],
    ["a reply whose ok is not boolean", { seq: 7, ok: 1 }],
    ["a seq above uint32", { ...STATE, seq: 2 ** 32 }],
    ["a fuel level that is text", { ...STATE, fuel: "63" }],
    ["an event without e", { t: "event" }],
    ["an event with a negative ts", { t: "event", e: "bad_auth", ts: -1 }],
  ])("rejects %s", (_description, json) => {
    expect(parseModuleMessage(encodeJson(json))).toBeNull();
  });

  it("rejects a number that overflows to infinity", () => {
    const text = JSON.stringify(STATE).replace("12.4", "1e999");

    expect(parseModuleMessage(encodeUtf8(text))).toBeNull();
  });
});
