import { MINUTE_MS } from "@/core/durations";
import type { AppInfo } from "@/domain/ports/AppInfo";
import type { ForegroundService } from "@/domain/ports/ForegroundService";
import type { LocationDependencies } from "@/infrastructure/location/LocationDependencies";
import { LocationTask } from "@/infrastructure/location/LocationTask";

/** The positions are unused. Each event runs overdue deadlines, or relaunches a killed runtime. */
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

/** On iOS the pending Bluetooth connection wakes the app, at no cost in location updates. */
const IOS_SERVICE: ForegroundService = {
  startService: () => Promise.resolve(),
  stopService: () => Promise.resolve(),
};

export function createForegroundService(
  dependencies: LocationDependencies,
  platform: AppInfo["platform"],
  texts: { title: string; body: string },
): ForegroundService {
  if (platform === "ios") return IOS_SERVICE;

  // After a reboot or a process kill, the previous registration launches a headless
  // runtime. Android destroys it, and the Bluetooth link, 2 s after its last event finishes.
  let isRegistrationInherited = true;
  const task = new LocationTask(dependencies, {
    name: "proximity",
    shouldRetainRuntime: () => isRegistrationInherited,
  });

  return {
    // Also called for a registered task, whose service may have stopped.
    async startService() {
      await task.startUpdates({
        accuracy: dependencies.location.Accuracy.Lowest,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        foregroundService: {
          notificationTitle: texts.title,
          notificationBody: texts.body,
        },
      });
      isRegistrationInherited = false;
      task.releaseRuntime();
    },

    stopService() {
      isRegistrationInherited = false;
      return task.stopUpdates();
    },
  };
}
