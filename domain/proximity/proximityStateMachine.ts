import { SECOND_MS } from "@/core/durations";
import {
  getAutoLockBlocker,
  type VehicleState,
} from "@/domain/vehicles/VehicleState";

export const FAR_DELAY_MS = 10 * SECOND_MS;
export const STARTUP_GRACE_MS = 30 * SECOND_MS;
export const COOLDOWN_MS = 30 * SECOND_MS;
export const RELOCK_DELAY_MS = 60 * SECOND_MS;

/** `weak` is below `lockRssi`, `strong` is above `unlockRssi`, and `unknown` is before five samples. */
export type SignalLevel =
  "bluetoothOff" | "disconnected" | "unknown" | "weak" | "medium" | "strong";
export type ExclusionStatus = "inside" | "outside" | "unknown";
export type ProximityAction = "unlock" | "lock" | "reportBlocked";

export interface ProximityInput {
  nowMs: number;
  signal: SignalLevel;
  /** Null unless reported on the open connection. */
  car: Pick<VehicleState, "locked" | "engineOn" | "doorsOpen"> | null;
  exclusion: ExclusionStatus;
  isCommandPending: boolean;
}

/** Times are monotonic. */
export interface ProximityState {
  /** Until then, being disconnected does not count towards being far. */
  graceEndMs: number;
  /** When the phone becomes far, unless the signal recovers first. */
  farDeadlineMs: number | null;
  isFar: boolean;
  isUnlockArmed: boolean;
  cooldownEndMs: number;
  relockDeadlineMs: number | null;
}

interface Transition {
  state: ProximityState;
  action: ProximityAction | null;
}

export function createProximityState(nowMs: number): ProximityState {
  return {
    graceEndMs: nowMs + STARTUP_GRACE_MS,
    farDeadlineMs: null,
    isFar: false,
    isUnlockArmed: false,
    cooldownEndMs: nowMs,
    relockDeadlineMs: null,
  };
}

export function applyBluetoothOn(
  state: ProximityState,
  nowMs: number,
): ProximityState {
  return {
    ...state,
    graceEndMs: nowMs + STARTUP_GRACE_MS,
    farDeadlineMs: null,
  };
}

/** iOS waited for the car while the app was terminated, so that time counts as disconnected. */
export function applyRestoredConnection(
  state: ProximityState,
  disconnectedMs: number,
): ProximityState {
  return disconnectedMs >= STARTUP_GRACE_MS + FAR_DELAY_MS
    ? { ...state, isUnlockArmed: true }
    : state;
}

export function applyManualLock(state: ProximityState): ProximityState {
  return { ...state, farDeadlineMs: null, isFar: false, isUnlockArmed: false };
}

export function applyManualUnlock(
  state: ProximityState,
  nowMs: number,
): ProximityState {
  return { ...applyCarUnlocked(state, nowMs), relockDeadlineMs: null };
}

/** Also covers the fob: whoever unlocks the car while the phone is far gets time to open a door. */
export function applyCarUnlocked(
  state: ProximityState,
  nowMs: number,
): ProximityState {
  return state.isFar ? startCooldown(state, nowMs) : state;
}

export function applyCarLocked(state: ProximityState): ProximityState {
  return { ...state, relockDeadlineMs: null };
}

/** Actions follow from the present conditions, so one that has to wait is found again later. */
export function advanceProximity(
  previous: ProximityState,
  input: ProximityInput,
): Transition {
  const state = disarmUnlock(
    cancelRelock(trackSignal(expireFarDeadline(previous, input), input), input),
    input,
  );
  const { nowMs, signal, car, exclusion, isCommandPending } = input;
  if (car === null || isCommandPending || nowMs < state.cooldownEndMs)
    return { state, action: null };

  if (car.locked) {
    const isUnlockDue =
      state.isUnlockArmed && signal === "strong" && exclusion === "outside";
    if (!isUnlockDue) return { state, action: null };
    const relockDeadlineMs = nowMs + RELOCK_DELAY_MS;
    return {
      state: {
        ...startCooldown(state, nowMs),
        isUnlockArmed: false,
        relockDeadlineMs,
      },
      action: "unlock",
    };
  }

  const isLockDue =
    (state.isFar && signal === "weak") ||
    hasPassed(state.relockDeadlineMs, nowMs);
  if (!isLockDue) return { state, action: null };
  if (getAutoLockBlocker(car) !== null)
    return { state, action: "reportBlocked" };
  return { state: startCooldown(state, nowMs), action: "lock" };
}

/** The next time at which `advanceProximity` can change its result without new input. */
export function getNextDeadlineMs(
  state: ProximityState,
  nowMs: number,
): number | null {
  const deadlinesMs = [
    state.farDeadlineMs,
    state.cooldownEndMs,
    state.relockDeadlineMs,
  ]
    .filter((deadlineMs) => deadlineMs !== null)
    .filter((deadlineMs) => deadlineMs > nowMs);
  return deadlinesMs.length === 0 ? null : Math.min(...deadlinesMs);
}

/** Precedes `trackSignal`: with timers suspended, the reconnect is the first event after the deadline. */
function expireFarDeadline(
  state: ProximityState,
  { nowMs }: ProximityInput,
): ProximityState {
  if (!hasPassed(state.farDeadlineMs, nowMs)) return state;
  return { ...state, farDeadlineMs: null, isFar: true, isUnlockArmed: true };
}

function trackSignal(
  state: ProximityState,
  { nowMs, signal }: ProximityInput,
): ProximityState {
  switch (signal) {
    case "bluetoothOff":
      return {
        ...state,
        farDeadlineMs: null,
        isFar: false,
        isUnlockArmed: false,
      };
    case "disconnected":
      return startFarDelay(state, Math.max(nowMs, state.graceEndMs));
    case "weak":
      return startFarDelay(state, nowMs);
    case "unknown":
      return state;
    case "medium":
    case "strong":
      return { ...state, farDeadlineMs: null, isFar: false };
  }
}

/** The re-lock is for an auto-unlock that nobody used. */
function cancelRelock(
  state: ProximityState,
  { nowMs, car }: ProximityInput,
): ProximityState {
  if (car === null) return state;
  const isNeedless =
    car.doorsOpen ||
    car.engineOn ||
    (car.locked && hasPassed(state.relockDeadlineMs, nowMs));
  return isNeedless ? { ...state, relockDeadlineMs: null } : state;
}

/** An arrival that needs no unlock, or may have none, uses up the armed one. */
function disarmUnlock(
  state: ProximityState,
  input: ProximityInput,
): ProximityState {
  const { signal, car, exclusion, isCommandPending } = input;
  const hasArrived = signal === "strong" && car !== null && !isCommandPending;
  return hasArrived && (!car.locked || exclusion === "inside")
    ? { ...state, isUnlockArmed: false }
    : state;
}

function startFarDelay(state: ProximityState, startMs: number): ProximityState {
  if (state.isFar || state.farDeadlineMs !== null) return state;
  return { ...state, farDeadlineMs: startMs + FAR_DELAY_MS };
}

function startCooldown(state: ProximityState, nowMs: number): ProximityState {
  return { ...state, cooldownEndMs: nowMs + COOLDOWN_MS };
}

function hasPassed(deadlineMs: number | null, nowMs: number): boolean {
  return deadlineMs !== null && nowMs >= deadlineMs;
}
