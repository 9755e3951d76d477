import { describe, expect, it } from "vitest";
import { computeGuidance } from "@/domain/parking/computeGuidance";
import { CAR_POSITION, getPositionFromCar } from "@/test/parkingActions";

function createFixSouthWest(distanceM: number, accuracyM = 20) {
  return { ...getPositionFromCar(distanceM, 225), accuracyM, at: 0 };
}

describe("computeGuidance", () => {
  it("measures from the phone to the car", () => {
    expect(computeGuidance(createFixSouthWest(140), CAR_POSITION)).toEqual({
      kind: "direction",
      distanceM: 140,
      bearingDeg: expect.closeTo(45, 1),
    });
  });

  it.each([0, 10])("gives no bearing at %i m", (distanceM) => {
    expect(
      computeGuidance(createFixSouthWest(distanceM), CAR_POSITION),
    ).toEqual({ kind: "nearby" });
  });

  it("gives an upper bound for a car inside a coarse fix", () => {
    expect(
      computeGuidance(createFixSouthWest(140, 2000), CAR_POSITION),
    ).toEqual({ kind: "imprecise", maxDistanceM: 2140 });
  });

  it("gives a direction for a car outside a coarse fix", () => {
    expect(
      computeGuidance(createFixSouthWest(300_000, 2000), CAR_POSITION).kind,
    ).toBe("direction");
  });

  it("measures across the antimeridian", () => {
    const phone = { lat: 0, lng: 179.9995, accuracyM: 5, at: 0 };

    const guidance = computeGuidance(phone, { lat: 0, lng: -179.9995 });

    expect(guidance).toMatchObject({ distanceM: 111, bearingDeg: 90 });
  });
});
