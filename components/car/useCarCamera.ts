import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import {
  type CameraView,
  getCameraCrop,
  getTiltRad,
} from "@/components/car/camera-view";
import { type CarFraming, easeProgress } from "@/components/car/car-motion";
import { Durations } from "@/design-system/tokens";

const CROP_TIMING = { duration: Durations.carMs, easing: easeProgress };
const TILT_SPRING = { duration: Durations.carMs, dampingRatio: 0.7 };
const DRAG_THRESHOLD_PT = 6;

/** Animates the one camera view that the model, the still and the overlay share. */
export function useCarCamera(
  framing: CarFraming,
  areLightsOn: boolean,
  isModelShown: boolean,
) {
  const crop = getCameraCrop(framing, areLightsOn);
  const zoom = useEasedValue(crop.zoom);
  const shift = useEasedValue(crop.shift);
  const pitchRad = useSharedValue(0);
  const rollRad = useSharedValue(0);

  const cameraView = useDerivedValue<CameraView>(() => ({
    zoom: zoom.get(),
    shift: shift.get(),
    pitchRad: pitchRad.get(),
    rollRad: rollRad.get(),
  }));

  const canTilt = isModelShown && framing === "top";
  const tiltGesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(canTilt)
        // Horizontal activation leaves vertical drags to an enclosing scroll view.
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onUpdate((event) => {
          pitchRad.set(getTiltRad(event.translationY));
          rollRad.set(getTiltRad(event.translationX));
        })
        .onEnd(() => {
          pitchRad.set(withSpring(0, TILT_SPRING));
          rollRad.set(withSpring(0, TILT_SPRING));
        }),
    [canTilt, pitchRad, rollRad],
  );

  return { cameraView, tiltGesture };
}

function useEasedValue(target: number) {
  return useDerivedValue(() => withTiming(target, CROP_TIMING));
}
