import type { Unsubscribe } from "@/core/Unsubscribe";
import { type Advertisement, LinkError } from "@/domain/ports/ModuleLink";
import { SERVICE_UUID } from "@/domain/protocol/gatt";
import { runAbortable } from "@/infrastructure/ble/abortable";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import {
  LOW_LATENCY_SCAN_MODE,
  type ScannedDevice,
  type ScanOptions,
} from "@/infrastructure/ble/BleManagerApi";
import type { BluetoothStateMonitor } from "@/infrastructure/ble/BluetoothStateMonitor";
import {
  BLE_ERROR_CODES,
  getBleErrorCode,
  mapBleError,
} from "@/infrastructure/ble/bleErrors";
import { isValidRssi } from "@/infrastructure/ble/isValidRssi";

const SCAN_OPTIONS: ScanOptions = {
  // Android defaults to low power, and to legacy advertisements only.
  scanMode: LOW_LATENCY_SCAN_MODE,
  legacyScan: false,
  // iOS otherwise reports each module once, so its RSSI would never update.
  allowDuplicates: true,
};

interface ScanSubscriber {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: LinkError) => void;
}

/** Shares one native scan, because a second `startDeviceScan` leaks the first one's listener. */
export class BlePlxScanner {
  private readonly subscribers = new Set<ScanSubscriber>();
  private scanController?: AbortController;

  constructor(
    private readonly context: BleContext,
    private readonly stateMonitor: BluetoothStateMonitor,
  ) {}

  /** An error ends the scan for every subscriber. */
  addSubscriber(subscriber: ScanSubscriber): Unsubscribe {
    this.subscribers.add(subscriber);
    if (!this.scanController) {
      this.scanController = new AbortController();
      void this.startScan(this.scanController.signal);
    }
    return () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size === 0) this.stopScan();
    };
  }

  private async startScan(signal: AbortSignal): Promise<void> {
    try {
      await this.stateMonitor.requireBluetoothOn(signal);
      await runAbortable(signal, () => this.startNativeScan(signal));
    } catch (error) {
      if (!signal.aborted) this.failScan(error);
    }
  }

  private startNativeScan(signal: AbortSignal): Promise<void> {
    const manager = this.context.getManager();
    signal.addEventListener("abort", () => void manager.stopDeviceScan());
    return manager.startDeviceScan(
      [SERVICE_UUID],
      SCAN_OPTIONS,
      (error, device) => {
        this.context.onNativeEvent();
        if (signal.aborted) return;
        if (error) this.failScan(error);
        else if (device) this.reportDevice(device);
      },
    );
  }

  private stopScan(): void {
    this.scanController?.abort();
    this.scanController = undefined;
  }

  private reportDevice({ id, localName, name, rssi }: ScannedDevice): void {
    if (!isValidRssi(rssi)) return;
    for (const { onAdvertisement } of [...this.subscribers]) {
      onAdvertisement({ moduleId: id, name: localName ?? name, rssi });
    }
  }

  private failScan(cause: unknown): void {
    const isLocationDenied =
      this.context.permissions.isLocationRequiredToScan &&
      getBleErrorCode(cause) === BLE_ERROR_CODES.bluetoothUnauthorized;
    const error = isLocationDenied
      ? new LinkError("locationRequired", { cause })
      : mapBleError(cause, "scanFailed");
    const subscribers = [...this.subscribers];
    this.subscribers.clear();
    this.stopScan();
    for (const { onError } of subscribers) onError(error);
  }
}
