export type CommandName =
  "lock" | "unlock" | "start" | "stop" | "climate" | "lightsFlash";
export type CommandSource = "manual" | "proximity";
export type CommandStatus = "pending" | "ok" | "rejected" | "timeout";

const REJECTION_CODES = [
  "DOOR_OPEN",
  "NOT_PARKED",
  "ENGINE_OFF",
  "BAD_ARGS",
  "STALE",
  "UNPAIRED",
] as const;

export interface Command {
  vehicleId: string;
  command: CommandName;
  source: CommandSource;
}

/** One attempt of a command. */
export interface CommandLogEntry extends Command {
  id: string;
  seq: number;
  status: CommandStatus;
  errorCode: string | null;
  sentAt: number;
  ackAt: number | null;
}

/** The outcome of a command that was dispatched. */
export type CommandOutcome =
  | { status: "ok" }
  | { status: "rejected"; errorCode: string }
  | { status: "timeout" };

export type NotSentReason =
  | "busy"
  | "notConnected"
  | "cancelled"
  | "confirmationFailed"
  | "confirmationUnavailable";

export type CommandResult =
  CommandOutcome | { status: "notSent"; reason: NotSentReason };

/** A module can answer with a code that this version of the app does not know. */
export function getRejectionReason(errorCode: string | null) {
  return REJECTION_CODES.find((code) => code === errorCode) ?? "unknown";
}
