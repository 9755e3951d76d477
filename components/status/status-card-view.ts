import type { TFunction } from "i18next";
import {
  type FormatContext,
  formatReading,
  type ReadingText,
} from "@/components/status/reading-text-view";
import { getDoorsText } from "@/components/vehicle/vehicle-state-view";
import type { ColorName } from "@/design-system/tokens";
import { getReadingValue, type ReadingKind } from "@/domain/readings/Reading";
import type { VehicleState } from "@/domain/vehicles/VehicleState";

export interface VehicleStatus extends Omit<VehicleState, "updatedAt"> {
  /** The time of the last state frame, or null while frames still arrive. */
  staleSince: number | null;
}

const CHART_COLORS: Record<ReadingKind, ColorName> = {
  batteryV: "success",
  interiorTempC: "heat",
  fuelPct: "accent",
  engineOn: "success",
  locked: "warning",
};

export function getChartColor(
  kind: ReadingKind,
  { staleSince }: VehicleStatus,
): ColorName {
  return staleSince === null ? CHART_COLORS[kind] : "textMuted";
}

export function formatCurrentReading(
  context: FormatContext,
  kind: ReadingKind,
  status: VehicleStatus,
): ReadingText {
  return kind === "locked"
    ? getDoorsText(context.t, status, status.staleSince === null)
    : formatReading(context, kind, getReadingValue(status, kind));
}

/** The tag of a value that is beyond its alert limit, or null. */
export function getLimitWarning(
  t: TFunction,
  kind: ReadingKind,
  status: VehicleStatus,
  limit: number | null,
): string | null {
  if (limit === null) return null;
  if (kind === "batteryV" && status.batteryV < limit) return t("status.low");
  if (kind === "interiorTempC" && status.interiorTempC > limit)
    return t("status.hot");
  return null;
}
