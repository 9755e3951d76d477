import { describe, expect, it } from "vitest";
import {
  formatReadingTime,
  summariseSeries,
} from "@/components/status/reading-text-view";
import { DAY_MS, HOUR_MS } from "@/core/durations";
import type { ReadingKind } from "@/domain/readings/Reading";
import { translator } from "@/test/launchApp";

const { t } = translator;
const NOW = Date.parse("2026-01-15T12:00:00Z");

/** `values` are an hour apart, from 08:00. */
function summariseValues(
  kind: ReadingKind,
  values: number[],
  limit: number | null = null,
): string {
  const points = values.map((value, index) => ({
    value,
    at: NOW + (index - 4) * HOUR_MS,
  }));
  return summariseSeries(
    { t, fuelType: "petrol", unit: "celsius" },
    { kind, points, fromAt: NOW - DAY_MS, toAt: NOW },
    limit,
  );
}

describe("summariseSeries", () => {
  it.each<[ReadingKind, number[], string]>([
    ["fuelPct", [], "Fuel, last 24 hours: no readings"],
    ["fuelPct", [63, 63], "Fuel, last 24 hours: 63 %"],
    [
      "interiorTempC",
      [4, -2.5, 20],
      "Interior, last 24 hours: from −2.5 °C to 20.0 °C",
    ],
    ["locked", [1, 1], "Doors, last 24 hours: Locked"],
    [
      "engineOn",
      [0, 1, 0],
      "Engine, last 24 hours: changed 2 times, most recently 10:00",
    ],
  ])("summarises %s readings of %j", (kind, values, expectedSummary) => {
    expect(summariseValues(kind, values)).toBe(expectedSummary);
  });

  it("states the alert limit", () => {
    expect(summariseValues("batteryV", [12.4], 11.8)).toBe(
      "12 V battery, last 24 hours: 12.4 V. Alert limit 11.8 V",
    );
  });
});

describe("formatReadingTime", () => {
  it("marks a time before midnight as yesterday", () => {
    expect(formatReadingTime(t, NOW - 13 * HOUR_MS, NOW)).toBe(
      "yesterday 23:00",
    );
  });
});
