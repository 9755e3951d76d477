import { SECOND_MS } from "@/core/durations";
import {
  PairingError,
  type PairingFailure,
} from "@/domain/pairing/PairingError";
import type { Clock } from "@/domain/ports/Clock";
import type { ModuleConnection } from "@/domain/ports/ModuleLink";
import {
  encodePairingMessage,
  type PairingErrorMessage,
  type PairingMessage,
  parsePairingMessage,
} from "@/domain/protocol/pairingMessages";
import { Timer } from "@/domain/time/Timer";

export const PAIRING_STEP_TIMEOUT_MS = 5 * SECOND_MS;
export const LOCKOUT_MS = 60 * SECOND_MS;

type MessageOfType<Type> = Extract<PairingMessage, { t: Type }>;

interface Receiver {
  offerMessage(message: PairingMessage): void;
  reject(error: PairingError): void;
}

/** Exchanges messages on the Pair characteristic. After any failure, every receive rejects. */
export class PairingChannel {
  private readonly timer: Timer;
  private receiver: Receiver | null = null;
  private error: PairingError | null = null;

  constructor(
    private readonly connection: ModuleConnection,
    clock: Clock,
  ) {
    this.timer = new Timer(clock);
    connection.monitorCharacteristic("pair", (value) =>
      this.handleValue(value),
    );
    connection.onDisconnect(() => this.failChannel({ reason: "linkLost" }));
  }

  sendMessage(message: PairingMessage): void {
    if (this.error !== null) return;
    this.connection
      .writeCharacteristic("pair", encodePairingMessage(message))
      .catch(() => this.failChannel({ reason: "linkLost" }));
  }

  /** Skips messages of other types, such as a repeated `hello`. Rejects with `PairingError`. */
  async receiveMessage<Type extends PairingMessage["t"]>(
    type: Type,
  ): Promise<MessageOfType<Type>> {
    if (this.error !== null) throw this.error;
    const isExpected = (
      message: PairingMessage,
    ): message is MessageOfType<Type> => message.t === type;
    this.timer.scheduleTask(PAIRING_STEP_TIMEOUT_MS, () =>
      this.failChannel({ reason: "timeout" }),
    );
    try {
      return await new Promise((resolve, reject) => {
        const offerMessage = (message: PairingMessage) => {
          if (isExpected(message)) resolve(message);
        };
        this.receiver = { offerMessage, reject };
      });
    } finally {
      this.timer.cancelTask();
    }
  }

  failChannel(failure: PairingFailure): void {
    this.error ??= new PairingError(failure);
    this.receiver?.reject(this.error);
  }

  private handleValue(value: Uint8Array): void {
    const message = parsePairingMessage(value);
    if (message?.t === "error") this.failChannel(getFailure(message));
    else if (message !== null) this.receiver?.offerMessage(message);
  }
}

function getFailure({
  err,
  remainingAttempts,
  retryAfterSeconds = Infinity,
}: PairingErrorMessage): PairingFailure {
  switch (err) {
    case "BAD_CODE":
      return {
        reason: "wrongCode",
        remainingAttempts: remainingAttempts ?? null,
      };
    case "LOCKED_OUT":
      // The message is not authenticated, so it cannot lock the form for longer than a real lockout.
      return {
        reason: "lockedOut",
        retryAfterMs: Math.min(retryAfterSeconds * SECOND_MS, LOCKOUT_MS),
      };
    case "IGNITION_OFF":
      return { reason: "ignitionOff" };
    default:
      return { reason: "untrustedModule" };
  }
}
