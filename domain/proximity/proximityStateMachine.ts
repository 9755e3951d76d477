import { SECOND_MS } from "@/core/durations";
import type {
  ProximityAction,
  ProximityEvent,
  ProximityInput,
  ProximityState,
} from "@/domain/proximity/ProximityState";
import { getAutoLockBlocker } from "@/domain/vehicles/VehicleState";

export const FAR_DELAY_MS = 10 * SECOND_MS;
export const CONNECT_GRACE_MS = 30 * SECOND_MS;
export const COOLDOWN_MS = 30 * SECOND_MS;
export const RELOCK_DELAY_MS = 60 * SECOND_MS;

const NOT_FAR = { isFar: false, farDeadlineMs: null };

export function applyProximityEvent(
  state: ProximityState,
  event: ProximityEvent,
  nowMs: number,
): ProximityState {
  switch (event) {
    case "connectingStarted":
      return { ...state, graceEndMs: nowMs + CONNECT_GRACE_MS };
    case "restoredWhileFar":
      return { ...state, isUnlockArmed: true };
    case "manualLock":
      return { ...state, ...NOT_FAR, isUnlockArmed: false };
    case "manualUnlock":
      return { ...startCooldownIfFar(state, nowMs), relockDeadlineMs: null };
    case "carUnlocked":
      // An owner who arrives and uses the fob no longer needs the armed unlock.
      return state.isFar
        ? startCooldown(state, nowMs)
        : { ...state, isUnlockArmed: false };
    case "relockInterrupted":
      return { ...state, relockDeadlineMs: nowMs };
    case "carLocked":
      return { ...state, relockDeadlineMs: null };
  }
}

/** The action follows from the present conditions, so one that has to wait is found again later. */
export function advanceProximity(
  previous: ProximityState,
  input: ProximityInput,
): { state: ProximityState; action: ProximityAction | null } {
  // The deadline comes first: with timers suspended, a reconnect can be the first event after it.
  let state = expireFarDeadline(previous, input);
  state = { ...trackSignal(state, input), previousSignal: input.signal };
  state = cancelRelock(state, input);
  state = disarmUnlock(state, input);
  const action = selectAction(state, input);
  return { state: recordAction(state, action, input.nowMs), action };
}

/** The next time at which `advanceProximity` can change its result without new input. */
export function getNextDeadlineMs(
  { farDeadlineMs, cooldownEndMs, relockDeadlineMs }: ProximityState,
  nowMs: number,
): number | null {
  const deadlinesMs = [farDeadlineMs, cooldownEndMs, relockDeadlineMs]
    .filter((deadlineMs) => deadlineMs !== null)
    .filter((deadlineMs) => deadlineMs > nowMs);
  return deadlinesMs.length === 0 ? null : Math.min(...deadlinesMs);
}

function expireFarDeadline(
  state: ProximityState,
  { nowMs, signal }: ProximityInput,
) {
  // Connected time without a measurement counts only if the phone then proves to be away.
  const wasAway =
    state.previousSignal !== "unknown" ||
    signal === "weak" ||
    signal === "disconnected";
  if (!wasAway || !hasPassed(state.farDeadlineMs, nowMs)) return state;
  return { ...state, isFar: true, farDeadlineMs: null, isUnlockArmed: true };
}

function trackSignal(state: ProximityState, { nowMs, signal }: ProximityInput) {
  switch (signal) {
    case "bluetoothOff":
      return { ...state, ...NOT_FAR, isUnlockArmed: false };
    case "disconnected":
      return startFarDelay(state, Math.max(nowMs, state.graceEndMs));
    case "weak":
      return startFarDelay(state, nowMs);
    case "unknown":
      return state;
    case "medium":
    case "strong":
      return { ...state, ...NOT_FAR };
  }
}

/** The re-lock is for an auto-unlock that succeeded and that nobody used. */
function cancelRelock(state: ProximityState, { nowMs, car }: ProximityInput) {
  if (car === null) return state;
  const isUsed = car.doorsOpen || car.engineOn;
  const hasFailed = car.locked && hasPassed(state.relockDeadlineMs, nowMs);
  return isUsed || hasFailed ? { ...state, relockDeadlineMs: null } : state;
}

/** Arriving at an unlocked car, or in the exclusion zone, consumes the armed unlock. */
function disarmUnlock(state: ProximityState, input: ProximityInput) {
  const { signal, car, exclusion, canSendCommand } = input;
  if (signal !== "strong" || car === null || !canSendCommand) return state;
  const isConsumed = !car.locked || exclusion === "inside";
  return isConsumed ? { ...state, isUnlockArmed: false } : state;
}

function selectAction(
  state: ProximityState,
  { nowMs, signal, car, exclusion, canSendCommand }: ProximityInput,
): ProximityAction | null {
  if (car === null || !canSendCommand || nowMs < state.cooldownEndMs)
    return null;

  if (car.locked) {
    const hasArrived = state.isUnlockArmed && signal === "strong";
    return hasArrived && exclusion === "outside" ? { type: "unlock" } : null;
  }

  const hasLeft = state.isFar && signal === "weak";
  if (!hasLeft && !hasPassed(state.relockDeadlineMs, nowMs)) return null;
  const blocker = getAutoLockBlocker(car);
  return blocker ? { type: "reportBlocked", blocker } : { type: "lock" };
}

function recordAction(
  state: ProximityState,
  action: ProximityAction | null,
  nowMs: number,
): ProximityState {
  switch (action?.type) {
    case "unlock":
      return {
        ...startCooldown(state, nowMs),
        isUnlockArmed: false,
        relockDeadlineMs: nowMs + RELOCK_DELAY_MS,
      };
    case "lock":
      return { ...startCooldown(state, nowMs), relockDeadlineMs: null };
    default:
      return state;
  }
}

function startFarDelay(state: ProximityState, startMs: number) {
  if (state.isFar || state.farDeadlineMs !== null) return state;
  return { ...state, farDeadlineMs: startMs + FAR_DELAY_MS };
}

function startCooldown(state: ProximityState, nowMs: number) {
  return { ...state, cooldownEndMs: nowMs + COOLDOWN_MS };
}

/** Whoever unlocks the car while the phone is far gets time to open a door. */
function startCooldownIfFar(state: ProximityState, nowMs: number) {
  return state.isFar ? startCooldown(state, nowMs) : state;
}

function hasPassed(deadlineMs: number | null, nowMs: number): boolean {
  return deadlineMs !== null && nowMs >= deadlineMs;
}
