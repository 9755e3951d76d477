import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Durations } from "@/design-system/tokens";

export type ScalePressableProps = Omit<PressableProps, "style" | "children"> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function ScalePressable({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      style={[style, scaleStyle]}
      onPressIn={(event) => {
        scale.set(withTiming(PRESSED_SCALE, { duration: Durations.pressMs }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, { duration: Durations.pressMs }));
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
