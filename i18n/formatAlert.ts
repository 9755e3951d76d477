import type { TFunction } from "i18next";
import type { Alert } from "@/domain/alerts/Alert";
import type { AlertNotification } from "@/domain/ports/Notifier";
import {
  formatTemperature,
  formatTemperatureLimit,
  type TemperatureUnit,
} from "@/domain/settings/temperature";
import {
  type FuelType,
  hasReadyMode,
  type VehicleDetails,
} from "@/domain/vehicles/Vehicle";

interface AlertText {
  title: string;
  detail: string;
}

export function formatAlert(
  t: TFunction,
  alert: Alert,
  fuelType: FuelType,
  unit: TemperatureUnit,
): AlertText {
  const value = alert.value ?? 0;
  const threshold = alert.threshold ?? 0;
  const engine = hasReadyMode(fuelType) ? "readyMode" : "engine";
  switch (alert.kind) {
    case "lowBattery":
      return {
        title: t("alertTexts.lowBattery.title"),
        detail: formatVoltageDetail(t, value, threshold),
      };
    case "highCabinTemp":
      return {
        title: t("alertTexts.highCabinTemp.title"),
        detail: formatTemperatureDetail(t, value, threshold, unit),
      };
    case "doorOpenWhileLocked":
      return {
        title: t("alertTexts.doorOpenWhileLocked.title"),
        detail: t("alertTexts.doorOpenWhileLocked.detail"),
      };
    case "unauthorisedAttempt":
      return {
        title: t("alertTexts.unauthorisedAttempt.title"),
        detail: t(
          `alertTexts.unauthorisedAttempt.${alert.cause === "failedTag" ? "failedTag" : "badAuth"}`,
        ),
      };
    case "engineRunningUnattended":
      return {
        title: t(`alertTexts.leftOn.${engine}`),
        detail: t("alertTexts.unattendedFor", { minutes: value }),
      };
    case "autoLockBlocked":
      return {
        title:
          alert.cause === "doorOpen"
            ? t("alertTexts.doorLeftOpen")
            : t(`alertTexts.leftOn.${engine}`),
        detail: t("alertTexts.couldNotLock"),
      };
    case "unlockedUnattended":
      return {
        title: t("alertTexts.unlockedUnattended.title"),
        detail: t(
          alert.cause === "autoLockFailed"
            ? "alertTexts.couldNotLock"
            : "alertTexts.unlockedUnattended.linkLost",
        ),
      };
  }
}

function formatVoltageDetail(
  t: TFunction,
  batteryV: number,
  limitV: number,
): string {
  const value = batteryV.toFixed(1);
  const limit = limitV.toFixed(1);
  // A module can report hundredths of a volt, which round up to the limit.
  return value === limit
    ? t("alertTexts.lowBattery.justBelow", { value })
    : t("alertTexts.lowBattery.detail", { value, limit });
}

function formatTemperatureDetail(
  t: TFunction,
  tempC: number,
  limitC: number,
  unit: TemperatureUnit,
): string {
  const value = formatTemperature(tempC, unit);
  const limit = formatTemperatureLimit(limitC, unit);
  // Whole degrees Fahrenheit can round a value down to its limit.
  return value === limit
    ? t("alertTexts.highCabinTemp.justAbove", { value })
    : t("alertTexts.highCabinTemp.detail", { value, limit });
}

export function formatAlertNotification(
  t: TFunction,
  alert: Alert,
  vehicle: VehicleDetails,
  unit: TemperatureUnit,
): AlertNotification {
  const { title, detail } = formatAlert(t, alert, vehicle.fuelType, unit);
  return {
    alertId: alert.id,
    vehicleId: alert.vehicleId,
    title,
    body: `${vehicle.name} · ${detail}`,
  };
}
