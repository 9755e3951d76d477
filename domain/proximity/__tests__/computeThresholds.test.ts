import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { computeThresholds } from "@/domain/proximity/computeThresholds";
import { thresholdsSchema } from "@/domain/proximity/thresholdsSchema";

describe("computeThresholds", () => {
  it.each([
    ["sets unlockRssi 8 dB below doorRssi", -50, -80, -58, -83],
    ["keeps unlockRssi 13 dB above farRssi", -62, -80, -67, -83],
    ["accepts an unlockRssi equal to doorRssi", -67, -80, -67, -83],
    ["clamps weak signals", -85, -105, -89, -100],
    ["clamps strong signals", -15, -35, -30, -41],
    ["rounds to whole dBm", -50.4, -79.6, -58, -83],
  ])("%s", (_title, doorRssi, farRssi, unlockRssi, lockRssi) => {
    expect(computeThresholds(doorRssi, farRssi)).toEqual({
      unlockRssi,
      lockRssi,
    });
  });

  it("returns null if unlockRssi would be above doorRssi", () => {
    expect(computeThresholds(-68, -80)).toBeNull();
  });

  it("returns only thresholds that the schema accepts", () => {
    const rssi = fc.double({ min: -127, max: -1, noNaN: true });

    fc.assert(
      fc.property(rssi, rssi, (doorRssi, farRssi) => {
        const thresholds = computeThresholds(doorRssi, farRssi);
        fc.pre(thresholds !== null);
        expect(thresholdsSchema.isValidSync(thresholds)).toBe(true);
      }),
    );
  });
});
