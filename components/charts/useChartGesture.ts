import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { Durations, useTimeout } from "@/design-system";

const TOUCH_SLOP = 8;
const HOLD_DELAY_MS = 250;

/**
 * Reports the x of a tap, a hold or a horizontal drag, then null shortly after it ends.
 * A vertical drag activates none of them, so the screen scrolls.
 */
export function useChartGesture(onPositionChange: (x: number | null) => void) {
  const resetTimeout = useTimeout(() => onPositionChange(null));

  return useMemo(() => {
    const reportPosition = ({ x }: { x: number }) => {
      resetTimeout.cancelTimer();
      onPositionChange(x);
    };
    const scheduleReset = () => resetTimeout.startTimer(Durations.resultMs);
    const trackPan = (pan: PanGesture) =>
      pan
        .runOnJS(true)
        .onStart(reportPosition)
        .onUpdate(reportPosition)
        .onEnd(scheduleReset);

    return Gesture.Race(
      trackPan(
        Gesture.Pan()
          .withTestId("chart-drag")
          .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
          .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]),
      ),
      trackPan(Gesture.Pan().activateAfterLongPress(HOLD_DELAY_MS)),
      Gesture.Tap()
        .maxDistance(TOUCH_SLOP)
        .runOnJS(true)
        .onStart(reportPosition)
        .onEnd(scheduleReset),
    );
  }, [onPositionChange, resetTimeout]);
}
