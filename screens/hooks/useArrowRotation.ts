import { useEffect, useEffectEvent, useRef } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { unwrapAngle } from "@/components/locate/guidance-view";
import { useServices } from "@/composition/ServicesProvider";
import { Durations } from "@/design-system";
import type { Guidance } from "@/domain/parking/computeGuidance";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** No ease-in: each heading event restarts the animation, which would otherwise lag. */
const ROTATION_TIMING = {
  duration: Durations.transitionMs,
  easing: Easing.out(Easing.quad),
};

/**
 * The angle from the top of the phone to the car, or null without a bearing. Heading events
 * animate the shared value and cause no render. Without a compass north is up, as on the map.
 */
export function useArrowRotation(
  guidance: Guidance,
): SharedValue<number> | null {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const hasBearing = guidance.kind === "direction";
  const bearingDeg = hasBearing ? guidance.bearingDeg : 0;
  const rotationDeg = useSharedValue(0);
  const headingDegRef = useRef(0);
  const targetDegRef = useRef(0);

  const rotateArrow = useEffectEvent((nextBearingDeg: number) => {
    targetDegRef.current = unwrapAngle(
      targetDegRef.current,
      nextBearingDeg - headingDegRef.current,
    );
    rotationDeg.set(withTiming(targetDegRef.current, ROTATION_TIMING));
  });
  const handleHeading = useEffectEvent((headingDeg: number) => {
    headingDegRef.current = headingDeg;
    rotateArrow(bearingDeg);
  });

  useEffect(() => rotateArrow(bearingDeg), [bearingDeg]);

  useEffect(() => {
    if (isVisible && hasBearing) return location.watchHeading(handleHeading);
  }, [hasBearing, isVisible, location]);

  return hasBearing ? rotationDeg : null;
}
