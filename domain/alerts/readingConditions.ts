import { roundToTenth } from "@/core/math";
import type { VehicleState } from "@/domain/vehicles/VehicleState";

const BATTERY_HYSTERESIS_V = 0.2;
const TEMPERATURE_HYSTERESIS_C = 2;

/** `borderline` neither raises an alert nor lets the rule fire again. */
export type ReadingCondition = "abnormal" | "borderline" | "normal";

/** Needs two consecutive low frames, because cranking dips the voltage for one. */
export function getBatteryCondition(
  batteryV: number,
  previousBatteryV: number | null,
  limitV: number,
): ReadingCondition {
  if (
    batteryV < limitV &&
    previousBatteryV !== null &&
    previousBatteryV < limitV
  )
    return "abnormal";
  return roundToTenth(batteryV - limitV) >= BATTERY_HYSTERESIS_V
    ? "normal"
    : "borderline";
}

export function getTemperatureCondition(
  interiorTempC: number,
  limitC: number,
): ReadingCondition {
  if (interiorTempC > limitC) return "abnormal";
  return roundToTenth(limitC - interiorTempC) >= TEMPERATURE_HYSTERESIS_C
    ? "normal"
    : "borderline";
}

export function getDoorCondition({
  doorsOpen,
  locked,
}: VehicleState): ReadingCondition {
  return doorsOpen && locked ? "abnormal" : "normal";
}
