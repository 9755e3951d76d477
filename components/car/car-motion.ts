import { clampValue } from "@/core/math";
import { Durations } from "@/design-system/tokens";

export const BLINK_PERIOD_MS = 440;
const BLINK_COUNT = 2;

export type CarFraming = "top" | "cabin";

export interface CarState {
  framing: CarFraming;
  isLocked: boolean;
  isDoorOpen: boolean;
  areLightsOn: boolean;
  isEngineOn: boolean;
}

/** The linear progress of each animated part, from 0 to 1. */
export interface CarPose {
  mirrorFold: number;
  doorSwing: number;
  roofFade: number;
  lampLevel: number;
  beamLevel: number;
}

export interface CarMotion {
  pose: CarPose;
  target: CarPose;
  blinkRemainingMs: number;
}

const RUNNING_LAMP_LEVEL = 0.6;

export function getTargetPose(state: CarState): CarPose {
  const runningLampLevel = state.isEngineOn ? RUNNING_LAMP_LEVEL : 0;
  return {
    mirrorFold: Number(state.isLocked),
    doorSwing: Number(state.isDoorOpen),
    roofFade: Number(state.framing === "cabin"),
    lampLevel: state.areLightsOn ? 1 : runningLampLevel,
    beamLevel: Number(state.areLightsOn),
  };
}

export function createSettledMotion(target: CarPose): CarMotion {
  return { pose: target, target, blinkRemainingMs: 0 };
}

/** Continues from the current pose. A lock change also starts the indicators. */
export function retargetMotion(motion: CarMotion, target: CarPose): CarMotion {
  const hasLockChanged = target.mirrorFold !== motion.target.mirrorFold;
  const blinkRemainingMs = hasLockChanged
    ? BLINK_COUNT * BLINK_PERIOD_MS
    : motion.blinkRemainingMs;
  return { pose: motion.pose, target, blinkRemainingMs };
}

export function advanceMotion(motion: CarMotion, elapsedMs: number): CarMotion {
  const { pose, target } = motion;
  const maxStep = elapsedMs / Durations.carMs;
  const stepPart = (part: keyof CarPose) =>
    clampValue(target[part], pose[part] - maxStep, pose[part] + maxStep);

  return {
    pose: {
      mirrorFold: stepPart("mirrorFold"),
      doorSwing: stepPart("doorSwing"),
      roofFade: stepPart("roofFade"),
      lampLevel: stepPart("lampLevel"),
      beamLevel: stepPart("beamLevel"),
    },
    target,
    blinkRemainingMs: Math.max(motion.blinkRemainingMs - elapsedMs, 0),
  };
}

export function isMotionSettled(motion: CarMotion): boolean {
  const parts = Object.keys(motion.pose) as (keyof CarPose)[];
  return (
    motion.blinkRemainingMs === 0 &&
    parts.every((part) => motion.pose[part] === motion.target[part])
  );
}

/** True during the first half of each blink period. */
export function areIndicatorsOn({ blinkRemainingMs }: CarMotion): boolean {
  const halfPeriodCount = Math.ceil(blinkRemainingMs / (BLINK_PERIOD_MS / 2));
  return halfPeriodCount > 0 && halfPeriodCount % 2 === 0;
}

/** Smoothstep: zero velocity at `progress` 0 and 1. */
export function easeProgress(progress: number): number {
  "worklet";
  return progress * progress * (3 - 2 * progress);
}
