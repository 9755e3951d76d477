import type { StoreApi } from "zustand/vanilla";
import { encodeBase64 } from "@/core/encoding";

const MAX_RETIRED_KEY_COUNT = 4;

export interface CarState {
  ignitionOn: boolean;
  engineOn: boolean;
  locked: boolean;
  doorsOpen: boolean;
  lightsOn: boolean;
  parked: boolean;
  batteryV: number;
  interiorTempC: number;
  fuelOrChargePct: number | null;
  /** Null while climate is off. */
  climate: { targetTempC: number; fanLevel: number; acOn: boolean } | null;
}

export interface ModuleEvent {
  e: "bad_auth" | "auto_lock";
  ts?: number;
}

/** What survives power loss. It is plain JSON, with keys in base64. */
export interface ModuleState {
  key: string | null;
  /** Newest first; kept only to answer `UNPAIRED`. */
  retiredKeys: string[];
  /** The highest command `seq` seen. */
  rxCounter: number;
  /** The last `seq` used for a state or event frame. */
  txCounter: number;
  failedAttemptCount: number;
  /** Wall time, because monotonic time restarts on a reload. */
  lockoutEndTimeMs: number | null;
  storedEvents: ModuleEvent[];
  autoLock: boolean;
  car: CarState;
}

const INITIAL_PAIRING_STATE = {
  rxCounter: 0,
  txCounter: 0,
  failedAttemptCount: 0,
  lockoutEndTimeMs: null,
  storedEvents: [],
  autoLock: false,
} satisfies Partial<ModuleState>;

export const INITIAL_MODULE_STATE: ModuleState = {
  key: null,
  retiredKeys: [],
  ...INITIAL_PAIRING_STATE,
  car: {
    ignitionOn: true,
    engineOn: false,
    locked: false,
    doorsOpen: false,
    lightsOn: false,
    parked: true,
    batteryV: 12.4,
    interiorTempC: 22.5,
    fuelOrChargePct: 63,
    climate: null,
  },
};

/** Retires the current key and clears everything that belonged to its phone. */
export function replaceKey(
  store: StoreApi<ModuleState>,
  newKey: Uint8Array | null,
): void {
  store.setState(({ key, retiredKeys }) => ({
    key: newKey && encodeBase64(newKey),
    retiredKeys: key
      ? [key, ...retiredKeys].slice(0, MAX_RETIRED_KEY_COUNT)
      : retiredKeys,
    ...INITIAL_PAIRING_STATE,
  }));
}
