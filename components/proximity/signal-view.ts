import { scaleLinear } from "d3-scale";
import type { Tone } from "@/design-system/tokens";
import { classifySignal } from "@/domain/proximity/classifySignal";
import { MAX_RSSI, MIN_RSSI } from "@/domain/proximity/thresholdsSchema";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

export interface SignalReading {
  isConnected: boolean;
  /** Null until enough samples have been read. */
  rssi: number | null;
  thresholds: ProximityThresholds;
}

const LEVEL_TONES = {
  strong: "success",
  medium: "neutral",
  weak: "accent",
  unknown: "neutral",
  disconnected: "neutral",
} as const satisfies Record<string, Tone>;

const scaleToPercent = scaleLinear([MIN_RSSI, MAX_RSSI], [0, 100]).clamp(true);

/** Whole dBm, with a true minus sign. */
export function formatRssi(rssi: number): string {
  return String(Math.round(rssi)).replace("-", "−");
}

export function getSignalView({
  isConnected,
  rssi,
  thresholds,
}: SignalReading) {
  const level = isConnected ? classifySignal(rssi, thresholds) : "disconnected";
  const lockPct = scaleToPercent(thresholds.lockRssi);
  const unlockPct = scaleToPercent(thresholds.unlockRssi);
  return {
    level,
    tone: LEVEL_TONES[level],
    markerPct: rssi === null ? null : scaleToPercent(rssi),
    segments: [
      { color: "accent", widthPct: lockPct },
      { color: "track", widthPct: unlockPct - lockPct },
      { color: "success", widthPct: 100 - unlockPct },
    ],
  } as const;
}
