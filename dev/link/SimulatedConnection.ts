import { createNanoEvents } from "nanoevents";
import type { Interceptor, Packet } from "@/dev/link/Interceptor";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { CancelTask, Clock } from "@/domain/ports/Clock";
import { LinkError, type ModuleConnection } from "@/domain/ports/ModuleLink";

interface SimulatedConnectionOptions {
  module: SimulatedModule;
  clock: Clock;
  latencyMs: number;
  isRestored: boolean;
  interceptPacket: Interceptor;
  sampleRssi: () => number;
}

/** One connection to a simulated module. Whatever is in transit when it ends is lost. */
export class SimulatedConnection implements ModuleConnection {
  readonly isRestored: boolean;
  private status: "open" | "lost" | "closed" = "open";
  private isReadingRssi = false;
  private readonly emitter = createNanoEvents<{ end: () => void }>();
  private readonly taskCancellers = new Set<CancelTask>();
  private readonly transitQueue: (() => void)[] = [];

  constructor(private readonly options: SimulatedConnectionOptions) {
    this.isRestored = options.isRestored;
    options.module.gattServer.acceptConnection(() => this.handleEnd());
  }

  monitorCharacteristic(
    characteristic: "status" | "pair",
    listener: (value: Uint8Array) => void,
  ): void {
    this.enqueueTransfer(() =>
      this.options.module.gattServer.handleSubscription(
        characteristic,
        (value) =>
          this.transmitPacket(
            { direction: "toPhone", characteristic, value },
            listener,
          ),
      ),
    );
  }

  async writeCharacteristic(
    characteristic: "command" | "pair",
    value: Uint8Array,
  ): Promise<void> {
    if (this.status !== "open") throw new LinkError("disconnected");
    const { module, latencyMs } = this.options;
    this.transmitPacket(
      { direction: "toModule", characteristic, value },
      (deliveredValue) =>
        module.gattServer.handleWrite(characteristic, deliveredValue),
    );
    const isAcknowledged = await this.waitWhileOpen(2 * latencyMs);
    if (!isAcknowledged) throw new LinkError("disconnected");
  }

  async readRssi(): Promise<number | null> {
    if (this.status !== "open" || this.isReadingRssi) return null;
    this.isReadingRssi = true;
    // The phone measures RSSI itself, so the read has no link latency.
    const isOpen = await this.waitWhileOpen(0);
    this.isReadingRssi = false;
    return isOpen ? this.options.sampleRssi() : null;
  }

  onDisconnect(listener: () => void): void {
    const reportLoss = () => {
      if (this.status === "lost") listener();
    };
    if (this.status === "open") this.emitter.on("end", reportLoss);
    else reportLoss();
  }

  closeConnection(): void {
    const wasOpen = this.status === "open";
    this.status = "closed";
    if (wasOpen) this.options.module.gattServer.endConnection();
  }

  /** Ends the connection without calling a listener or settling a promise. */
  abandonConnection(): void {
    this.emitter.events = {};
    this.closeConnection();
  }

  private handleEnd(): void {
    if (this.status === "open") this.status = "lost";
    for (const cancelTask of this.taskCancellers) cancelTask();
    this.emitter.emit("end");
  }

  private transmitPacket(
    packet: Omit<Packet, "moduleId">,
    deliverValue: (value: Uint8Array) => void,
  ): void {
    const { module, interceptPacket } = this.options;
    const deliveries = interceptPacket({ ...packet, moduleId: module.id });
    for (const { value, delayMs } of deliveries) {
      const enqueueValue = () =>
        this.enqueueTransfer(() => deliverValue(value));
      if (delayMs) this.scheduleWhileOpen(delayMs, enqueueValue);
      else enqueueValue();
    }
  }

  /** Each task completes the oldest transfer, so order does not depend on how the clock breaks ties. */
  private enqueueTransfer(completeTransfer: () => void): void {
    this.transitQueue.push(completeTransfer);
    this.scheduleWhileOpen(this.options.latencyMs, () =>
      this.transitQueue.shift()?.(),
    );
  }

  /** Resolves with true after `delayMs`, or with false when the connection ends first. */
  private waitWhileOpen(delayMs: number): Promise<boolean> {
    return new Promise((resolve) => {
      const unsubscribe = this.emitter.on("end", () => resolve(false));
      this.scheduleWhileOpen(delayMs, () => {
        unsubscribe();
        resolve(true);
      });
    });
  }

  private scheduleWhileOpen(delayMs: number, task: () => void): void {
    if (this.status !== "open") return;
    const cancelTask = this.options.clock.scheduleTask(delayMs, () => {
      this.taskCancellers.delete(cancelTask);
      task();
    });
    this.taskCancellers.add(cancelTask);
  }
}
