import { useEffect } from "react";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { type ColorName, Colors, Sizes } from "@/design-system/tokens";

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

// The rotation reports activity, so it also runs when reduce-motion is on.
const ROTATION_TIMING = {
  duration: 900,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Decorative: the enclosing control sets `aria-busy`, or adjacent text names the activity. */
export function Spinner({ size = Sizes.icon, color = "text" }: SpinnerProps) {
  const angleDeg = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));

  useEffect(() => {
    const rotation = withTiming(360, ROTATION_TIMING);
    angleDeg.set(
      withRepeat(rotation, -1, false, undefined, ReduceMotion.Never),
    );
  }, [angleDeg]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width: size, height: size }, rotationStyle]}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G fill="none" stroke={Colors[color]} strokeWidth={2.75}>
          <Circle cx={12} cy={12} r={10} opacity={0.16} />
          <Path d="M12 2a10 10 0 0 1 10 10" />
        </G>
      </Svg>
    </Animated.View>
  );
}
