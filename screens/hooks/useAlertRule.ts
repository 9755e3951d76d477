import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/composition/ServicesProvider";
import {
  type AlertRule,
  type ConfigurableAlertKind,
  findAlertRule,
} from "@/domain/alerts/AlertRule";

export function useAlertRule(
  vehicleId: string,
  kind: ConfigurableAlertKind,
): AlertRule {
  return useStore(
    useServices().alertRules.store,
    // A rule that is not stored is a new object on each call.
    useShallow(({ rules }) => findAlertRule(rules, vehicleId, kind)),
  );
}
