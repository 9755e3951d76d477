import { describe, expect, it } from "vitest";
import { formatRssi, getSignalView } from "@/components/proximity/signal-view";

const READING = {
  isConnected: true,
  rssi: null,
  thresholds: { unlockRssi: -65, lockRssi: -86 },
};

describe("formatRssi", () => {
  it("shows whole dBm with a true minus sign", () => {
    expect(formatRssi(-57.6)).toBe("−58");
  });
});

describe("getSignalView", () => {
  it.each([
    [-64, "strong"],
    [-65, "medium"],
    [-86, "medium"],
    [-87, "weak"],
    [null, "unknown"],
  ])("classifies an rssi of %s as %s", (rssi, expected) => {
    expect(getSignalView({ ...READING, rssi }).level).toBe(expected);
  });

  it("has no marker without a connection", () => {
    const view = getSignalView({ ...READING, isConnected: false });

    expect(view).toMatchObject({ level: "disconnected", markerPct: null });
  });

  it.each([
    [-110, 0],
    [-65, 50],
    [-20, 100],
  ])("positions the marker for %i dBm at %i%%", (rssi, expectedPct) => {
    expect(getSignalView({ ...READING, rssi }).markerPct).toBe(expectedPct);
  });

  it("divides the track at the thresholds", () => {
    const { segments } = getSignalView(READING);

    expect(segments.map(({ widthPct }) => widthPct)).toEqual([20, 30, 50]);
  });
});
