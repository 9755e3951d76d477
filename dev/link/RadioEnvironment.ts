import { createStore, type StoreApi } from "zustand/vanilla";
import { clampValue } from "@/core/math";
import { repeatTask } from "@/dev/module/repeatTask";
import type { CancelTask, Clock } from "@/domain/ports/Clock";
import type { BluetoothState } from "@/domain/ports/ModuleLink";

export const MIN_LINK_RSSI = -95;
const INITIAL_RSSI = -55;
const DOOR_RSSI = -45;
const DISTANT_RSSI = -100;
const WALK_STEP_MS = 200;
const APPROACH_STEP_DB = 3;
/** Slow enough for the smoothed signal to fall below `lockRssi` before the link is lost. */
const DEPARTURE_STEP_DB = 2;

export interface ModuleSignal {
  rssi: number;
  isInRange: boolean;
}

export interface RadioState {
  bluetoothState: BluetoothState;
  /** How the user answers the next permission prompt. */
  isPermissionRefused: boolean;
  /** By module id. */
  signals: Record<string, ModuleSignal>;
}

/** The conditions that a simulated link works in: the phone's Bluetooth and each module's signal. */
export class RadioEnvironment {
  readonly store: StoreApi<RadioState>;
  private readonly walkCancellers = new Map<string, CancelTask>();
  private readonly rssiSources = new Map<string, (() => number) | null>();

  constructor(
    protected readonly clock: Clock,
    moduleIds: readonly string[],
  ) {
    const signal = { rssi: INITIAL_RSSI, isInRange: true };
    this.store = createStore<RadioState>(() => ({
      bluetoothState: "on",
      isPermissionRefused: false,
      signals: Object.fromEntries(moduleIds.map((id) => [id, signal])),
    }));
  }

  setBluetoothState(bluetoothState: BluetoothState): void {
    this.store.setState({ bluetoothState });
  }

  setPermissionRefused(isPermissionRefused: boolean): void {
    this.store.setState({ isPermissionRefused });
  }

  getSignal(moduleId: string): ModuleSignal {
    const signal = this.store.getState().signals[moduleId];
    if (!signal) throw new RangeError(`unknown moduleId ${moduleId}`);
    return signal;
  }

  /** Ends a walk. Below `MIN_LINK_RSSI` the link is lost. */
  setRssi(moduleId: string, rssi: number): void {
    this.cancelWalk(moduleId);
    this.updateSignal(moduleId, { rssi });
  }

  setInRange(moduleId: string, isInRange: boolean): void {
    this.cancelWalk(moduleId);
    this.updateSignal(moduleId, { isInRange });
  }

  /** `source` supplies each measurement only: `setRssi` and `setInRange` still decide link loss. */
  setRssiSource(moduleId: string, source: (() => number) | null): void {
    this.rssiSources.set(moduleId, source);
  }

  /** Lowers the signal by 10 dB a second until the link is lost. */
  walkAway(moduleId: string): void {
    this.rampRssi(moduleId, DISTANT_RSSI);
  }

  /** Raises the signal by 15 dB a second to its level at the door. */
  walkUp(moduleId: string): void {
    if (!this.getSignal(moduleId).isInRange) {
      this.updateSignal(moduleId, { rssi: DISTANT_RSSI, isInRange: true });
    }
    this.rampRssi(moduleId, DOOR_RSSI);
  }

  protected isReachable(moduleId: string): boolean {
    const { rssi, isInRange } = this.getSignal(moduleId);
    return (
      this.store.getState().bluetoothState === "on" &&
      isInRange &&
      rssi >= MIN_LINK_RSSI
    );
  }

  protected sampleRssi(moduleId: string): number {
    return Math.round(
      this.rssiSources.get(moduleId)?.() ?? this.getSignal(moduleId).rssi,
    );
  }

  private rampRssi(moduleId: string, targetRssi: number): void {
    this.cancelWalk(moduleId);
    const cancelWalk = repeatTask(this.clock, WALK_STEP_MS, () => {
      const previousRssi = this.getSignal(moduleId).rssi;
      const rssi = clampValue(
        targetRssi,
        previousRssi - DEPARTURE_STEP_DB,
        previousRssi + APPROACH_STEP_DB,
      );
      if (rssi === targetRssi) cancelWalk();
      this.updateSignal(moduleId, { rssi });
    });
    this.walkCancellers.set(moduleId, cancelWalk);
  }

  private cancelWalk(moduleId: string): void {
    this.walkCancellers.get(moduleId)?.();
  }

  private updateSignal(moduleId: string, changes: Partial<ModuleSignal>): void {
    const signal = { ...this.getSignal(moduleId), ...changes };
    this.store.setState(({ signals }) => ({
      signals: { ...signals, [moduleId]: signal },
    }));
  }
}
