import { SECOND_MS } from "@/core/durations";
import type { SessionEndReason } from "@/domain/connection/ModuleSession";

const MAX_DIRECT_FAILURE_COUNT = 3;
const MAX_REJECTION_COUNT = 3;
const MIN_BACKOFF_MS = 250;
export const MAX_BACKOFF_MS = 5 * SECOND_MS;
export const REJECTION_BACKOFF_MS = 30 * SECOND_MS;
export const MAX_BACKGROUND_LOOP_COUNT = 10;
const INSTANT_FAILURE_MS = SECOND_MS;

/** A reason, other than distance, for which the car cannot be reached. */
export type ConnectionProblem =
  "keyUnreadable" | "keyRejected" | "unsupportedLink";

export type AttemptOutcome =
  | SessionEndReason
  | "connectFailed"
  /** A direct attempt found no module in time. */
  | "connectTimeout"
  | "keyUnreadable"
  | "unsupportedLink";

/** The outcomes which suggest that the module has a different key. */
const REJECTION_OUTCOMES: readonly AttemptOutcome[] = [
  "syncTimeout",
  "failedTags",
  "unpaired",
];

/** What has happened since the last successful `sync`. */
interface RetryState {
  failureCount: number;
  /** Consecutive attempts that ended within `INSTANT_FAILURE_MS`. */
  instantFailureCount: number;
  /** Consecutive `REJECTION_OUTCOMES`. */
  rejectionCount: number;
  isOutOfRange: boolean;
  problem: ConnectionProblem | null;
}

export const INITIAL_RETRY_STATE: RetryState = {
  failureCount: 0,
  instantFailureCount: 0,
  rejectionCount: 0,
  isOutOfRange: false,
  problem: null,
};

export function applyAttemptOutcome(
  state: RetryState,
  outcome: AttemptOutcome,
  attemptDurationMs: number,
): RetryState {
  const isInstant = attemptDurationMs < INSTANT_FAILURE_MS;
  const isRejection = REJECTION_OUTCOMES.includes(outcome);
  return {
    failureCount: state.failureCount + 1,
    instantFailureCount: isInstant ? state.instantFailureCount + 1 : 0,
    rejectionCount: isRejection ? state.rejectionCount + 1 : 0,
    isOutOfRange:
      state.isOutOfRange ||
      outcome === "linkLost" ||
      outcome === "connectTimeout",
    problem: findProblem(state, outcome),
  };
}

function findProblem(
  previous: RetryState,
  outcome: AttemptOutcome,
): ConnectionProblem | null {
  if (previous.problem === "keyRejected") return "keyRejected";
  switch (outcome) {
    case "failedTags":
    case "unpaired":
      return "keyRejected";
    case "syncTimeout":
      return previous.rejectionCount + 1 >= MAX_REJECTION_COUNT
        ? "keyRejected"
        : null;
    case "keyUnreadable":
    case "unsupportedLink":
      // The first retry is immediate, so a single failure is not shown.
      return previous.failureCount > 0 || previous.problem !== null
        ? outcome
        : null;
    default:
      return null;
  }
}

/** Once false, retries no longer show as Connecting, so the badge does not flicker. */
export function isSuccessLikely({
  failureCount,
  problem,
}: RetryState): boolean {
  return failureCount < (problem === null ? MAX_DIRECT_FAILURE_COUNT : 1);
}

export function shouldConnectDirectly(
  state: RetryState,
  isForeground: boolean,
): boolean {
  return isForeground && !state.isOutOfRange && isSuccessLikely(state);
}

export function getRetryDelayMs(
  state: RetryState,
  isForeground: boolean,
): number {
  return isForeground
    ? getForegroundDelayMs(state)
    : getBackgroundDelayMs(state);
}

function getForegroundDelayMs(state: RetryState): number {
  const { failureCount, problem, rejectionCount } = state;
  if (problem === "keyRejected" && rejectionCount > 0)
    return REJECTION_BACKOFF_MS;
  if (failureCount <= 1) return 0;
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 2), MAX_BACKOFF_MS);
}

/** A background timer may not fire until the app is opened, so only a battery-draining loop is delayed. */
function getBackgroundDelayMs(state: RetryState): number {
  if (state.rejectionCount >= MAX_BACKGROUND_LOOP_COUNT)
    return REJECTION_BACKOFF_MS;
  return state.instantFailureCount >= MAX_BACKGROUND_LOOP_COUNT
    ? MAX_BACKOFF_MS
    : 0;
}
