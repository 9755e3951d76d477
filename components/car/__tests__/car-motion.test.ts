import { describe, expect, it } from "vitest";
import {
  advanceMotion,
  areIndicatorsOn,
  BLINK_PERIOD_MS,
  type CarState,
  createSettledMotion,
  easeProgress,
  getTargetPose,
  isMotionSettled,
  retargetMotion,
} from "@/components/car/car-motion";
import { Durations } from "@/design-system/tokens";

const PARKED: CarState = {
  framing: "top",
  isLocked: false,
  isDoorOpen: false,
  areLightsOn: false,
  isEngineOn: false,
};

function getPose(change: Partial<CarState> = {}) {
  return getTargetPose({ ...PARKED, ...change });
}

function startMotion(change: Partial<CarState>) {
  return retargetMotion(createSettledMotion(getPose()), getPose(change));
}

describe("getTargetPose", () => {
  it("folds the mirrors of a locked car", () => {
    expect(getPose({ isLocked: true })).toEqual({
      ...getPose(),
      mirrorFold: 1,
    });
  });

  it("fades the roof in cabin framing", () => {
    expect(getPose({ framing: "cabin" }).roofFade).toBe(1);
  });

  it("brightens the lamps while the engine runs", () => {
    expect(getPose({ isEngineOn: true }).lampLevel).toBeGreaterThan(
      getPose().lampLevel,
    );
  });

  it("casts no beams for the engine alone", () => {
    expect(getPose({ isEngineOn: true }).beamLevel).toBe(0);
  });
});

describe("advanceMotion", () => {
  it("is halfway after half the transition", () => {
    const motion = startMotion({ isDoorOpen: true });

    const { pose } = advanceMotion(motion, Durations.carMs / 2);

    expect(pose.doorSwing).toBe(0.5);
  });

  it("does not overshoot after a long frame", () => {
    const motion = startMotion({ isDoorOpen: true });

    const { pose } = advanceMotion(motion, 10 * Durations.carMs);

    expect(pose.doorSwing).toBe(1);
  });

  it("reverses from the current pose when interrupted", () => {
    const halfOpen = advanceMotion(
      startMotion({ isDoorOpen: true }),
      Durations.carMs / 2,
    );

    const { pose } = advanceMotion(
      retargetMotion(halfOpen, getPose()),
      Durations.carMs / 4,
    );

    expect(pose.doorSwing).toBe(0.25);
  });
});

describe("isMotionSettled", () => {
  it("is true when the target is unchanged", () => {
    expect(isMotionSettled(startMotion({}))).toBe(true);
  });

  it("is false until the transition ends", () => {
    const motion = startMotion({ areLightsOn: true });

    const results = [Durations.carMs - 1, Durations.carMs].map((elapsedMs) =>
      isMotionSettled(advanceMotion(motion, elapsedMs)),
    );

    expect(results).toEqual([false, true]);
  });

  it("is false until the last blink ends", () => {
    const motion = startMotion({ isLocked: true });

    const results = [Durations.carMs, 2 * BLINK_PERIOD_MS].map((elapsedMs) =>
      isMotionSettled(advanceMotion(motion, elapsedMs)),
    );

    expect(results).toEqual([false, true]);
  });
});

describe("areIndicatorsOn", () => {
  it("blinks twice after a lock change", () => {
    const motion = startMotion({ isLocked: true });

    const samples = [0, 0.5, 1, 1.5, 2].map((periodCount) =>
      areIndicatorsOn(advanceMotion(motion, periodCount * BLINK_PERIOD_MS)),
    );

    expect(samples).toEqual([true, false, true, false, false]);
  });

  it("does not blink for a door change", () => {
    expect(areIndicatorsOn(startMotion({ isDoorOpen: true }))).toBe(false);
  });

  it("does not blink for a car that mounts locked", () => {
    const lockedPose = getPose({ isLocked: true });

    const motion = retargetMotion(createSettledMotion(lockedPose), lockedPose);

    expect(areIndicatorsOn(motion)).toBe(false);
  });
});

describe("easeProgress", () => {
  it("preserves the endpoints", () => {
    expect([0, 1].map(easeProgress)).toEqual([0, 1]);
  });

  it("starts slower than linear progress", () => {
    expect(easeProgress(0.1)).toBeLessThan(0.1);
  });
});
