import { useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import {
  ScalePressable,
  type ScalePressableProps,
} from "@/design-system/atoms/scale-pressable";
import { useTimeout } from "@/design-system/hooks/useTimeout";
import { Colors, Durations } from "@/design-system/tokens";

export interface HoldProps {
  /** Names the screen-reader action that calls `onHoldComplete` without a timed hold. */
  actionLabel: string;
  onHoldComplete: () => void;
  onHoldStart?: () => void;
  onQuickTap?: () => void;
}

type HoldPressableProps = HoldProps &
  Omit<
    ScalePressableProps,
    "onPress" | "onPressIn" | "onPressOut" | "onLongPress"
  >;

// The fill reports progress, so it also runs when reduce-motion is on.
const FILL_TIMING = {
  duration: Durations.holdMs,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Without an `onLongPress` handler, Pressable reports an abandoned hold as a tap. */
function ignoreLongPress() {}

export function HoldPressable({
  actionLabel,
  onHoldComplete,
  onHoldStart,
  onQuickTap,
  disabled,
  style,
  children,
  ...pressableProps
}: HoldPressableProps) {
  const progress = useSharedValue(0);
  const isCompleteRef = useRef(false);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  // Not `delayLongPress`: Pressable cancels that timer once the touch moves 10 pt.
  const holdTimeout = useTimeout(() => {
    isCompleteRef.current = true;
    resetHold();
    onHoldComplete();
  });

  const resetHold = useCallback(() => {
    holdTimeout.cancelTimer();
    progress.set(withTiming(0, { duration: Durations.transitionMs }));
  }, [holdTimeout, progress]);

  useEffect(() => {
    if (disabled) resetHold();
  }, [disabled, resetHold]);

  function startHold() {
    // A touch that began before `disabled` was set can leave the control and re-enter it.
    if (disabled) return;
    isCompleteRef.current = false;
    progress.set(withTiming(1, FILL_TIMING));
    holdTimeout.startTimer(Durations.holdMs);
    onHoldStart?.();
  }

  return (
    <ScalePressable
      {...pressableProps}
      disabled={disabled}
      style={[styles.pressable, style]}
      onPressIn={startHold}
      onPressOut={resetHold}
      onLongPress={ignoreLongPress}
      onPress={() => {
        if (!isCompleteRef.current) onQuickTap?.();
      }}
      accessibilityActions={[{ name: "longpress", label: actionLabel }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (!disabled && nativeEvent.actionName === "longpress")
          onHoldComplete();
      }}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}
      />
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pressable: { overflow: "hidden" },
  fill: {
    backgroundColor: Colors.holdFill,
    transformOrigin: "left",
    pointerEvents: "none",
  },
});
