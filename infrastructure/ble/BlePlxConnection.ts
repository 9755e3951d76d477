import { createNanoEvents } from "nanoevents";
import { decodeBase64, encodeBase64 } from "@/core/encoding";
import { LinkError, type ModuleConnection } from "@/domain/ports/ModuleLink";
import { CHARACTERISTIC_UUIDS, SERVICE_UUID } from "@/domain/protocol/gatt";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import type {
  BleManagerApi,
  Subscription,
} from "@/infrastructure/ble/BleManagerApi";
import { mapBleError } from "@/infrastructure/ble/bleErrors";
import { isValidRssi } from "@/infrastructure/ble/isValidRssi";

/** iOS has no timeout of its own, and one unanswered read would block all later ones. */
export const RSSI_TIMEOUT_MS = 2000;

/** Create it after `connectToDevice` resolves, because failed attempts emit disconnect events too. */
export class BlePlxConnection implements ModuleConnection {
  private status: "open" | "lost" | "closed" = "open";
  private isReadingRssi = false;
  private readonly manager: BleManagerApi;
  private readonly subscriptions: Subscription[];
  private readonly emitter = createNanoEvents<{ loss: () => void }>();

  constructor(
    private readonly context: BleContext,
    private readonly moduleId: string,
    readonly isRestored: boolean,
    private readonly onEnd: () => void,
  ) {
    this.manager = context.getManager();
    this.subscriptions = [
      this.manager.onDeviceDisconnected(moduleId, () => {
        context.onNativeEvent();
        this.handleLoss();
      }),
    ];
  }

  monitorCharacteristic(
    characteristic: "status" | "pair",
    listener: (value: Uint8Array) => void,
  ): void {
    if (!this.isOpen()) return;
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.moduleId,
      SERVICE_UUID,
      CHARACTERISTIC_UUIDS[characteristic],
      (error, notification) => {
        this.context.onNativeEvent();
        if (!this.isOpen()) return;
        // An error ends the monitor, and the module is unreachable without it.
        if (error) this.handleLoss();
        else if (notification?.value)
          listener(decodeBase64(notification.value));
      },
    );
    this.subscriptions.push(subscription);
  }

  async writeCharacteristic(
    characteristic: "command" | "pair",
    value: Uint8Array,
  ): Promise<void> {
    // The manager addresses by id, so it would write to a later connection to the same module.
    if (!this.isOpen()) throw new LinkError("disconnected");
    try {
      await this.manager
        .writeCharacteristicWithResponseForDevice(
          this.moduleId,
          SERVICE_UUID,
          CHARACTERISTIC_UUIDS[characteristic],
          encodeBase64(value),
        )
        .finally(this.context.onNativeEvent);
    } catch (error) {
      throw mapBleError(error, this.isOpen() ? "writeFailed" : "disconnected");
    }
  }

  async readRssi(): Promise<number | null> {
    if (!this.isOpen() || this.isReadingRssi) return null;
    this.isReadingRssi = true;
    const transactionId = `rssi:${this.moduleId}`;
    const cancelTimeout = this.context.clock.scheduleTask(
      RSSI_TIMEOUT_MS,
      () => void this.manager.cancelTransaction(transactionId),
    );
    try {
      const { rssi } = await this.manager
        .readRSSIForDevice(this.moduleId, transactionId)
        .finally(this.context.onNativeEvent);
      return this.isOpen() && isValidRssi(rssi) ? rssi : null;
    } catch {
      return null;
    } finally {
      cancelTimeout();
      this.isReadingRssi = false;
    }
  }

  onDisconnect(listener: () => void): void {
    if (this.status === "lost") listener();
    else this.emitter.on("loss", listener);
  }

  closeConnection(): void {
    const wasOpen = this.isOpen();
    this.status = "closed";
    if (wasOpen) this.releaseResources();
  }

  private isOpen(): boolean {
    return this.status === "open";
  }

  private handleLoss(): void {
    if (!this.isOpen()) return;
    this.status = "lost";
    this.releaseResources();
    this.emitter.emit("loss");
  }

  private releaseResources(): void {
    for (const subscription of this.subscriptions) subscription.remove();
    this.onEnd();
  }
}
