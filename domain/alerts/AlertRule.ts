import type { AlertKind } from "@/domain/alerts/Alert";
import type { FuelType } from "@/domain/vehicles/Vehicle";

/** The limits that the owner can choose, in volts, °C and minutes. */
export const THRESHOLD_RANGES = {
  lowBattery: { min: 10, max: 13 },
  highCabinTemp: { min: 25, max: 70 },
  engineRunningUnattended: { min: 1, max: 120 },
} as const;

export type ThresholdAlertKind = keyof typeof THRESHOLD_RANGES;
export type ConfigurableAlertKind = Exclude<
  AlertKind,
  "unauthorisedAttempt" | "autoLockBlocked"
>;

export interface AlertRule {
  vehicleId: string;
  kind: AlertKind;
  /** The owner's own limit. While null, the default for the car's fuel type applies. */
  threshold: number | null;
  enabled: boolean;
  /** Set by an alert, and cleared when the condition is back to normal. */
  hasFired: boolean;
}

export function hasThreshold(kind: AlertKind): kind is ThresholdAlertKind {
  return kind in THRESHOLD_RANGES;
}

export function getDefaultThreshold(
  kind: ThresholdAlertKind,
  fuelType: FuelType,
): number {
  switch (kind) {
    case "lowBattery":
      return fuelType === "petrol" ? 11.8 : 11.5;
    case "highCabinTemp":
      return 45;
    case "engineRunningUnattended":
      return 20;
  }
}

/** A rule is stored only once it differs from its default. */
export function findAlertRule(
  rules: AlertRule[],
  vehicleId: string,
  kind: AlertKind,
): AlertRule {
  const storedRule = rules.find(
    (rule) => rule.vehicleId === vehicleId && rule.kind === kind,
  );
  return (
    storedRule ?? {
      vehicleId,
      kind,
      threshold: null,
      enabled: true,
      hasFired: false,
    }
  );
}
