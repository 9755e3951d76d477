import { describe, expect, it } from "vitest";
import { createWalkingUrl, formatCoordinates } from "@/domain/parking/mapUrls";

const POSITION = { lat: 51.507351, lng: -0.127758 };

describe("createWalkingUrl", () => {
  it("targets Apple Maps on iOS", () => {
    expect(createWalkingUrl(POSITION, "ios")).toBe(
      "https://maps.apple.com/?daddr=51.50735,-0.12776&dirflg=w",
    );
  });

  it("targets Google Maps on Android", () => {
    expect(createWalkingUrl(POSITION, "android")).toBe(
      "https://www.google.com/maps/dir/?api=1&destination=51.50735,-0.12776&travelmode=walking",
    );
  });
});

describe("formatCoordinates", () => {
  it("writes no exponent next to the prime meridian", () => {
    expect(formatCoordinates({ lat: 51.4779, lng: 1e-7 })).toBe(
      "51.47790, 0.00000",
    );
  });
});
