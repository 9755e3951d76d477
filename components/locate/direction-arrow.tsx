import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { Icon } from "@/design-system";

interface DirectionArrowProps {
  /** Clockwise from the top of the screen. Null, without a bearing, draws the car instead. */
  rotationDeg: SharedValue<number> | null;
  size: number;
}

export function DirectionArrow({ rotationDeg, size }: DirectionArrowProps) {
  if (rotationDeg === null)
    return <Icon name="car" size={size} color="accent" />;
  return <RotatingArrow rotationDeg={rotationDeg} size={size} />;
}

function RotatingArrow({
  rotationDeg,
  size,
}: {
  rotationDeg: SharedValue<number>;
  size: number;
}) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  return (
    <Animated.View testID="direction-arrow" style={rotationStyle}>
      <Icon name="navigation" size={size} color="accent" />
    </Animated.View>
  );
}
