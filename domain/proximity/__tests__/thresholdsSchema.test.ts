import { describe, expect, it } from "vitest";
import { thresholdsSchema } from "@/domain/proximity/thresholdsSchema";

describe("thresholdsSchema", () => {
  it.each([
    ["the defaults", -65, -85],
    ["a gap of 11 dB", -65, -76],
    ["both bounds", -30, -100],
  ])("accepts %s", (_title, unlockRssi, lockRssi) => {
    expect(thresholdsSchema.isValidSync({ unlockRssi, lockRssi })).toBe(true);
  });

  it.each([
    ["a gap of 10 dB", -65, -75],
    ["swapped thresholds", -85, -65],
    ["unlockRssi above −30", -29, -85],
    ["lockRssi below −100", -65, -101],
    ["a fraction", -65.5, -85],
    ["a missing value", undefined, -85],
  ])("rejects %s", (_title, unlockRssi, lockRssi) => {
    expect(thresholdsSchema.isValidSync({ unlockRssi, lockRssi })).toBe(false);
  });
});
