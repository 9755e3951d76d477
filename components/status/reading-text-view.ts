import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import {
  findChanges,
  findExtremes,
} from "@/components/charts/chart-series-view";
import {
  getEngineText,
  getFuelLabel,
} from "@/components/vehicle/vehicle-state-view";
import type { ColorName } from "@/design-system/tokens";
import {
  isBooleanReading,
  type ReadingKind,
  type ReadingSeries,
} from "@/domain/readings/Reading";
import {
  formatTemperatureValue,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from "@/domain/settings/temperature";
import type { FuelType } from "@/domain/vehicles/Vehicle";
import { formatClockTime } from "@/i18n/formatClockTime";

export interface FormatContext {
  t: TFunction;
  fuelType: FuelType;
  unit: TemperatureUnit;
}

export interface ReadingText {
  text: string;
  unit?: string;
  color?: ColorName;
}

export function getReadingLabel(
  { t, fuelType }: FormatContext,
  kind: ReadingKind,
): string {
  switch (kind) {
    case "batteryV":
      return t("status.battery");
    case "interiorTempC":
      return t("status.interior");
    case "fuelPct":
      return getFuelLabel(t, fuelType);
    case "engineOn":
      return t("vehicle.engine.label");
    case "locked":
      return t("vehicle.doors.label");
  }
}

export function formatReading(
  { t, fuelType, unit }: FormatContext,
  kind: ReadingKind,
  value: number | null,
): ReadingText {
  if (value === null) return { text: t("common.unknownValue") };
  switch (kind) {
    case "batteryV":
      return { text: value.toFixed(1), unit: "V" };
    case "interiorTempC":
      return {
        text: formatTemperatureValue(value, unit),
        unit: TEMPERATURE_SYMBOLS[unit],
      };
    case "fuelPct":
      return { text: value.toFixed(0), unit: "%" };
    case "engineOn":
      return getEngineText(t, value === 1, fuelType);
    case "locked":
      return {
        text: t(
          value === 1 ? "vehicle.doors.locked" : "vehicle.doors.unlocked",
        ),
      };
  }
}

/** "08:12" or "yesterday 16:20", for a time within a day of `now`. */
export function formatReadingTime(
  t: TFunction,
  at: number,
  now: number,
): string {
  const time = formatClockTime(at);
  return isSameDay(at, now) ? time : t("status.yesterdayAt", { time });
}

/** What a screen reader says in place of the chart. */
export function summariseSeries(
  context: FormatContext,
  series: ReadingSeries,
  limit: number | null,
): string {
  const summary = summarisePoints(context, series);
  if (limit === null) return summary;
  return context.t("status.summary.withLimit", {
    summary,
    limit: formatWithUnit(context, series.kind, limit),
  });
}

function summarisePoints(
  context: FormatContext,
  { kind, points, toAt }: ReadingSeries,
): string {
  const { t } = context;
  const label = getReadingLabel(context, kind);
  const changes = isBooleanReading(kind) ? findChanges(points) : [];
  const lastChange = changes.at(-1);
  if (lastChange) {
    const time = formatReadingTime(t, lastChange.at, toAt);
    return t("status.summary.changes", { label, count: changes.length, time });
  }
  const [min, max] = findExtremes(points).map(({ value }) =>
    formatWithUnit(context, kind, value),
  );
  if (min === undefined || max === undefined)
    return t("status.summary.empty", { label });
  return min === max
    ? t("status.summary.constant", { label, value: min })
    : t("status.summary.range", { label, min, max });
}

function formatWithUnit(
  context: FormatContext,
  kind: ReadingKind,
  value: number,
): string {
  const { text, unit } = formatReading(context, kind, value);
  return unit ? `${text} ${unit}` : text;
}
