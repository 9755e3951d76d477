import type { CarFraming } from "@/components/car/car-motion";

// The stills were rendered with this camera, at zoom 1.
export const FIELD_OF_VIEW_DEG = 20;
export const ORBIT_CENTRE_HEIGHT_M = 0.7;
export const ORBIT_RADIUS_M = 16.5;

export const MAX_TILT_RAD = 0.5;
const TILT_RAD_PER_PT = 0.005;
const BEAMS_FIELD_OF_VIEW_DEG = 26;

/** The centre of the roof, relative to the orbit centre. */
export const ROOF_ANCHOR_M = { y: 0.79, z: 0.22 };

const FOCAL_LENGTH = getFocalLength(FIELD_OF_VIEW_DEG);
const BEAMS_ZOOM = getFocalLength(BEAMS_FIELD_OF_VIEW_DEG) / FOCAL_LENGTH;

/** A 2D crop of the top view, so that the still can reproduce it exactly. */
interface CameraCrop {
  zoom: number;
  /** Shift of the viewport towards the tail, in viewport heights. */
  shift: number;
}

export interface CameraView extends CameraCrop {
  pitchRad: number;
  rollRad: number;
}

export const FRAMING_CROPS: Record<CarFraming, CameraCrop> = {
  top: { zoom: 1, shift: 0 },
  cabin: { zoom: 2.06, shift: 0.08 },
};

/** Returns the focal length in viewport heights. */
function getFocalLength(fieldOfViewDeg: number): number {
  return 0.5 / Math.tan((fieldOfViewDeg * Math.PI) / 360);
}

export function getCameraCrop(
  framing: CarFraming,
  areLightsOn: boolean,
): CameraCrop {
  const crop = FRAMING_CROPS[framing];
  return framing === "top" && areLightsOn
    ? { ...crop, zoom: BEAMS_ZOOM }
    : crop;
}

/** Proportional to `dragPt` near 0, and asymptotic to `MAX_TILT_RAD`. */
export function getTiltRad(dragPt: number): number {
  "worklet";
  return MAX_TILT_RAD * Math.tanh((dragPt * TILT_RAD_PER_PT) / MAX_TILT_RAD);
}

/**
 * Returns the roof anchor's offset from the viewport centre, in viewport
 * heights. It runs on the UI thread, where three is unavailable.
 */
export function projectRoofAnchor(view: CameraView): { x: number; y: number } {
  "worklet";
  const { y, z } = ROOF_ANCHOR_M;
  const pitchedY = y * Math.cos(view.pitchRad) - z * Math.sin(view.pitchRad);
  const pitchedZ = y * Math.sin(view.pitchRad) + z * Math.cos(view.pitchRad);
  const depthM = ORBIT_RADIUS_M - pitchedY * Math.cos(view.rollRad);
  const scale = (FOCAL_LENGTH * view.zoom) / depthM;
  return {
    x: pitchedY * Math.sin(view.rollRad) * scale,
    y: pitchedZ * scale - view.shift,
  };
}
