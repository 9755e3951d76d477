import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

export function classifySignal(
  rssi: number,
  { lockRssi, unlockRssi }: ProximityThresholds,
): "weak" | "medium" | "strong" {
  if (rssi < lockRssi) return "weak";
  return rssi > unlockRssi ? "strong" : "medium";
}
