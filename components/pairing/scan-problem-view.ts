import type { TFunction } from "i18next";
import type { IconName, Tone } from "@/design-system/tokens";
import type { ScanState } from "@/domain/pairing/ModuleScanner";
import type { BluetoothState } from "@/domain/ports/ModuleLink";

export type ScanFix = "retry" | "bluetooth" | "location";

interface ScanProblemView {
  message: { title: string; body: string; icon: IconName; tone: Tone };
  action: { fix: ScanFix; label: string; icon?: IconName } | null;
}

const PROBLEMS = {
  timeout: {
    textKey: "pairing.scanProblems.timeout",
    icon: "bluetooth-off",
    tone: "neutral",
    fix: "retry",
  },
  scanFailed: {
    textKey: "pairing.scanProblems.scanFailed",
    icon: "alert-circle",
    tone: "warning",
    fix: "retry",
  },
  locationRequired: {
    textKey: "pairing.scanProblems.locationRequired",
    icon: "map-marker-off",
    tone: "warning",
    fix: "location",
  },
  off: {
    textKey: "pairing.scanProblems.bluetoothOff",
    icon: "bluetooth-off",
    tone: "warning",
    fix: "bluetooth",
  },
  unauthorised: {
    textKey: "onboarding.bluetoothRefused",
    icon: "bluetooth-off",
    tone: "danger",
    fix: "bluetooth",
  },
  unsupported: {
    textKey: "onboarding.unsupportedPhone",
    icon: "cellphone-off",
    tone: "neutral",
    fix: null,
  },
} as const;

export type ScanProblem = keyof typeof PROBLEMS;

/** Returns null while there is a scan or a list of modules to show. */
export function findScanProblem(
  { status, modules, errorCode }: ScanState,
  bluetoothState: BluetoothState | null,
): ScanProblem | null {
  if (bluetoothState !== "on") return bluetoothState;
  if (status === "failed")
    return errorCode === "locationRequired" ? errorCode : "scanFailed";
  return status === "finished" && modules.length === 0 ? "timeout" : null;
}

export function getScanProblemView(
  t: TFunction,
  problem: ScanProblem,
): ScanProblemView {
  const { textKey, icon, tone, fix } = PROBLEMS[problem];
  const buttons = {
    retry: { label: t("common.retry"), icon: "refresh" },
    bluetooth: { label: t("common.openSettings") },
    location: { label: t("pairing.scanProblems.locationRequired.action") },
  } as const;
  return {
    message: {
      title: t(`${textKey}.title`),
      body: t(`${textKey}.body`),
      icon,
      tone,
    },
    action: fix && { fix, ...buttons[fix] },
  };
}
