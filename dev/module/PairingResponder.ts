import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import type { ModuleContext, NotifyValue } from "@/dev/module/ModuleContext";
import { repeatTask } from "@/dev/module/repeatTask";
import type { CancelTask } from "@/domain/ports/Clock";
import {
  derivePairingSecrets,
  derivePublicKey,
  generatePrivateKey,
  type PairingSecrets,
} from "@/domain/protocol/cpace";
import {
  encodePairingMessage,
  type PairingErrorMessage,
  type PairingMessage,
  parsePairingMessage,
  SESSION_ID_BYTES,
} from "@/domain/protocol/pairingMessages";

const HELLO_INTERVAL_MS = 500;
const MAX_ATTEMPT_COUNT = 3;
const LOCKOUT_MS = MINUTE_MS;

interface PairingResponderOptions {
  code: string;
  notifyValue: NotifyValue;
  onPaired: (frameKey: Uint8Array) => void;
  onInvalidPublicKey: () => void;
}

type PairingStep =
  | { expects: "key" | "nothing" }
  | { expects: "confirm"; secrets: PairingSecrets };

/** The module's side of one pairing attempt. It starts on construction. */
export class PairingResponder {
  private readonly sid: Uint8Array;
  private readonly cancelHello: CancelTask;
  private step: PairingStep = { expects: "key" };

  constructor(
    private readonly context: ModuleContext,
    private readonly options: PairingResponderOptions,
  ) {
    this.sid = context.crypto.generateRandomBytes(SESSION_ID_BYTES);
    const sendHello = () =>
      this.sendMessage(
        this.findPreconditionError() ?? { t: "hello", sid: this.sid },
      );
    this.cancelHello = repeatTask(context.clock, HELLO_INTERVAL_MS, sendHello);
    sendHello();
  }

  receiveValue(value: Uint8Array): void {
    const message = parsePairingMessage(value);
    const { step } = this;
    if (message?.t !== step.expects) return;
    this.endAttempt();

    const error = this.findPreconditionError();
    if (error) {
      this.sendMessage(error);
    } else if (message.t === "key") {
      this.exchangeKeys(message.pub);
    } else if (step.expects === "confirm") {
      this.verifyMac(message.mac, step.secrets);
    }
  }

  endAttempt(): void {
    this.cancelHello();
    this.step = { expects: "nothing" };
  }

  private exchangeKeys(phonePublicKey: Uint8Array): void {
    const { crypto } = this.context;
    const { sid } = this;
    const privateKey = generatePrivateKey(crypto);
    let sharedSecret: Uint8Array;
    try {
      sharedSecret = crypto.computeSharedSecret(privateKey, phonePublicKey);
    } catch {
      this.options.onInvalidPublicKey();
      return;
    }
    const modulePublicKey = derivePublicKey(this.options.code, sid, privateKey);
    const transcript = { sid, sharedSecret, phonePublicKey, modulePublicKey };
    this.step = {
      expects: "confirm",
      secrets: derivePairingSecrets(crypto, transcript),
    };
    this.sendMessage({ t: "key", pub: modulePublicKey });
  }

  private verifyMac(mac: Uint8Array, secrets: PairingSecrets): void {
    if (this.context.crypto.areBytesEqual(mac, secrets.phoneMac)) {
      this.options.onPaired(secrets.frameKey);
      this.sendMessage({ t: "confirm", mac: secrets.moduleMac });
    } else {
      this.sendMessage(this.recordFailedAttempt());
    }
  }

  private recordFailedAttempt(): PairingErrorMessage {
    const { store, clock } = this.context;
    const failedAttemptCount = store.getState().failedAttemptCount + 1;
    const remainingAttempts = MAX_ATTEMPT_COUNT - failedAttemptCount;
    if (remainingAttempts > 0) {
      store.setState({ failedAttemptCount });
      return { t: "error", err: "BAD_CODE", remainingAttempts };
    }
    store.setState({
      failedAttemptCount: 0,
      lockoutEndTimeMs: clock.getWallTimeMs() + LOCKOUT_MS,
    });
    return createLockoutError(LOCKOUT_MS);
  }

  private findPreconditionError(): PairingErrorMessage | null {
    const { lockoutEndTimeMs, car } = this.context.store.getState();
    const remainingMs =
      (lockoutEndTimeMs ?? 0) - this.context.clock.getWallTimeMs();
    if (remainingMs > 0) return createLockoutError(remainingMs);
    return car.ignitionOn ? null : { t: "error", err: "IGNITION_OFF" };
  }

  private sendMessage(message: PairingMessage): void {
    this.options.notifyValue(encodePairingMessage(message));
  }
}

function createLockoutError(remainingMs: number): PairingErrorMessage {
  return {
    t: "error",
    err: "LOCKED_OUT",
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  };
}
