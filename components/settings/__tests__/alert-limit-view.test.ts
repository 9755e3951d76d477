import { describe, expect, it } from "vitest";
import {
  getLimitFieldView,
  getLimitRowView,
} from "@/components/settings/alert-limit-view";
import { translator } from "@/test/launchApp";
import { LIMIT_CONTEXTS } from "@/test/limitContexts";

const { t } = translator;
const DEFAULT_RULE = { enabled: true, threshold: null };

describe("getLimitRowView", () => {
  it.each([
    ["volts", "Below 11.8 V"],
    ["celsius", "Above 45 °C"],
    ["fahrenheit", "Above 113 °F"],
    ["minutes", "After 20 min"],
  ] as const)("shows the default limit in %s", (unit, expected) => {
    const view = getLimitRowView(t, DEFAULT_RULE, LIMIT_CONTEXTS[unit]);

    expect(view.subtitle).toBe(expected);
  });

  it("shows an edited limit", () => {
    const rule = { enabled: true, threshold: 37.8 };

    const view = getLimitRowView(t, rule, LIMIT_CONTEXTS.celsius);

    expect(view.subtitle).toBe("Above 37.8 °C");
  });

  it("shows Off instead of the limit of a disabled rule", () => {
    const rule = { enabled: false, threshold: 12 };

    const view = getLimitRowView(t, rule, LIMIT_CONTEXTS.volts);

    expect(view.subtitle).toBe("Off");
  });

  it.each([
    ["petrol", "Engine left running"],
    ["electric", "Left in ready mode"],
    ["hybrid", "Left in ready mode"],
  ] as const)("titles the engine rule for %s as %j", (fuelType, expected) => {
    const context = { ...LIMIT_CONTEXTS.minutes, fuelType };

    const view = getLimitRowView(t, DEFAULT_RULE, context);

    expect(view.title).toBe(expected);
  });
});

describe("getLimitFieldView", () => {
  it("describes a valid field in the chosen unit", () => {
    expect(getLimitFieldView(t, LIMIT_CONTEXTS.fahrenheit, undefined)).toEqual({
      label: "Alert above (°F)",
      rangeHint: "From 77 to 158 °F",
      defaultHint: "Default 113 °F",
      error: undefined,
    });
  });

  it.each([
    ["notNumber", "Enter a number, such as 11.8."],
    ["notInteger", "Enter a whole number."],
    ["tooManyDecimals", "Use one decimal place at most."],
    ["outOfRange", "Enter a limit from 10.0 to 13.0 V."],
  ])("translates the error %s", (errorCode, expected) => {
    const view = getLimitFieldView(t, LIMIT_CONTEXTS.volts, errorCode);

    expect(view.error).toBe(expected);
  });
});
