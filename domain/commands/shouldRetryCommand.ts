import type { CommandName } from "@/domain/commands/Command";
import { COMMAND_TIMEOUT_MS } from "@/domain/connection/RequestChannel";

/** A timed-out command may still have executed, so only those that are harmless twice are retried. */
const RETRYABLE_COMMANDS: readonly CommandName[] = [
  "lock",
  "unlock",
  "lightsFlash",
];
const MAX_ATTEMPT_COUNT = 2;
/** A timeout that fires later than this was suspended with the app, and the owner has moved on. */
const MAX_RETRY_AGE_MS = 2 * COMMAND_TIMEOUT_MS;

/** Decides after a timeout. `ageMs` is the time since the first attempt. */
export function shouldRetryCommand(
  command: CommandName,
  attemptCount: number,
  ageMs: number,
): boolean {
  return (
    RETRYABLE_COMMANDS.includes(command) &&
    attemptCount < MAX_ATTEMPT_COUNT &&
    ageMs < MAX_RETRY_AGE_MS
  );
}
