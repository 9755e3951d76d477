import { describe, expect, it } from "vitest";
import { getHeadline, unwrapAngle } from "@/components/locate/guidance-view";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();

function getDirectionHeadline(distanceM: number, bearingDeg: number) {
  return getHeadline(t, { kind: "direction", distanceM, bearingDeg }, true);
}

describe("getHeadline", () => {
  it.each([
    [42, "42", "m"],
    [143, "140", "m"],
    [994, "990", "m"],
    [996, "1.0", "km"],
    [1440, "1.4", "km"],
    [9960, "10", "km"],
    [300_200, "300", "km"],
  ])("writes %i m as %s %s", (distanceM, value, unit) => {
    expect(getDirectionHeadline(distanceM, 0)).toEqual({
      value,
      unit: `${unit} north`,
    });
  });

  it.each([
    [22, "north"],
    [23, "north-east"],
    [90, "east"],
    [135, "south-east"],
    [180, "south"],
    [225, "south-west"],
    [270, "west"],
    [337, "north-west"],
    [359, "north"],
  ])("names a bearing of %i° %s", (bearingDeg, direction) => {
    expect(getDirectionHeadline(50, bearingDeg)).toMatchObject({
      unit: `m ${direction}`,
    });
  });

  it("gives the upper bound of an imprecise distance", () => {
    expect(
      getHeadline(t, { kind: "imprecise", maxDistanceM: 2140 }, true),
    ).toEqual({ message: "Within 2.1 km of you" });
  });

  it("does not announce a search if the phone cannot be located", () => {
    expect(getHeadline(t, { kind: "noFix" }, false)).toEqual({
      message: "Last parked here",
    });
  });
});

describe("unwrapAngle", () => {
  it.each([
    [0, 90, 90],
    [350, 10, 370],
    [10, 350, -10],
    [725, -10, 710],
    [-350, 20, -340],
  ])(
    "turns from %i° towards %i° by ending at %i°",
    (currentDeg, targetDeg, expectedDeg) => {
      expect(unwrapAngle(currentDeg, targetDeg)).toBe(expectedDeg);
    },
  );
});
