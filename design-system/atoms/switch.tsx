import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { ScalePressable } from "@/design-system/atoms/scale-pressable";
import {
  Colors,
  DISABLED_OPACITY,
  Durations,
  Radius,
  Sizes,
} from "@/design-system/tokens";

export interface SwitchState {
  value: boolean;
  disabled?: boolean;
}

type SwitchProps = SwitchState & {
  /** For screen readers. */
  label: string;
  onChange: (value: boolean) => void;
};

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: Durations.transitionMs };

export function Switch({ label, value, disabled, onChange }: SwitchProps) {
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchIndicator value={value} disabled={disabled} />
    </ScalePressable>
  );
}

/** The track and thumb without touch handling. */
export function SwitchIndicator({ value, disabled }: SwitchState) {
  const trackColor = value ? Colors.switchOn : Colors.track;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? MAX_THUMB_OFFSET : 0, TIMING) },
    ],
  }));

  return (
    <Animated.View
      style={[styles.track, disabled && styles.disabled, trackStyle]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: TRACK_WIDTH,
    height: Sizes.touchTarget,
    justifyContent: "center",
  },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: Radius.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: Radius.round,
    backgroundColor: Colors.inverse,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
