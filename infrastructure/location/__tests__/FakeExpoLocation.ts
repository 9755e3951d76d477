import type {
  LocationHeadingCallback,
  LocationObject,
  LocationTaskOptions,
} from "expo-location";

type TaskExecutor = (body: {
  data: { locations: LocationObject[] };
}) => Promise<void>;
type PositionCallback = (position: LocationObject) => void;

/** expo-location with expo-task-manager, following the checks of their Android sources. */
export class FakeExpoLocation {
  readonly Accuracy = { Lowest: 1, High: 4 };
  readonly registeredTasks = new Map<string, LocationTaskOptions>();
  readonly positionWatchers = new Set<PositionCallback>();
  readonly headingWatchers = new Set<LocationHeadingCallback>();
  readonly pendingRequests: PositionCallback[] = [];
  permission: "none" | "whileInUse" | "always" = "always";
  isForeground = true;
  unfinishedEventCount = 0;
  private readonly executors = new Map<string, TaskExecutor>();
  private timestamp = 0;

  defineTask = (name: string, executor: TaskExecutor) =>
    this.executors.set(name, executor);

  hasStartedLocationUpdatesAsync = async (name: string) =>
    this.registeredTasks.has(name);

  startLocationUpdatesAsync = async (
    name: string,
    options: LocationTaskOptions,
  ) => {
    await this.checkPermission();
    const isAllowed = options.foregroundService
      ? this.isForeground
      : this.permission === "always";
    if (!isAllowed) throw new Error(`task ${name} is not allowed to start`);
    this.registeredTasks.set(name, options);
  };

  stopLocationUpdatesAsync = async (name: string) => {
    if (!this.registeredTasks.delete(name))
      throw new Error(`task ${name} not found`);
  };

  getCurrentPositionAsync = async () => {
    await this.checkPermission();
    return new Promise((resolve) => this.pendingRequests.push(resolve));
  };

  getLastKnownPositionAsync = () => this.checkPermission().then(() => null);

  watchPositionAsync = (_options: object, callback: PositionCallback) =>
    this.addWatcher(this.positionWatchers, callback);

  watchHeadingAsync = (callback: LocationHeadingCallback) =>
    this.addWatcher(this.headingWatchers, callback);

  emitPosition(accuracy: number): void {
    this.timestamp += 1000;
    const position: LocationObject = {
      timestamp: this.timestamp,
      coords: {
        latitude: 51.5,
        longitude: -0.12,
        accuracy,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
    };
    for (const callback of [
      ...this.positionWatchers,
      ...this.pendingRequests.splice(0),
    ])
      callback(position);
    for (const name of this.registeredTasks.keys())
      void this.executeTask(name, position);
  }

  private async executeTask(name: string, position: LocationObject) {
    this.unfinishedEventCount++;
    await this.executors.get(name)?.({ data: { locations: [position] } });
    this.unfinishedEventCount--;
  }

  private async addWatcher<Callback>(
    watchers: Set<Callback>,
    callback: Callback,
  ) {
    await this.checkPermission();
    watchers.add(callback);
    return { remove: () => watchers.delete(callback) };
  }

  private async checkPermission() {
    if (this.permission === "none")
      throw new Error("location permission is missing");
  }
}
