import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` for Android's back button. If it returns false, the default action follows. */
export function useHardwareBack(onBack: () => boolean): void {
  const handlePress = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}
