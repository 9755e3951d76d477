import type { Tone } from "@/design-system/tokens";
import type { FrameVerdict } from "@/dev/module/ModuleActivity";
import type { CarState } from "@/dev/module/ModuleState";

export const VERDICT_LABELS: Record<FrameVerdict, string> = {
  executed: "executed",
  rejected: "refused by the car",
  ignored: "ignored while silent",
  stale: "rejected, stale ts",
  unpaired: "rejected, retired key",
  malformed: "rejected, malformed",
  failedTag: "rejected, failed tag",
  oldSeq: "rejected, old seq",
  wrongChallenge: "rejected, wrong challenge",
  notSynced: "rejected, not synced",
};

export function getModuleBadge(
  isPaired: boolean,
  isSynced: boolean,
): { label: string; tone: Tone } {
  if (isSynced) return { label: "Phone linked", tone: "success" };
  if (isPaired) return { label: "Paired", tone: "neutral" };
  return { label: "Ready to pair", tone: "accent" };
}

export function formatCarState(car: CarState): string {
  return [
    car.locked ? "Locked" : "Unlocked",
    car.engineOn ? "engine on" : "engine off",
    car.doorsOpen ? "door open" : "doors shut",
    car.lightsOn && "lights on",
    car.climate && `${car.climate.targetTempC} °C, fan ${car.climate.fanLevel}`,
    car.climate?.acOn && "A/C",
  ]
    .filter(Boolean)
    .join(" · ");
}
