import type { TFunction } from "i18next";
import type { IconName } from "@/design-system/tokens";
import {
  THRESHOLD_RANGES,
  type ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import {
  ALERT_LIMIT_ERRORS,
  type AlertRuleSettings,
  formatLimitValue,
  type LimitContext,
} from "@/domain/alerts/createAlertLimitSchema";
import { TEMPERATURE_SYMBOLS } from "@/domain/settings/temperature";
import { hasReadyMode } from "@/domain/vehicles/Vehicle";

const LIMIT_ICONS: Record<ThresholdAlertKind, IconName> = {
  lowBattery: "car-battery",
  highCabinTemp: "thermometer",
  engineRunningUnattended: "engine",
};

interface LimitRowView {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface LimitFieldView {
  label: string;
  rangeHint: string;
  defaultHint: string;
  error: string | undefined;
}

function getUnitSymbol(t: TFunction, context: LimitContext): string {
  switch (context.kind) {
    case "lowBattery":
      return t("vehicleSettings.limits.volts");
    case "highCabinTemp":
      return TEMPERATURE_SYMBOLS[context.temperatureUnit];
    case "engineRunningUnattended":
      return t("vehicleSettings.limits.minutes");
  }
}

/** "11.8 V", "113 °F" or "20 min". A null `threshold` is the default. */
function formatLimit(
  t: TFunction,
  threshold: number | null,
  context: LimitContext,
): string {
  return `${formatLimitValue(threshold, context)} ${getUnitSymbol(t, context)}`;
}

export function getLimitRowView(
  t: TFunction,
  { enabled, threshold }: AlertRuleSettings,
  context: LimitContext,
): LimitRowView {
  const { kind, fuelType } = context;
  const limit = formatLimit(t, threshold, context);
  const subtitle = enabled
    ? t(`vehicleSettings.limits.${kind}.summary`, { limit })
    : t("common.off");

  if (kind === "engineRunningUnattended" && hasReadyMode(fuelType)) {
    const title = t(`vehicleSettings.limits.${kind}.readyModeTitle`);
    return { icon: "power", title, subtitle };
  }
  const title = t(`vehicleSettings.limits.${kind}.title`);
  return { icon: LIMIT_ICONS[kind], title, subtitle };
}

/** `errorCode` is a message of `createAlertLimitSchema`. */
export function getLimitFieldView(
  t: TFunction,
  context: LimitContext,
  errorCode: string | undefined,
): LimitFieldView {
  const { min, max } = THRESHOLD_RANGES[context.kind];
  const range = {
    min: formatLimitValue(min, context),
    max: formatLimit(t, max, context),
  };
  const knownCode = ALERT_LIMIT_ERRORS.find((code) => code === errorCode);

  return {
    label: t(`vehicleSettings.limits.${context.kind}.field`, {
      unit: getUnitSymbol(t, context),
    }),
    rangeHint: t("vehicleSettings.limits.range", range),
    defaultHint: t("vehicleSettings.limits.default", {
      limit: formatLimit(t, null, context),
    }),
    error:
      knownCode &&
      t(`vehicleSettings.limits.errors.${knownCode}`, {
        ...range,
        example: formatLimitValue(null, context),
      }),
  };
}
