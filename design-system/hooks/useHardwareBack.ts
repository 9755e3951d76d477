import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` for Android's back button. If it returns false, the default action follows. */
export function useHardwareBack(onBack: () => boolean, isEnabled = true): void {
  // BackHandler calls the newest listener first, so a new `onBack` must not resubscribe.
  const handlePress = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
