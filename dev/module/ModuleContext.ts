import type { StoreApi } from "zustand/vanilla";
import type { ModuleActivity } from "@/dev/module/ModuleActivity";
import type { ModuleState } from "@/dev/module/ModuleState";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";

/** The dependencies that the parts of one simulated module share. */
export interface ModuleContext {
  clock: Clock;
  crypto: CryptoProvider;
  store: StoreApi<ModuleState>;
  activityStore: StoreApi<ModuleActivity>;
}

export type NotifyValue = (value: Uint8Array) => void;
