import type { IconName, Tone } from "@/design-system/tokens";
import type { Alert, AlertKind } from "@/domain/alerts/Alert";

interface AlertIcon {
  icon: IconName;
  tone: Tone;
}

/** `danger` is for a possible break-in. */
const ALERT_ICONS: Record<AlertKind, AlertIcon> = {
  lowBattery: { icon: "car-battery", tone: "warning" },
  highCabinTemp: { icon: "thermometer", tone: "heat" },
  doorOpenWhileLocked: { icon: "car-door", tone: "danger" },
  unauthorisedAttempt: { icon: "shield-alert", tone: "danger" },
  engineRunningUnattended: { icon: "engine", tone: "warning" },
  autoLockBlocked: { icon: "car-door", tone: "warning" },
  unlockedUnattended: { icon: "lock-open-alert", tone: "warning" },
};

export function getAlertIcon({ kind, cause }: Alert): AlertIcon {
  return ALERT_ICONS[cause === "engineOn" ? "engineRunningUnattended" : kind];
}
