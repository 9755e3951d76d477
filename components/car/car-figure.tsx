import { memo, type ReactNode, useMemo, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { type CarState, getTargetPose } from "@/components/car/car-motion";
import { EdgeFade } from "@/components/car/edge-fade";
import { ModelLayer } from "@/components/car/model-layer";
import { RoofOverlay } from "@/components/car/roof-overlay";
import { StillLayer } from "@/components/car/still-layer";
import { useCarCamera } from "@/components/car/useCarCamera";
import { Durations } from "@/design-system/tokens";
import type { Paint } from "@/domain/vehicles/Vehicle";

const DIMMED_OPACITY = 0.5;

type ModelStatus = "loading" | "shown" | "failed";

interface CarFigureProps extends CarState {
  paint: Paint;
  isDimmed: boolean;
  /**
   * True while the app is active and the screen is focused. The canvas is
   * mounted only then: in an inactive iOS app, a GL call blocks the JS thread.
   */
  isVisible: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Overlays, centred on the roof. */
  children?: ReactNode;
}

/** The car in its current state: a 3D model, or its still while GL is unavailable. */
export const CarFigure = memo(function CarFigure({
  paint,
  framing,
  isLocked,
  isDoorOpen,
  areLightsOn,
  isEngineOn,
  isDimmed,
  isVisible,
  accessibilityLabel,
  style,
  children,
}: CarFigureProps) {
  const [modelStatus, setModelStatus] = useState<ModelStatus>("loading");
  if (!isVisible && modelStatus !== "loading") setModelStatus("loading");
  const isModelShown = modelStatus === "shown";

  const { cameraView, tiltGesture } = useCarCamera(
    framing,
    areLightsOn,
    isModelShown,
  );
  const targetPose = useMemo(
    () =>
      getTargetPose({ framing, isLocked, isDoorOpen, areLightsOn, isEngineOn }),
    [framing, isLocked, isDoorOpen, areLightsOn, isEngineOn],
  );
  const dimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, {
      duration: Durations.carMs,
    }),
  }));

  return (
    <GestureDetector gesture={tiltGesture}>
      <View style={[styles.figure, style]}>
        <Animated.View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          // Android otherwise dims each layer separately, which brightens their overlap.
          needsOffscreenAlphaCompositing
          style={[StyleSheet.absoluteFill, dimStyle]}
        >
          <StillLayer
            paint={paint}
            framing={framing}
            cameraView={cameraView}
            isShown={!isModelShown}
          />
          {isVisible && modelStatus !== "failed" && (
            <ModelLayer
              paint={paint}
              targetPose={targetPose}
              cameraView={cameraView}
              isShown={isModelShown}
              onFirstFrame={() => setModelStatus("shown")}
              onError={() => setModelStatus("failed")}
            />
          )}
          {framing === "cabin" && <EdgeFade />}
        </Animated.View>
        <RoofOverlay cameraView={cameraView}>{children}</RoofOverlay>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  figure: { flex: 1, alignSelf: "stretch", overflow: "hidden" },
});
