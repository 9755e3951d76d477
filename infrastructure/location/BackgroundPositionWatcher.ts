import type { LocationObject } from "expo-location";
import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { LocationDependencies } from "@/infrastructure/location/LocationDependencies";
import { LocationTask } from "@/infrastructure/location/LocationTask";
import { pollCurrentPosition } from "@/infrastructure/location/pollCurrentPosition";

const UPDATE_INTERVAL_MS = 2 * SECOND_MS;

interface Subscription {
  listener: (position: LocationObject) => void;
  stopPolling?: Unsubscribe;
}

/** Delivers precise positions with the phone locked, for the parked position. */
export class BackgroundPositionWatcher {
  private readonly task: LocationTask;
  private subscription: Subscription | null = null;

  constructor(private readonly dependencies: LocationDependencies) {
    this.task = new LocationTask(dependencies, {
      name: "parked-position",
      onLocation: (position) => this.deliverPosition(position),
      // Keeps timers running, so that the subscriber's timeout fires if the fixes stop.
      shouldRetainRuntime: () => this.subscription !== null,
    });
    // A killed process may have left the task registered.
    this.stopTask();
  }

  /** Replaces the previous listener. */
  watchPosition(listener: Subscription["listener"]): Unsubscribe {
    this.subscription?.stopPolling?.();
    const subscription: Subscription = { listener };
    this.subscription = subscription;
    void this.startUpdates(subscription);

    return () => {
      if (this.subscription !== subscription) return;
      this.subscription = null;
      subscription.stopPolling?.();
      this.stopTask();
    };
  }

  private async startUpdates(subscription: Subscription): Promise<void> {
    try {
      // No `foregroundService` option: Android rejects it in the background.
      await this.task.startUpdates({
        accuracy: this.dependencies.location.Accuracy.High,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
    } catch {
      // On Android the task needs background permission. Single requests need
      // only "while in use", which the running foreground service satisfies.
      if (this.subscription !== subscription) return;
      subscription.stopPolling = pollCurrentPosition(
        this.dependencies,
        subscription.listener,
      );
    }
  }

  private deliverPosition(position: LocationObject): void {
    if (this.subscription) this.subscription.listener(position);
    else this.stopTask();
  }

  private stopTask(): void {
    this.task.stopUpdates().catch(() => {
      // `deliverPosition` retries on the next event.
    });
  }
}
