import { describe, expect, it } from "vitest";
import { fitCamera, projectPosition } from "@/dev/map/camera-view";
import { CAR_POSITION, getPositionFromCar } from "@/test/parkingActions";

describe("fitCamera", () => {
  it("fits the longer axis into the viewport", () => {
    const positions = [getPositionFromCar(100, 0), getPositionFromCar(50, 90)];

    const camera = fitCamera(CAR_POSITION, positions, {
      x: 0,
      y: 60,
      width: 400,
      height: 200,
    });

    expect(camera).toEqual({
      x: expect.closeTo(150, 0),
      y: expect.closeTo(260, 0),
      pointsPerMetre: expect.closeTo(2, 1),
    });
  });
});

describe("projectPosition", () => {
  it("draws a position to the north-east above right of the car", () => {
    const camera = { x: 100, y: 300, pointsPerMetre: 2 };

    const point = projectPosition(
      camera,
      CAR_POSITION,
      getPositionFromCar(50 * Math.SQRT2, 45),
    );

    expect(point).toEqual({
      x: expect.closeTo(200, 0),
      y: expect.closeTo(200, 0),
    });
  });
});
