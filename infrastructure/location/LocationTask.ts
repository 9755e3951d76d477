import { Mutex } from "async-mutex";
import type { LocationObject, LocationTaskOptions } from "expo-location";
import type { LocationDependencies } from "@/infrastructure/location/LocationDependencies";

interface LocationTaskDefinition {
  name: string;
  onLocation?: (location: LocationObject) => void;
  /**
   * Whether to leave one event unfinished until `releaseRuntime` or `stopUpdates`.
   * Meanwhile Android keeps a headless runtime alive, and runs JS timers for up to 10 minutes.
   */
  shouldRetainRuntime: () => boolean;
}

/**
 * A background location task, whose registration outlives the process. Construct it
 * while the entry module is evaluated: an event for an undefined task unregisters it.
 */
export class LocationTask {
  private readonly mutex = new Mutex();
  private finishRetainedEvent: (() => void) | null = null;

  constructor(
    private readonly dependencies: LocationDependencies,
    private readonly definition: LocationTaskDefinition,
  ) {
    // An error event has no locations.
    dependencies.taskManager.defineTask<{
      locations?: LocationObject[];
    } | null>(definition.name, ({ data }) =>
      this.handleEvent(data?.locations ?? []),
    );
  }

  startUpdates(options: LocationTaskOptions): Promise<void> {
    const { location } = this.dependencies;
    return this.mutex.runExclusive(() =>
      location.startLocationUpdatesAsync(this.definition.name, options),
    );
  }

  /** Idempotent, unlike the library's call, which rejects for an unregistered task. */
  stopUpdates(): Promise<void> {
    const { location } = this.dependencies;
    const { name } = this.definition;
    return this.mutex.runExclusive(async () => {
      try {
        if (await location.hasStartedLocationUpdatesAsync(name)) {
          await location.stopLocationUpdatesAsync(name);
        }
      } finally {
        this.releaseRuntime();
      }
    });
  }

  releaseRuntime(): void {
    this.finishRetainedEvent?.();
    this.finishRetainedEvent = null;
  }

  private async handleEvent(locations: LocationObject[]): Promise<void> {
    this.dependencies.clock.runDueTasks();
    for (const location of locations) this.definition.onLocation?.(location);
    if (this.finishRetainedEvent || !this.definition.shouldRetainRuntime())
      return;
    await new Promise<void>((resolve) => {
      this.finishRetainedEvent = resolve;
    });
  }
}
