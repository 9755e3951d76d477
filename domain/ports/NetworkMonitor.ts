import type { Unsubscribe } from "@/core/Unsubscribe";

export interface NetworkMonitor {
  /** Reports the current state once known, then each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
