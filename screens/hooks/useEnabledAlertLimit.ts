import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import {
  findAlertRule,
  getDefaultThreshold,
  type ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

/** Null while the rule is turned off. */
export function useEnabledAlertLimit(
  { id, fuelType }: Vehicle,
  kind: ThresholdAlertKind,
): number | null {
  return useStore(useServices().alertRules.store, ({ rules }) => {
    const { enabled, threshold } = findAlertRule(rules, id, kind);
    return enabled ? (threshold ?? getDefaultThreshold(kind, fuelType)) : null;
  });
}
