import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces the text on mount and on change. `aria-live` would cover Android only. */
export function useAnnouncement(message: string, detail?: string): void {
  const announcement = detail ? `${message}. ${detail}` : message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
