import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import {
  type CameraView,
  projectRoofAnchor,
} from "@/components/car/camera-view";

type RoofOverlayProps = PropsWithChildren<{
  cameraView: DerivedValue<CameraView>;
}>;

/** Keeps `children` centred on the roof, at their own size, as the camera moves. */
export function RoofOverlay({ cameraView, children }: RoofOverlayProps) {
  const anchorStyle = useAnimatedStyle(() => {
    const { x, y } = projectRoofAnchor(cameraView.get());
    return {
      transform: [
        { translateX: formatPercentage(x) },
        { translateY: formatPercentage(y) },
      ],
    };
  });

  return (
    <View style={styles.layer}>
      <Animated.View style={[styles.anchor, anchorStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** Rounds to two decimals, which rules out exponent notation near 0. */
function formatPercentage(fraction: number): `${number}%` {
  "worklet";
  return `${Math.round(fraction * 10_000) / 100}%`;
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  // In a square, both percentages refer to the viewport height without measuring it.
  anchor: {
    height: "100%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
