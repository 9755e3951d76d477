import { useEffect } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Durations } from "@/design-system/tokens";

const SLIDE_TIMING = {
  duration: Durations.sheetMs,
  easing: Easing.out(Easing.cubic),
};
/** Keeps the panel off screen until its first layout. */
const UNMEASURED_HEIGHT_PT = 1000;
const CLOSE_DISTANCE_PT = 80;
const CLOSE_VELOCITY_PT_PER_S = 800;

/** Slides the panel with `visible`, and calls `onClose` after a long or fast downward drag. */
export function useSheetMotion(visible: boolean, onClose?: () => void) {
  const panelHeight = useSharedValue(UNMEASURED_HEIGHT_PT);
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(withTiming(visible ? 0 : 1, SLIDE_TIMING));
  }, [visible, hiddenFraction]);

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .enabled(visible && onClose !== undefined)
    .onUpdate(({ translationY }) => {
      hiddenFraction.set(clamp(translationY / panelHeight.get(), 0, 1));
    })
    .onEnd(({ translationY, velocityY }, isReleased) => {
      // Always returns, because `onClose` may leave `visible` true to ask a question first.
      hiddenFraction.set(withTiming(0));
      const exceedsThreshold =
        translationY > CLOSE_DISTANCE_PT || velocityY > CLOSE_VELOCITY_PT_PER_S;
      if (onClose && isReleased && exceedsThreshold) scheduleOnRN(onClose);
    });

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - hiddenFraction.get(),
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight.get() }],
  }));

  function measurePanel({ nativeEvent }: LayoutChangeEvent) {
    panelHeight.set(nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, panelStyle, measurePanel };
}
