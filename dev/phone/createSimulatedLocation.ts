import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { AppProcess } from "@/dev/phone/AppProcess";
import type { PhoneState, PhoneStore } from "@/dev/phone/PhoneState";
import { answerPermissionPrompt } from "@/dev/phone/permissions";
import type { Clock } from "@/domain/ports/Clock";
import type {
  LocationFix,
  LocationProvider,
} from "@/domain/ports/LocationProvider";

export const FIRST_FIX_DELAY_MS = 200;
const FIX_INTERVAL_MS = SECOND_MS;
const APPROXIMATE_ACCURACY_M = 2000;

function isLocationAvailable(state: PhoneState): boolean {
  return (
    state.permissions.location === "granted" && state.isLocationServiceEnabled
  );
}

/** A running foreground service counts as "while in use". */
function canLocateInBackground(state: PhoneState): boolean {
  return (
    state.permissions.backgroundLocation === "granted" || state.isServiceRunning
  );
}

export function createSimulatedLocation(
  store: PhoneStore,
  clock: Clock,
  appProcess: AppProcess,
): LocationProvider {
  function measureFix(): LocationFix | null {
    const state = store.getState();
    if (!isLocationAvailable(state) || state.accuracyM === null) return null;
    return {
      ...state.position,
      accuracyM: state.isPreciseLocation
        ? state.accuracyM
        : APPROXIMATE_ACCURACY_M,
      at: clock.getWallTimeMs(),
    };
  }

  function changeWatcherCount(delta: number): void {
    store.setState((state) => ({
      locationWatcherCount: state.locationWatcherCount + delta,
    }));
  }

  function startWatcher(onSample: (state: PhoneState) => void): Unsubscribe {
    let cancelSample = clock.scheduleTask(FIRST_FIX_DELAY_MS, takeSample);
    function takeSample(): void {
      // Scheduled first, because `onSample` may unsubscribe.
      cancelSample = clock.scheduleTask(FIX_INTERVAL_MS, takeSample);
      onSample(store.getState());
    }
    changeWatcherCount(1);
    return appProcess.trackSubscription(() => {
      cancelSample();
      changeWatcherCount(-1);
    });
  }

  function watchFixes(
    isPermitted: (state: PhoneState) => boolean,
    listener: (fix: LocationFix) => void,
  ): Unsubscribe {
    return startWatcher((state) => {
      const fix = measureFix();
      if (fix && isPermitted(state)) listener(fix);
    });
  }

  return {
    async getAccess() {
      const state = store.getState();
      return {
        foreground: state.permissions.location,
        background: state.permissions.backgroundLocation,
        isPrecise: state.isPreciseLocation,
        isServiceEnabled: state.isLocationServiceEnabled,
      };
    },
    async requestForegroundPermission() {
      answerPermissionPrompt(store, "location");
    },
    async requestBackgroundPermission() {
      if (store.getState().permissions.location !== "granted") return;
      answerPermissionPrompt(store, "backgroundLocation");
    },
    watchPosition: (listener) =>
      watchFixes((state) => state.isForeground, listener),
    watchPositionInBackground: (listener) =>
      watchFixes(
        (state) => state.isForeground || canLocateInBackground(state),
        listener,
      ),
    watchHeading: (listener) =>
      startWatcher((state) => {
        if (state.isForeground && isLocationAvailable(state))
          listener(state.headingDeg);
      }),
    getLastKnownFix: async () => measureFix(),
  };
}
