import type { SignalStrength } from "@/domain/proximity/classifySignal";
import type {
  AutoLockBlocker,
  VehicleState,
} from "@/domain/vehicles/VehicleState";

export type SignalLevel = SignalStrength | "disconnected" | "bluetoothOff";
export type ExclusionStatus = "inside" | "outside" | "unknown";

/** Times are monotonic. */
export interface ProximityState {
  /** Until then, being disconnected does not count towards being far. */
  graceEndMs: number;
  previousSignal: SignalLevel;
  /** When the phone becomes far, unless the signal recovers first. */
  farDeadlineMs: number | null;
  isFar: boolean;
  isUnlockArmed: boolean;
  cooldownEndMs: number;
  relockDeadlineMs: number | null;
}

export const INITIAL_PROXIMITY_STATE: ProximityState = {
  graceEndMs: Number.NEGATIVE_INFINITY,
  previousSignal: "unknown",
  farDeadlineMs: null,
  isFar: false,
  isUnlockArmed: false,
  cooldownEndMs: Number.NEGATIVE_INFINITY,
  relockDeadlineMs: null,
};

/** The present conditions. */
export interface ProximityInput {
  nowMs: number;
  signal: SignalLevel;
  /** Null unless reported on the open connection. */
  car: Pick<VehicleState, "locked" | "engineOn" | "doorsOpen"> | null;
  exclusion: ExclusionStatus;
  /** False while a command is pending and during calibration. */
  canSendCommand: boolean;
}

export type ProximityEvent =
  /** After app start, Bluetooth on, or a disconnection that the app made itself. */
  | "connectingStarted"
  /** iOS relaunched the app for a connection that was pending long enough to count as far. */
  | "restoredWhileFar"
  /** Sent from the app by the owner. */
  | "manualLock"
  | "manualUnlock"
  /** Reported by the module, whatever the cause. This includes the fob. */
  | "carLocked"
  | "carUnlocked"
  /** The link dropped during a re-lock. A reconnection would also cancel the module's own lock. */
  | "relockInterrupted";

export type ProximityAction =
  | { type: "lock" | "unlock" }
  | { type: "reportBlocked"; blocker: AutoLockBlocker };
