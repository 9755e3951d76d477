import type { LocationObject, LocationSubscription } from "expo-location";
import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type {
  LocationFix,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import { parsePermissionStatus } from "@/infrastructure/device/parsePermissionStatus";
import { BackgroundPositionWatcher } from "@/infrastructure/location/BackgroundPositionWatcher";
import type { LocationDependencies } from "@/infrastructure/location/LocationDependencies";
import { parseLocationFix } from "@/infrastructure/location/parseLocationFix";

function forwardValidFixes(
  listener: (fix: LocationFix) => void,
): (position: LocationObject) => void {
  return (position) => {
    const fix = parseLocationFix(position);
    if (fix) listener(fix);
  };
}

export function createLocationProvider(
  dependencies: LocationDependencies,
): LocationProvider {
  const { location, clock } = dependencies;
  const backgroundWatcher = new BackgroundPositionWatcher(dependencies);

  /** The library subscribes asynchronously, and rejects without permission or hardware. */
  function watchEvents<Event>(
    subscribe: (
      callback: (event: Event) => void,
    ) => Promise<LocationSubscription>,
    listener: (event: Event) => void,
  ): Unsubscribe {
    let isWatching = true;
    const pendingSubscription = subscribe((event) => {
      clock.runDueTasks();
      if (isWatching) listener(event);
    }).catch(() => null);

    return () => {
      isWatching = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  }

  return {
    async getAccess() {
      const [foreground, background, isServiceEnabled] = await Promise.all([
        location.getForegroundPermissionsAsync(),
        location.getBackgroundPermissionsAsync(),
        location.hasServicesEnabledAsync(),
      ]);
      return {
        foreground: parsePermissionStatus(foreground),
        background: parsePermissionStatus(background),
        isPrecise:
          foreground.android?.accuracy === "fine" ||
          foreground.ios?.accuracy === "full",
        isServiceEnabled,
      };
    },

    async requestForegroundPermission() {
      await location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundPermission() {
      await location.requestBackgroundPermissionsAsync();
    },

    watchPosition(listener) {
      const options = {
        accuracy: location.Accuracy.High,
        timeInterval: SECOND_MS,
        // On Android, `High` otherwise implies a 50 m distance filter.
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      };
      return watchEvents(
        (callback) => location.watchPositionAsync(options, callback),
        forwardValidFixes(listener),
      );
    },

    watchPositionInBackground: (listener) =>
      backgroundWatcher.watchPosition(forwardValidFixes(listener)),

    // `trueHeading` is -1 until the magnetic declination is known.
    watchHeading: (listener) =>
      watchEvents(location.watchHeadingAsync, ({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : magHeading),
      ),

    async getLastKnownFix(maxAgeMs) {
      const position = await location
        .getLastKnownPositionAsync({ maxAge: maxAgeMs })
        .catch(() => null);
      return position ? parseLocationFix(position) : null;
    },
  };
}
