import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";
import type { HapticKind, Haptics } from "@/domain/ports/Haptics";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return {
    playHaptic(kind) {
      HAPTIC_EFFECTS[kind]().catch(() => {
        // Every haptic accompanies visual feedback, so a failed one loses no information.
      });
    },
  };
}
