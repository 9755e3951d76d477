import type { LocationObject } from "expo-location";
import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { CancelTask } from "@/domain/ports/Clock";
import type { LocationDependencies } from "@/infrastructure/location/LocationDependencies";

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Requests one position after another. Each new result starts the next request, with no timer. */
export function pollCurrentPosition(
  { location, clock }: LocationDependencies,
  listener: (position: LocationObject) => void,
): Unsubscribe {
  let isPolling = true;
  let lastTimestamp: number | null = null;
  let cancelRetry: CancelTask | null = null;

  async function requestPosition(): Promise<void> {
    const position = await location
      .getCurrentPositionAsync({
        accuracy: location.Accuracy.High,
        // Android uses this as the maximum age of a cached position.
        timeInterval: 0,
        mayShowUserSettingsDialog: false,
      })
      .catch(() => null);
    clock.runDueTasks();
    if (!isPolling) return;

    if (position === null || position.timestamp === lastTimestamp) {
      cancelRetry = clock.scheduleTask(RETRY_DELAY_MS, requestPosition);
      return;
    }
    lastTimestamp = position.timestamp;
    listener(position);
    if (isPolling) void requestPosition();
  }

  void requestPosition();
  return () => {
    isPolling = false;
    cancelRetry?.();
  };
}
