import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import { MAX_ACCURACY_M } from "@/domain/parking/ParkedLocation";
import type { Clock } from "@/domain/ports/Clock";
import type {
  Coordinates,
  LocationProvider,
} from "@/domain/ports/LocationProvider";

export const ZONE_FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** The OS can begin with a cached fix from where the phone was earlier. */
const MAX_FIX_AGE_MS = 15 * SECOND_MS;

/** Calls `onResult` once, unless cancelled: with the phone's position, or with null after the timeout. */
export function requestZoneCentre(
  { clock, location }: { clock: Clock; location: LocationProvider },
  onResult: (centre: Coordinates | null) => void,
): Unsubscribe {
  const cancelTimeout = clock.scheduleTask(ZONE_FIX_TIMEOUT_MS, () =>
    finishRequest(null),
  );
  const stopWatching = location.watchPosition((fix) => {
    if (
      fix.accuracyM <= MAX_ACCURACY_M &&
      clock.getWallTimeMs() - fix.at <= MAX_FIX_AGE_MS
    )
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
