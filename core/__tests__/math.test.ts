import { expect, it } from "vitest";
import { clampValue, computeMean, roundToTenth } from "@/core/math";

it.each([
  [-120, -100],
  [-55, -55],
  [0, -30],
])("clampValue limits %i to %i", (value, expected) => {
  expect(clampValue(value, -100, -30)).toBe(expected);
});

it("computeMean returns the arithmetic mean", () => {
  expect(computeMean([-50, -60, -85])).toBe(-65);
});

it.each([
  [0.1 + 0.2, 0.3],
  [12.46, 12.5],
  [-3.14, -3.1],
])("roundToTenth rounds %d to %d", (value, expected) => {
  expect(roundToTenth(value)).toBe(expected);
});
