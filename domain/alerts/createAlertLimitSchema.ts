import { boolean, number, object } from "yup";
import { roundToTenth } from "@/core/math";
import {
  type AlertRule,
  getDefaultThreshold,
  THRESHOLD_RANGES,
  type ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import {
  convertFromCelsius,
  convertToCelsius,
  type TemperatureUnit,
} from "@/domain/settings/temperature";
import type { FuelType } from "@/domain/vehicles/Vehicle";

// A threshold is in the stored unit. A limit is the same value in the unit that the owner types.

/** The schema's error messages, which are codes that the UI translates. */
export const ALERT_LIMIT_ERRORS = [
  "notNumber",
  "notInteger",
  "tooManyDecimals",
  "outOfRange",
] as const;

const DECIMAL_PATTERN = /^-?\d+([.,]\d*)?$/;

export interface LimitContext {
  kind: ThresholdAlertKind;
  fuelType: FuelType;
  temperatureUnit: TemperatureUnit;
}

export type AlertRuleSettings = Pick<AlertRule, "enabled" | "threshold">;

export interface AlertLimitInput {
  enabled: boolean;
  limit: string;
  /** The threshold from which `limit` was filled in. Null for the default. */
  initialThreshold: number | null;
}

function usesFahrenheit({ kind, temperatureUnit }: LimitContext): boolean {
  return kind === "highCabinTemp" && temperatureUnit === "fahrenheit";
}

export function isIntegerLimit(context: LimitContext): boolean {
  return context.kind === "engineRunningUnattended" || usesFahrenheit(context);
}

function convertToLimit(
  threshold: number | null,
  context: LimitContext,
): number {
  const value =
    threshold ?? getDefaultThreshold(context.kind, context.fuelType);
  return usesFahrenheit(context)
    ? Math.round(convertFromCelsius(value, "fahrenheit"))
    : value;
}

function convertToThreshold(limit: number, context: LimitContext): number {
  return usesFahrenheit(context)
    ? roundToTenth(convertToCelsius(limit, "fahrenheit"))
    : limit;
}

/** "12.0" volts, "45" degrees or "20" minutes. A null `threshold` is the default. */
export function formatLimitValue(
  threshold: number | null,
  context: LimitContext,
): string {
  const limit = convertToLimit(threshold, context);
  return context.kind === "lowBattery" ? limit.toFixed(1) : String(limit);
}

/** Accepts a comma, which is the only separator on the decimal keypad of many locales. */
function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim())
    ? Number(text.replace(",", "."))
    : Number.NaN;
}

export function createAlertLimitSchema(context: LimitContext) {
  const { min, max } = THRESHOLD_RANGES[context.kind];
  const limitSchema = number()
    .transform((_, text: string) => parseDecimal(text))
    .typeError("notNumber")
    .required("notNumber")
    .min(convertToLimit(min, context), "outOfRange")
    .max(convertToLimit(max, context), "outOfRange");

  return object({
    enabled: boolean().required(),
    limit: isIntegerLimit(context)
      ? limitSchema.integer("notInteger")
      : limitSchema.test(
          "decimals",
          "tooManyDecimals",
          (limit) => limit === roundToTenth(limit),
        ),
  });
}

export function createAlertLimitInput(
  { enabled, threshold }: AlertRuleSettings,
  context: LimitContext,
): AlertLimitInput {
  return {
    enabled,
    limit: formatLimitValue(threshold, context),
    initialThreshold: threshold,
  };
}

/**
 * An unchanged limit keeps `initialThreshold`, so a default still follows the fuel type and a
 * °C value is not rounded through °F. Throws yup's `ValidationError`.
 */
export function parseAlertLimitInput(
  input: AlertLimitInput,
  context: LimitContext,
): AlertRuleSettings {
  const { enabled, limit } =
    createAlertLimitSchema(context).validateSync(input);
  const isUnchanged = limit === convertToLimit(input.initialThreshold, context);
  return {
    enabled,
    threshold: isUnchanged
      ? input.initialThreshold
      : convertToThreshold(limit, context),
  };
}
