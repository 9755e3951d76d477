import type { TFunction } from "i18next";
import { roundToTenth } from "@/core/math";
import type { Guidance } from "@/domain/parking/computeGuidance";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
const FULL_TURN_DEG = 360;
const KILOMETRE_M = 1000;

/** A number with its unit and direction, or a sentence where there is no useful number. */
export type Headline = { value: string; unit: string } | { message: string };

/** Rounds more coarsely as `distanceM` grows: 42 m, 140 m, 1.4 km, 300 km. */
function formatDistance(t: TFunction, distanceM: number) {
  const stepM = distanceM < 100 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < KILOMETRE_M)
    return { value: String(roundedM), unit: t("locate.units.metres") };

  const distanceKm = roundToTenth(distanceM / KILOMETRE_M);
  return {
    value: distanceKm.toFixed(distanceKm < 10 ? 1 : 0),
    unit: t("locate.units.kilometres"),
  };
}

function formatDirection(t: TFunction, bearingDeg: number): string {
  const pointCount = COMPASS_POINTS.length;
  const index = Math.round((bearingDeg / FULL_TURN_DEG) * pointCount);
  // A bearing just under 360° rounds to the index after the last.
  return t(`locate.directions.${COMPASS_POINTS[index] ?? "N"}`);
}

export function getHeadline(
  t: TFunction,
  guidance: Guidance,
  canLocatePhone: boolean,
): Headline {
  if (!canLocatePhone) return { message: t("locate.guidance.unavailable") };
  switch (guidance.kind) {
    case "noFix":
    case "nearby":
      return { message: t(`locate.guidance.${guidance.kind}`) };
    case "imprecise":
      return {
        message: t(
          "locate.guidance.imprecise",
          formatDistance(t, guidance.maxDistanceM),
        ),
      };
    case "direction": {
      const { value, unit } = formatDistance(t, guidance.distanceM);
      const direction = formatDirection(t, guidance.bearingDeg);
      return {
        value,
        unit: t("locate.guidance.direction", { unit, direction }),
      };
    }
  }
}

/** The equivalent of `targetDeg` within 180° of `currentDeg`, so that an animation takes the shortest turn. */
export function unwrapAngle(currentDeg: number, targetDeg: number): number {
  const turnCount = Math.round((currentDeg - targetDeg) / FULL_TURN_DEG);
  return targetDeg + turnCount * FULL_TURN_DEG;
}
