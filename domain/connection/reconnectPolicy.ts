import { SECOND_MS } from "@/core/durations";
import type { SessionEndReason } from "@/domain/connection/ModuleSession";

const MAX_DIRECT_FAILURE_COUNT = 3;
const MAX_SYNC_TIMEOUT_COUNT = 3;
const MIN_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 5 * SECOND_MS;
export const PROBLEM_BACKOFF_MS = 30 * SECOND_MS;
const MAX_IMMEDIATE_BACKGROUND_RETRY_COUNT = 10;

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

/** What has happened since the last successful `sync`. */
export interface RetryState {
  failureCount: number;
  syncTimeoutCount: number;
  isOutOfRange: boolean;
  problem: ConnectionProblem | null;
}

export const INITIAL_RETRY_STATE: RetryState = {
  failureCount: 0,
  syncTimeoutCount: 0,
  isOutOfRange: false,
  problem: null,
};

export function applyAttemptOutcome(
  state: RetryState,
  outcome: AttemptOutcome,
): RetryState {
  const syncTimeoutCount =
    state.syncTimeoutCount + (outcome === "syncTimeout" ? 1 : 0);
  const isKeyRejected =
    state.problem === "keyRejected" ||
    outcome === "failedTags" ||
    outcome === "unpaired" ||
    syncTimeoutCount >= MAX_SYNC_TIMEOUT_COUNT;
  const phoneProblem =
    outcome === "keyUnreadable" || outcome === "unsupportedLink"
      ? outcome
      : null;
  return {
    failureCount: state.failureCount + 1,
    syncTimeoutCount,
    isOutOfRange:
      state.isOutOfRange ||
      outcome === "linkLost" ||
      outcome === "connectTimeout",
    problem: isKeyRejected ? "keyRejected" : phoneProblem,
  };
}

/** Once false, retries no longer show as Connecting, so the badge does not flicker. */
export function isSuccessLikely({
  failureCount,
  problem,
}: RetryState): boolean {
  return problem === null && failureCount < MAX_DIRECT_FAILURE_COUNT;
}

export function shouldConnectDirectly(
  state: RetryState,
  isForeground: boolean,
): boolean {
  return isForeground && !state.isOutOfRange && isSuccessLikely(state);
}

export function getRetryDelayMs(
  { failureCount, problem }: RetryState,
  isForeground: boolean,
  attemptDurationMs: number,
): number {
  if (problem === "unsupportedLink") return PROBLEM_BACKOFF_MS;
  if (!isForeground) {
    // A background timer may never fire, so only a loop of instant failures is delayed.
    const isBusyLoop =
      failureCount > MAX_IMMEDIATE_BACKGROUND_RETRY_COUNT &&
      attemptDurationMs < SECOND_MS;
    return isBusyLoop ? MAX_BACKOFF_MS : 0;
  }
  if (problem === "keyRejected") return PROBLEM_BACKOFF_MS;
  return failureCount <= 1
    ? 0
    : Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 2), MAX_BACKOFF_MS);
}
