import { useCallback, useContext, useEffect, useState } from "react";
import { CarMapContext } from "@/components/locate/car-map";
import { useServices } from "@/composition/ServicesProvider";
import { SECOND_MS } from "@/core/durations";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** The Maps SDK has no event for a failed tile. */
export const TILE_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * `CarMap` is null offline, on a hidden screen and without a Maps key. After a timeout it stays
 * mounted, and `isUnavailable` stays true until its tiles arrive.
 */
export function useCarMap() {
  const { clock, network } = useServices();
  const CarMap = useContext(CarMapContext);
  const isVisible = useIsScreenVisible();
  const [isOnline, setIsOnline] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const canLoad = CarMap !== null && isOnline;
  const isMounted = canLoad && isVisible;
  if (isLoaded && !isMounted) setIsLoaded(false);

  useEffect(() => {
    if (isVisible) return network.watchConnectivity(setIsOnline);
  }, [isVisible, network]);

  useEffect(() => {
    if (isMounted && !isLoaded)
      return clock.scheduleTask(TILE_TIMEOUT_MS, () => setHasTimedOut(true));
  }, [clock, isLoaded, isMounted]);

  const handleLoad = useCallback(() => {
    setIsLoaded(true);
    setHasTimedOut(false);
  }, []);

  return {
    CarMap: isMounted ? CarMap : null,
    isLoaded,
    isUnavailable: !canLoad || hasTimedOut,
    handleLoad,
  };
}
