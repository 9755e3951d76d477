import type { ConnectMode } from "@/domain/ports/ModuleLink";
import type { BleContext } from "@/infrastructure/ble/BleContext";

/** Android starts at 23. iOS ignores the request and negotiates by itself. */
export const REQUESTED_MTU = 247;
/** iOS settles a cancellation on the disconnect event, which a restored request may never get. */
export const TEARDOWN_TIMEOUT_MS = 2000;
/** One for each native call in Android's `connectToDevice`, and one after them. */
const MAX_CANCELLATION_COUNT = 4;

/** The OS's request to connect to one module, from `connectToDevice` until it is torn down. */
export class ConnectionRequest {
  private status: "unsent" | "pending" | "settled" = "unsent";

  constructor(
    private readonly context: BleContext,
    readonly moduleId: string,
    private readonly mode: ConnectMode,
  ) {}

  /** Passes no `timeout`, which would also end a pending request. */
  async sendRequest(): Promise<void> {
    this.status = "pending";
    try {
      await this.context.getManager().connectToDevice(this.moduleId, {
        autoConnect: this.mode === "pending",
        requestMTU: REQUESTED_MTU,
      });
    } finally {
      this.status = "settled";
      this.context.onNativeEvent();
    }
  }

  /** Cancels the request or ends its connection. Never rejects. */
  async tearDownRequest(): Promise<void> {
    if (this.status === "unsent") return;
    await new Promise<void>((resolve) => {
      const cancelTimeout = this.context.clock.scheduleTask(
        TEARDOWN_TIMEOUT_MS,
        resolve,
      );
      void this.cancelUntilSettled().then(cancelTimeout).then(resolve);
    });
    // After a timeout, a late cancellation must not be repeated against the next request.
    this.status = "settled";
  }

  /**
   * One cancellation can miss. On Android `connectToDevice` makes up to two native calls before it
   * connects, and on iOS the first cancellation of a restored peripheral leaves the request pending.
   */
  private async cancelUntilSettled(): Promise<void> {
    const manager = this.context.getManager();
    for (let count = 0; count < MAX_CANCELLATION_COUNT; count += 1) {
      // It rejects when there is no connection, on iOS even after it has cancelled a request.
      await manager.cancelDeviceConnection(this.moduleId).catch(() => null);
      if (this.status !== "pending") return;
    }
  }
}
