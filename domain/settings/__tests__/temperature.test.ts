import { describe, expect, it } from "vitest";
import {
  convertFromCelsius,
  convertToCelsius,
  formatDegrees,
  formatTemperature,
  formatTemperatureLimit,
  formatTemperatureValue,
} from "@/domain/settings/temperature";

const EQUIVALENT_TEMPERATURES = [
  { tempC: -40, tempF: -40 },
  { tempC: 0, tempF: 32 },
  { tempC: 45, tempF: 113 },
];

describe("convertFromCelsius", () => {
  it.each(EQUIVALENT_TEMPERATURES)(
    "converts $tempC °C to $tempF °F",
    ({ tempC, tempF }) => {
      expect(convertFromCelsius(tempC, "fahrenheit")).toBe(tempF);
    },
  );

  it("leaves °C unchanged", () => {
    expect(convertFromCelsius(22.5, "celsius")).toBe(22.5);
  });
});

describe("convertToCelsius", () => {
  it.each(EQUIVALENT_TEMPERATURES)(
    "converts $tempF °F to $tempC °C",
    ({ tempC, tempF }) => {
      expect(convertToCelsius(tempF, "fahrenheit")).toBe(tempC);
    },
  );

  it("leaves °C unchanged", () => {
    expect(convertToCelsius(22.5, "celsius")).toBe(22.5);
  });
});

describe("formatTemperatureValue", () => {
  it("shows °C with one decimal", () => {
    expect(formatTemperatureValue(22, "celsius")).toBe("22.0");
  });

  it("rounds °F to a whole degree", () => {
    expect(formatTemperatureValue(22.6, "fahrenheit")).toBe("73");
  });

  it("uses a minus sign below zero", () => {
    expect(formatTemperatureValue(-3.5, "celsius")).toBe("−3.5");
  });

  it.each([
    [-0.04, "celsius", "0.0"],
    [-18, "fahrenheit", "0"],
  ] as const)(
    "shows no negative zero for %d in %s",
    (tempC, unit, expected) => {
      expect(formatTemperatureValue(tempC, unit)).toBe(expected);
    },
  );
});

describe("formatDegrees", () => {
  it("omits the unit's letter", () => {
    expect(formatDegrees(20, "fahrenheit")).toBe("68°");
  });
});

describe("formatTemperature", () => {
  it.each([
    ["celsius", "47.0 °C"],
    ["fahrenheit", "117 °F"],
  ] as const)("appends the symbol of %s", (unit, expected) => {
    expect(formatTemperature(47, unit)).toBe(expected);
  });
});

describe("formatTemperatureLimit", () => {
  it("omits a zero decimal", () => {
    expect(formatTemperatureLimit(40, "celsius")).toBe("40 °C");
  });

  it("keeps any other decimal", () => {
    expect(formatTemperatureLimit(37.8, "celsius")).toBe("37.8 °C");
  });
});
