import type { CommandReceiver } from "@/dev/module/CommandReceiver";
import type { ModuleContext, NotifyValue } from "@/dev/module/ModuleContext";
import { replaceKey } from "@/dev/module/ModuleState";
import { PairingResponder } from "@/dev/module/PairingResponder";
import type { SecureSession } from "@/dev/module/SecureSession";
import type { CancelTask } from "@/domain/ports/Clock";

export const AUTHENTICATION_TIMEOUT_MS = 10_000;

interface Central {
  onDisconnect: () => void;
  cancelAuthenticationTimeout: CancelTask;
  pairingResponder?: PairingResponder;
}

/** The module's radio interface, which a link drives. It serves one central at a time. */
export class GattServer {
  private central?: Central;

  constructor(
    private readonly context: ModuleContext,
    private readonly code: string,
    private readonly session: SecureSession,
    private readonly receiver: CommandReceiver,
  ) {}

  /** Calls `onDisconnect` when either side ends the connection. */
  acceptConnection(onDisconnect: () => void): void {
    if (this.central)
      throw new Error("acceptConnection called while a central is connected");
    this.central = {
      onDisconnect,
      cancelAuthenticationTimeout: this.context.clock.scheduleTask(
        AUTHENTICATION_TIMEOUT_MS,
        () => this.endConnection(),
      ),
    };
    this.context.activityStore.setState({ isConnected: true });
  }

  endConnection(): void {
    const { central } = this;
    if (!central) return;
    this.central = undefined;
    central.cancelAuthenticationTimeout();
    central.pairingResponder?.endAttempt();
    this.session.closeSession();
    this.context.activityStore.setState({ isConnected: false });
    central.onDisconnect();
  }

  handleSubscription(
    characteristic: "status" | "pair",
    notifyValue: NotifyValue,
  ): void {
    const { central } = this;
    if (!central) return;
    if (characteristic === "status") {
      this.session.openSession(notifyValue);
      return;
    }
    // One connection carries one attempt, so a second subscription starts none.
    central.pairingResponder ??= new PairingResponder(this.context, {
      code: this.code,
      notifyValue,
      onPaired: (frameKey) => {
        central.cancelAuthenticationTimeout();
        replaceKey(this.context.store, frameKey);
        this.session.closeSession();
      },
      onInvalidPublicKey: () => this.endConnection(),
    });
  }

  handleWrite(characteristic: "command" | "pair", value: Uint8Array): void {
    if (characteristic === "pair") {
      this.central?.pairingResponder?.receiveValue(value);
      return;
    }
    this.receiver.receiveFrame(value, "connection");
    if (this.session.isSynced) this.central?.cancelAuthenticationTimeout();
  }
}
