import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Colors, type Tone, Tones } from "@/design-system/tokens";

interface RingsProps {
  /** The outer diameter. The rings shrink when the parent is shorter. */
  size?: number;
  tone?: Tone;
  pulsing?: boolean;
  children?: ReactNode;
}

const INNER_SCALE = 0.44;
const RING_SCALES = [1, 0.72, INNER_SCALE];
const PULSE_TIMING = { duration: 2200, easing: Easing.out(Easing.quad) };

export function Rings({
  size = 250,
  tone = "accent",
  pulsing,
  children,
}: RingsProps) {
  const color = Colors[Tones[tone].color];

  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Circles size={size} color={color} scales={RING_SCALES} />
      </View>
      {pulsing && (
        <Pulse>
          <Circles size={size} color={color} scales={[1]} />
        </Pulse>
      )}
      <View>{children}</View>
    </View>
  );
}

interface CirclesProps {
  size: number;
  color: string;
  scales: number[];
}

function Circles({ size, color, scales }: CirclesProps) {
  const radius = size / 2;

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      {scales.map((scale) => (
        <Circle
          key={scale}
          cx={radius}
          cy={radius}
          r={radius * scale - 1}
          fill={color}
          fillOpacity={0.045}
          stroke={color}
          strokeOpacity={0.25}
        />
      ))}
    </Svg>
  );
}

/** With reduce-motion on, Reanimated skips to the end value, where the opacity is 0. */
function Pulse({ children }: { children: ReactNode }) {
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 1], [0, 1, 0]),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [INNER_SCALE, 1.1]) },
    ],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rings: {
    flexShrink: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});
