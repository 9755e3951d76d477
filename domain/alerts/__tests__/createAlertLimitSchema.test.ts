import { describe, expect, it } from "vitest";
import {
  createAlertLimitInput,
  formatLimitValue,
  type LimitContext,
  parseAlertLimitInput,
} from "@/domain/alerts/createAlertLimitSchema";
import { LIMIT_CONTEXTS } from "@/test/limitContexts";

function parseThreshold(limit: string, context: LimitContext): number | null {
  const input = { enabled: true, limit, initialThreshold: null };
  return parseAlertLimitInput(input, context).threshold;
}

describe("parseAlertLimitInput", () => {
  it.each([
    ["12.1", "volts", 12.1],
    ["12,1", "volts", 12.1],
    [" 12. ", "volts", 12],
    ["12.10", "volts", 12.1],
    ["10", "volts", 10],
    ["13", "volts", 13],
    ["40,5", "celsius", 40.5],
    ["77", "fahrenheit", 25],
    ["100", "fahrenheit", 37.8],
    ["158", "fahrenheit", 70],
    ["1", "minutes", 1],
    ["120", "minutes", 120],
  ] as const)("stores %j %s as %d", (limit, unit, expected) => {
    expect(parseThreshold(limit, LIMIT_CONTEXTS[unit])).toBe(expected);
  });

  it.each([
    ["", "volts", "notNumber"],
    ["twelve", "volts", "notNumber"],
    ["12 V", "volts", "notNumber"],
    ["1 2", "volts", "notNumber"],
    ["1e1", "volts", "notNumber"],
    ["11,5,0", "volts", "notNumber"],
    ["11.85", "volts", "tooManyDecimals"],
    ["9.9", "volts", "outOfRange"],
    ["13.1", "volts", "outOfRange"],
    ["-30", "celsius", "outOfRange"],
    ["113", "celsius", "outOfRange"],
    ["76", "fahrenheit", "outOfRange"],
    ["159", "fahrenheit", "outOfRange"],
    ["100.5", "fahrenheit", "notInteger"],
    ["0", "minutes", "outOfRange"],
    ["2,5", "minutes", "notInteger"],
  ] as const)("rejects %j %s as %s", (limit, unit, errorCode) => {
    expect(() => parseThreshold(limit, LIMIT_CONTEXTS[unit])).toThrow(
      errorCode,
    );
  });

  it.each(["11.8", "11,80"])(
    "keeps the default when the limit is still %j",
    (limit) => {
      expect(parseThreshold(limit, LIMIT_CONTEXTS.volts)).toBeNull();
    },
  );

  it("keeps an edited threshold that equals the default", () => {
    const rule = { enabled: true, threshold: 11.8 };
    const input = createAlertLimitInput(rule, LIMIT_CONTEXTS.volts);

    expect(parseAlertLimitInput(input, LIMIT_CONTEXTS.volts)).toEqual(rule);
  });

  it("does not round an unchanged °C threshold through °F", () => {
    const rule = { enabled: false, threshold: 40.2 };
    const input = createAlertLimitInput(rule, LIMIT_CONTEXTS.fahrenheit);

    expect(parseAlertLimitInput(input, LIMIT_CONTEXTS.fahrenheit)).toEqual(
      rule,
    );
  });

  it("does not convert volts when the temperature unit is °F", () => {
    const context: LimitContext = {
      ...LIMIT_CONTEXTS.volts,
      temperatureUnit: "fahrenheit",
    };

    expect(parseThreshold("12.1", context)).toBe(12.1);
  });
});

describe("formatLimitValue", () => {
  it("returns every valid °F limit as it was typed", () => {
    const context = LIMIT_CONTEXTS.fahrenheit;
    const typedLimits = Array.from(
      { length: 82 },
      (_, index) => `${77 + index}`,
    );

    const displayedLimits = typedLimits.map((limit) =>
      formatLimitValue(parseThreshold(limit, context), context),
    );

    expect(displayedLimits).toEqual(typedLimits);
  });

  it("shows volts with one decimal", () => {
    expect(formatLimitValue(12, LIMIT_CONTEXTS.volts)).toBe("12.0");
  });
});
