import { StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  type CSSStyle,
  type DerivedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { type CameraView, FRAMING_CROPS } from "@/components/car/camera-view";
import { CarImage } from "@/components/car/car-image";
import type { CarFraming } from "@/components/car/car-motion";
import { Durations } from "@/design-system/tokens";
import type { Paint } from "@/domain/vehicles/Vehicle";

const STILL_ASPECT_RATIO = 700 / 1200;

// The delay lets the model become opaque first, so the background never shows
// through. Only hiding is animated: the still must replace an unmounted canvas
// in the same commit.
const FADE_OUT: CSSStyle<ViewStyle> = {
  opacity: 0,
  transitionProperty: "opacity",
  transitionDelay: Durations.carMs / 2,
  transitionDuration: Durations.carMs / 2,
};

interface StillLayerProps {
  paint: Paint;
  framing: CarFraming;
  cameraView: DerivedValue<CameraView>;
  isShown: boolean;
}

/** The top still, cropped like the camera so that it registers with the model. */
export function StillLayer({
  paint,
  framing,
  cameraView,
  isShown,
}: StillLayerProps) {
  // Layout applies the framing, because expo-image decodes at the layout size.
  const { zoom, shift } = FRAMING_CROPS[framing];
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: cameraView.get().zoom / zoom }],
  }));

  return (
    <Animated.View
      testID="car-still"
      style={[styles.layer, !isShown && FADE_OUT]}
    >
      <Animated.View
        style={[
          styles.crop,
          { height: `${zoom * 100}%`, top: `${-shift * 100}%` },
          zoomStyle,
        ]}
      >
        <CarImage paint={paint} angle="top" style={StyleSheet.absoluteFill} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    opacity: 1,
    pointerEvents: "none",
  },
  crop: { aspectRatio: STILL_ASPECT_RATIO },
});
