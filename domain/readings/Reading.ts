import { DAY_MS, MINUTE_MS } from "@/core/durations";
import type { VehicleState } from "@/domain/vehicles/VehicleState";

export const READING_INTERVAL_MS = MINUTE_MS;
export const READING_RETENTION_MS = 7 * DAY_MS;
export const SERIES_DURATION_MS = DAY_MS;

export const READING_KINDS = [
  "batteryV",
  "interiorTempC",
  "fuelPct",
  "engineOn",
  "locked",
] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

export interface ReadingPoint {
  at: number;
  /** 0 or 1 for `engineOn` and `locked`. */
  value: number;
}

export interface Reading extends ReadingPoint {
  kind: ReadingKind;
}

/** The readings of one kind from `fromAt` to `toAt`, oldest first. */
export interface ReadingSeries {
  kind: ReadingKind;
  fromAt: number;
  toAt: number;
  points: ReadingPoint[];
}

export function isBooleanReading(kind: ReadingKind) {
  return kind === "engineOn" || kind === "locked";
}

/** Returns null if the module does not report `kind`. */
export function getReadingValue(
  state: Omit<VehicleState, "updatedAt">,
  kind: ReadingKind,
): number | null {
  return kind === "fuelPct" ? state.fuelOrChargePct : Number(state[kind]);
}
