import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  getAdjustableProps,
  type RangeControlProps,
  selectNearestValue,
} from "@/design-system/molecules/range-control";
import { Colors, Radius, Sizes } from "@/design-system/tokens";

const THUMB_SIZE = 36;
const PAN_THRESHOLD = 6;

/** A cold-to-hot slider for use on a card. */
export function Slider(range: RangeControlProps) {
  const { value, min, max } = range;
  const valueFraction = clamp((value - min) / (max - min), 0, 1);
  const maxThumbOffset = useSharedValue(0);
  const dragFraction = useSharedValue<number | null>(null);

  const selectFraction = (fraction: number) =>
    selectNearestValue(range, min + fraction * (max - min));

  const getFraction = (touchX: number) => {
    "worklet";
    return clamp((touchX - THUMB_SIZE / 2) / maxThumbOffset.get(), 0, 1);
  };

  // Only horizontal movement activates the pan, so an enclosing ScrollView still scrolls.
  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => {
      const fraction = getFraction(x);
      dragFraction.set(fraction);
      scheduleOnRN(selectFraction, fraction);
    })
    .onFinalize(() => dragFraction.set(null));

  const tap = Gesture.Tap()
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x }) => scheduleOnRN(selectFraction, getFraction(x)));

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = dragFraction.get() ?? valueFraction;
    return {
      opacity: maxThumbOffset.get() > 0 ? 1 : 0,
      transform: [{ translateX: fraction * maxThumbOffset.get() }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...getAdjustableProps(range)}
        onLayout={({ nativeEvent }) =>
          maxThumbOffset.set(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.slider}
      >
        <LinearGradient
          colors={[Colors.accent, Colors.heat]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: Sizes.touchTarget, justifyContent: "center" },
  track: { height: 8, borderRadius: 4 },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderColor: Colors.card,
    borderRadius: Radius.round,
    backgroundColor: Colors.inverse,
  },
});
