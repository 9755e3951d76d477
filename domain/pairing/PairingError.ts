export type PairingFailure =
  | { reason: "wrongCode"; remainingAttempts: number | null }
  | { reason: "lockedOut"; retryAfterMs: number }
  | {
      reason:
        | "ignitionOff"
        | "bluetoothUnavailable"
        | "unsupportedLink"
        | "linkLost"
        | "timeout"
        /** The peer broke the protocol or could not prove that it knows the code. */
        | "untrustedModule"
        | "storageFailed"
        | "cancelled";
    };

export class PairingError extends Error {
  override readonly name = "PairingError";

  constructor(readonly failure: PairingFailure) {
    super(`pairing failed with reason ${failure.reason}`);
  }
}
