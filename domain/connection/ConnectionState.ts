import type { ConnectionProblem } from "@/domain/connection/reconnectPolicy";
import type { StateReport } from "@/domain/vehicles/VehicleState";

export type LinkStatus = "connected" | "connecting" | "outOfRange";

/** Describes the active vehicle. */
export interface ConnectionState {
  status: LinkStatus;
  problem: ConnectionProblem | null;
}

export interface ModuleEvent {
  vehicleId: string;
  /** The event's `e` field, which can be one that the app does not know. */
  name: string;
  seq: number | null;
  /** When it happened, which for a stored event precedes the connection. */
  at: number;
}

export interface ConnectionEvents {
  /**
   * `restoredLinkLostAt` is set if iOS terminated the app while it waited for the car, and has
   * relaunched it for this connection. It is the Unix time in ms at which that wait began.
   */
  connected(vehicleId: string, restoredLinkLostAt: number | null): void;
  /** Follows each `connected`. `isReleased` means that the app let go of the car on purpose. */
  disconnected(vehicleId: string, isReleased: boolean): void;
  /** Follows a link drop, or a release after which the car is still active, such as a failed pairing. */
  reconnectionAwaited(vehicleId: string): void;
  stateReported(report: StateReport): void;
  eventReported(event: ModuleEvent): void;
  autoLockChanged(vehicleId: string, isEnabled: boolean): void;
  tagFailed(vehicleId: string): void;
}
