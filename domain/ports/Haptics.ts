export type HapticKind = "selection" | "impact" | "success" | "error";

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
