import type { Adapters } from "@/composition/Adapters";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { AppProcess } from "@/dev/phone/AppProcess";
import type { PhoneStore } from "@/dev/phone/PhoneState";

export type SystemAdapters = Pick<
  Adapters,
  | "authenticator"
  | "crashReporter"
  | "externalApps"
  | "foregroundService"
  | "haptics"
  | "lifecycle"
  | "network"
  | "systemSettings"
>;

function ignoreCall(): void {}

/** The stand-ins that only read and write the phone's state. */
export function createSimulatedSystem(
  store: PhoneStore,
  appProcess: AppProcess,
): SystemAdapters {
  const { getState, setState } = store;

  function watchFlag(
    name: "isForeground" | "isOnline",
    listener: (value: boolean) => void,
  ): Unsubscribe {
    return appProcess.trackSubscription(
      store.subscribe((state, previousState) => {
        if (state[name] !== previousState[name]) listener(state[name]);
      }),
    );
  }

  return {
    authenticator: {
      isAvailable: async () =>
        getState().authenticationResult !== "unavailable",
      authenticateOwner: async () => getState().authenticationResult,
    },
    crashReporter: {
      startReporting: ignoreCall,
      stopReporting: ignoreCall,
      reportError: ignoreCall,
      addBreadcrumb: ignoreCall,
    },
    externalApps: {
      openUrl: async (url) =>
        setState({ openedUrls: [...getState().openedUrls, url] }),
      shareText: async (text) =>
        setState({ sharedTexts: [...getState().sharedTexts, text] }),
    },
    foregroundService: {
      async startService() {
        const { isForeground, permissions } = getState();
        if (!isForeground)
          throw new Error("startService was called in the background");
        if (permissions.location !== "granted") {
          throw new Error(
            `startService was called with location permission ${permissions.location}`,
          );
        }
        setState({ isServiceRunning: true });
      },
      stopService: async () => setState({ isServiceRunning: false }),
    },
    haptics: { playHaptic: ignoreCall },
    lifecycle: {
      isForeground: () => getState().isForeground,
      onForegroundChange: (listener) => watchFlag("isForeground", listener),
    },
    network: {
      watchConnectivity(listener) {
        listener(getState().isOnline);
        return watchFlag("isOnline", listener);
      },
    },
    systemSettings: {
      openSettings: async (page) =>
        setState({
          openedSettingsPages: [...getState().openedSettingsPages, page],
        }),
      isBatteryOptimised: async () => getState().isBatteryOptimised,
    },
  };
}
