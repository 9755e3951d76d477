import {
  getDefaultThreshold,
  type ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useAlertRule } from "@/screens/hooks/useAlertRule";

/** Null while the rule is turned off. */
export function useEnabledAlertLimit(
  { id, fuelType }: Vehicle,
  kind: ThresholdAlertKind,
): number | null {
  const { enabled, threshold } = useAlertRule(id, kind);
  return enabled ? (threshold ?? getDefaultThreshold(kind, fuelType)) : null;
}
