import { getBounds } from "geolib";
import { describe, expect, it } from "vitest";
import {
  getFramedPoints,
  shouldReframeMap,
} from "@/components/locate/map-framing-view";
import { MAX_ACCURACY_M } from "@/domain/parking/ParkedLocation";
import { CAR_POSITION, getPositionFromCar } from "@/test/parkingActions";

describe("getFramedPoints", () => {
  it.each([
    ["no fix", null],
    ["the phone at the car", CAR_POSITION],
  ])("contains the largest accuracy circle with %s", (_description, phone) => {
    const { maxLat } = getBounds(getFramedPoints(CAR_POSITION, phone));

    expect(maxLat).toBeGreaterThan(getPositionFromCar(MAX_ACCURACY_M).lat);
  });

  it.each([140, 300_000])(
    "leaves a margin beyond a phone %i m away",
    (distanceM) => {
      const points = getFramedPoints(
        CAR_POSITION,
        getPositionFromCar(distanceM),
      );

      expect(getBounds(points).maxLat).toBeGreaterThan(
        getPositionFromCar(distanceM * 1.2).lat,
      );
    },
  );
});

describe("shouldReframeMap", () => {
  const framedPhone = getPositionFromCar(140);

  it("is true for the first fix", () => {
    expect(shouldReframeMap(CAR_POSITION, null, framedPhone)).toBe(true);
  });

  it("is false while there is no fix", () => {
    expect(shouldReframeMap(CAR_POSITION, null, null)).toBe(false);
  });

  it("is false for GPS noise", () => {
    expect(
      shouldReframeMap(CAR_POSITION, framedPhone, getPositionFromCar(148)),
    ).toBe(false);
  });

  it("is true before the phone leaves its margin", () => {
    expect(
      shouldReframeMap(CAR_POSITION, framedPhone, getPositionFromCar(170)),
    ).toBe(true);
  });
});
