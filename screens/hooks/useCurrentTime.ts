import { useEffect, useReducer } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { Timer } from "@/domain/time/Timer";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** Unix time in ms. Re-renders the caller every `intervalMs` while its screen is visible; never if null. */
export function useCurrentTime(intervalMs: number | null): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    if (!isVisible || intervalMs === null) return;
    const timer = new Timer(clock);
    const scheduleRender = () =>
      timer.scheduleTask(intervalMs, () => {
        requestRender();
        scheduleRender();
      });
    scheduleRender();
    return () => timer.cancelTask();
  }, [clock, intervalMs, isVisible]);

  return clock.getWallTimeMs();
}
