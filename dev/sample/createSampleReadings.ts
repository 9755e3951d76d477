import { DAY_MS, MINUTE_MS } from "@/core/durations";
import { clampValue, roundToTenth } from "@/core/math";
import { INITIAL_MODULE_STATE } from "@/dev/module/ModuleState";
import {
  BATTERY_DRAIN,
  DRAINED_BATTERY_V,
  DRIVES,
  OUT_OF_RANGE,
  type Period,
} from "@/dev/sample/sampleTimeline";
import {
  READING_KINDS,
  type Reading,
  type ReadingKind,
} from "@/domain/readings/Reading";

const DAY_MIN = DAY_MS / MINUTE_MS;
const CHARGING_BATTERY_V = 14.2;
const FUEL_PCT_PER_MIN = 0.09;
const TEMP_AMPLITUDE_C = 7;
const TEMP_PERIOD_MIN = 1150;
const TEMP_PHASE_RAD = 0.9;

/** Each series ends at the value that a new module reports. */
const { batteryV, interiorTempC, fuelOrChargePct } = INITIAL_MODULE_STATE.car;

/** One reading of each kind a minute for the 24 h before `now`, except while out of range. */
export function createSampleReadings(now: number): Reading[] {
  return Array.from({ length: DAY_MIN }, (_, index) => DAY_MIN - index)
    .filter((ageMin) => !isInPeriod(OUT_OF_RANGE, ageMin))
    .flatMap((ageMin) => {
      const values = getValues(ageMin);
      const at = now - ageMin * MINUTE_MS;
      return READING_KINDS.map((kind) => ({ kind, value: values[kind], at }));
    });
}

function getValues(ageMin: number): Record<ReadingKind, number> {
  const isDriving = DRIVES.some((drive) => isInPeriod(drive, ageMin));
  return {
    batteryV: isDriving ? CHARGING_BATTERY_V : getRestingBatteryV(ageMin),
    interiorTempC: getInteriorTempC(ageMin),
    fuelPct: getFuelPct(ageMin),
    engineOn: Number(isDriving),
    locked: Number(!isDriving),
  };
}

function getRestingBatteryV(ageMin: number): number {
  if (!isInPeriod(BATTERY_DRAIN, ageMin)) return batteryV;
  const { startAgeMin, endAgeMin } = BATTERY_DRAIN;
  const progress = (startAgeMin - ageMin) / (startAgeMin - endAgeMin);
  return roundToTenth(batteryV + progress * (DRAINED_BATTERY_V - batteryV));
}

function getInteriorTempC(ageMin: number): number {
  const phaseRad = TEMP_PHASE_RAD - (2 * Math.PI * ageMin) / TEMP_PERIOD_MIN;
  const offset = Math.sin(phaseRad) - Math.sin(TEMP_PHASE_RAD);
  return roundToTenth(interiorTempC + TEMP_AMPLITUDE_C * offset);
}

function getFuelPct(ageMin: number): number {
  const laterDrivingMin = DRIVES.reduce(
    (totalMin, { startAgeMin, endAgeMin }) =>
      totalMin + clampValue(ageMin, endAgeMin, startAgeMin) - endAgeMin,
    0,
  );
  return Math.round(
    (fuelOrChargePct ?? 0) + laterDrivingMin * FUEL_PCT_PER_MIN,
  );
}

function isInPeriod(
  { startAgeMin, endAgeMin }: Period,
  ageMin: number,
): boolean {
  return ageMin <= startAgeMin && ageMin >= endAgeMin;
}
