import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import type { CarCanvasProps } from "@/components/car/car-canvas";
import { LazyCarCanvas } from "@/components/car/lazy-car-canvas";
import { Durations } from "@/design-system/tokens";

/** Above 0, because Android creates a TextureView's surface only when it is drawn. */
const LOADING_OPACITY = 0.01;

type ModelLayerProps = CarCanvasProps & { isShown: boolean };

/** The GL canvas. It fades in during the first half of the cross-fade. */
export function ModelLayer({ isShown, ...canvasProps }: ModelLayerProps) {
  return (
    <Animated.View
      style={[
        styles.layer,
        {
          opacity: isShown ? 1 : LOADING_OPACITY,
          transitionProperty: "opacity",
          transitionDuration: Durations.carMs / 2,
        },
      ]}
    >
      <ErrorBoundary fallback={null} onError={canvasProps.onError}>
        <Suspense>
          <LazyCarCanvas {...canvasProps} />
        </Suspense>
      </ErrorBoundary>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // fiber covers its canvas with a PanResponder that would capture every touch.
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
