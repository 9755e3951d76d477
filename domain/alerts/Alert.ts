import type { AutoLockBlocker } from "@/domain/vehicles/VehicleState";

export type AlertKind =
  | "lowBattery"
  | "highCabinTemp"
  | "doorOpenWhileLocked"
  | "unauthorisedAttempt"
  | "engineRunningUnattended"
  | "autoLockBlocked"
  | "unlockedUnattended";

/**
 * - `unauthorisedAttempt`: the module dropped a frame (`badAuth`), or the phone did (`failedTag`).
 * - `autoLockBlocked`: `doorOpen` or `engineOn`.
 * - `unlockedUnattended`: `autoLockFailed` or `linkLost`.
 */
export type AlertCause =
  "badAuth" | "failedTag" | AutoLockBlocker | "autoLockFailed" | "linkLost";

export interface Alert {
  id: string;
  vehicleId: string;
  kind: AlertKind;
  /** Volts, °C or minutes, as is `threshold`. */
  value: number | null;
  /** The rule's limit when the alert was raised. */
  threshold: number | null;
  cause: AlertCause | null;
  at: number;
  read: boolean;
}

export type AlertDraft = Pick<Alert, "vehicleId" | "kind"> &
  Partial<Pick<Alert, "value" | "cause" | "at">>;
