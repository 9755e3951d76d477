import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import { isFixUsable } from "@/domain/parking/isFixUsable";
import type { Clock } from "@/domain/ports/Clock";
import type {
  Coordinates,
  LocationProvider,
} from "@/domain/ports/LocationProvider";

export const ZONE_FIX_TIMEOUT_MS = 20 * SECOND_MS;

/** Calls `onResult` once, unless cancelled: with the phone's position, or with null after the timeout. */
export function requestZoneCentre(
  { clock, location }: { clock: Clock; location: LocationProvider },
  onResult: (centre: Coordinates | null) => void,
): Unsubscribe {
  const cancelTimeout = clock.scheduleTask(ZONE_FIX_TIMEOUT_MS, () =>
    finishRequest(null),
  );
  const stopWatching = location.watchPosition((fix) => {
    if (isFixUsable(fix, clock.getWallTimeMs()))
      finishRequest({ lat: fix.lat, lng: fix.lng });
  });

  function cancelRequest(): void {
    cancelTimeout();
    stopWatching();
  }

  function finishRequest(centre: Coordinates | null): void {
    cancelRequest();
    onResult(centre);
  }

  return cancelRequest;
}
