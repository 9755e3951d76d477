import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import {
  Colors,
  DISABLED_OPACITY,
  Durations,
  Radius,
} from "@/design-system/tokens";

export interface SwitchState {
  value: boolean;
  disabled?: boolean;
}

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: Durations.transitionMs };

/** The track and thumb. The enclosing row handles touches and carries the role. */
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
