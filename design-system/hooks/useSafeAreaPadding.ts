import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Spacing } from "@/design-system/tokens";

const SYSTEM_BAR_MARGIN = 6;

/** The padding that clears the status bar and the home bar, and is at least the gutter. */
export function useSafeAreaPadding(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();

  return {
    top: Math.max(top + SYSTEM_BAR_MARGIN, Spacing.gutter),
    bottom: Math.max(bottom + SYSTEM_BAR_MARGIN, Spacing.gutter),
  };
}
