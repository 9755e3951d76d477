import { describe, expect, it } from "vitest";
import { findAdjacentStep } from "@/domain/permissions/onboardingSteps";

describe("findAdjacentStep", () => {
  it.each([
    ["welcome", "bluetooth"],
    ["bluetooth", "location"],
    ["location", "backgroundLocation"],
    ["backgroundLocation", "notifications"],
    ["notifications", null],
  ] as const)("follows %s with %s", (step, expectedStep) => {
    expect(findAdjacentStep(step, "next", true)).toBe(expectedStep);
  });

  it("skips background location forwards without location", () => {
    expect(findAdjacentStep("location", "next", false)).toBe("notifications");
  });

  it("skips background location backwards without location", () => {
    expect(findAdjacentStep("notifications", "previous", false)).toBe(
      "location",
    );
  });

  it("has no step before the welcome", () => {
    expect(findAdjacentStep("welcome", "previous", true)).toBeNull();
  });
});
