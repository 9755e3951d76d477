import type * as Network from "expo-network";
import type { NetworkMonitor } from "@/domain/ports/NetworkMonitor";

export function createNetworkMonitor(
  network: Pick<
    typeof Network,
    "getNetworkStateAsync" | "addNetworkStateListener"
  >,
): NetworkMonitor {
  return {
    watchConnectivity(listener) {
      let needsInitialState = true;

      function reportState(state: Network.NetworkState): void {
        needsInitialState = false;
        listener(state.isInternetReachable === true);
      }

      const subscription = network.addNetworkStateListener(reportState);
      network.getNetworkStateAsync().then(
        (state) => {
          if (needsInitialState) reportState(state);
        },
        () => {
          // The state stays unknown until the first change event.
        },
      );

      return () => {
        needsInitialState = false;
        subscription.remove();
      };
    },
  };
}
