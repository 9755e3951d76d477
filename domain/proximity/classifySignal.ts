import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

/** `unknown` means that there is no smoothed value yet. */
export type SignalStrength = "unknown" | "weak" | "medium" | "strong";

export function classifySignal(
  rssi: number | null,
  { lockRssi, unlockRssi }: ProximityThresholds,
): SignalStrength {
  if (rssi === null) return "unknown";
  if (rssi < lockRssi) return "weak";
  return rssi > unlockRssi ? "strong" : "medium";
}
