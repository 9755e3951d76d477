import type { Unsubscribe } from "@/core/Unsubscribe";

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
