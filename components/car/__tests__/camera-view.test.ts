import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import {
  type CameraView,
  getCameraCrop,
  getTiltRad,
  MAX_TILT_RAD,
  ORBIT_CENTRE_HEIGHT_M,
  projectRoofAnchor,
  ROOF_ANCHOR_M,
} from "@/components/car/camera-view";
import { CarCamera } from "@/components/car/scene/CarCamera";

function projectWithCamera(view: CameraView) {
  const camera = new CarCamera();
  camera.applyView(view);
  camera.updateMatrixWorld();
  const point = new Vector3(
    0,
    ORBIT_CENTRE_HEIGHT_M + ROOF_ANCHOR_M.y,
    ROOF_ANCHOR_M.z,
  ).project(camera);
  return { x: point.x / 2, y: -point.y / 2 };
}

describe("getCameraCrop", () => {
  it("matches the still in top framing", () => {
    expect(getCameraCrop("top", false)).toEqual({ zoom: 1, shift: 0 });
  });

  it("zooms out for the beams", () => {
    expect(getCameraCrop("top", true).zoom).toBeCloseTo(0.764, 3);
  });

  it("ignores the lights in cabin framing", () => {
    expect(getCameraCrop("cabin", true)).toEqual(getCameraCrop("cabin", false));
  });
});

describe("getTiltRad", () => {
  it("has the sign of the drag", () => {
    expect([-20, 0, 20].map(getTiltRad).map(Math.sign)).toEqual([-1, 0, 1]);
  });

  it("limits a long drag to MAX_TILT_RAD", () => {
    expect(getTiltRad(10_000)).toBeCloseTo(MAX_TILT_RAD);
  });
});

describe("projectRoofAnchor", () => {
  it.each([
    { ...getCameraCrop("top", false), pitchRad: 0, rollRad: 0 },
    { ...getCameraCrop("top", true), pitchRad: 0.3, rollRad: -0.4 },
    { ...getCameraCrop("cabin", false), pitchRad: 0, rollRad: 0 },
  ])("agrees with the GL camera at zoom $zoom", (view) => {
    const expected = projectWithCamera(view);

    const anchor = projectRoofAnchor(view);

    expect(anchor.x).toBeCloseTo(expected.x, 6);
    expect(anchor.y).toBeCloseTo(expected.y, 6);
  });
});
