import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { computeMean } from "@/core/math";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { Clock } from "@/domain/ports/Clock";
import { classifySignal } from "@/domain/proximity/classifySignal";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import { Timer } from "@/domain/time/Timer";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

export const FAST_SAMPLE_INTERVAL_MS = 200;
export const SLOW_SAMPLE_INTERVAL_MS = 2 * SECOND_MS;
/** After connecting, the owner is probably approaching. */
export const APPROACH_DURATION_MS = 2 * MINUTE_MS;
const WINDOW_SAMPLE_COUNT = 5;

interface SignalEvents {
  sampleRead(rssi: number): void;
  /** Follows each sample after which the smoothed signal is above `unlockRssi`. */
  phoneNear(vehicleId: string): void;
}

interface Dependencies {
  clock: Clock;
  connection: ConnectionService;
  lifecycle: AppLifecycle;
  permissions: PermissionService;
  vehicles: VehicleService;
}

/** Samples and smooths the signal strength of the open connection. */
export class SignalMonitor {
  /** `smoothedRssi` is null until the window is full, so that one stray sample decides nothing. */
  readonly store = createStore<{ smoothedRssi: number | null }>(() => ({
    smoothedRssi: null,
  }));
  readonly events = createNanoEvents<SignalEvents>();
  private readonly timer: Timer;
  private samples: number[] = [];
  private sampleIntervalMs = SLOW_SAMPLE_INTERVAL_MS;
  private approachEndMs = 0;
  private fastSamplingRequestCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    const { clock, connection, lifecycle, permissions, vehicles } =
      dependencies;
    this.timer = new Timer(clock);
    connection.events.on("connected", () => {
      this.approachEndMs = clock.getMonotonicTimeMs() + APPROACH_DURATION_MS;
      this.restartSampling();
    });
    connection.events.on("disconnected", () => {
      this.timer.cancelTask();
      this.samples = [];
      this.store.setState({ smoothedRssi: null });
    });
    const updateSampleRate = () => this.updateSampleRate();
    lifecycle.onForegroundChange(updateSampleRate);
    permissions.store.subscribe(updateSampleRate);
    vehicles.store.subscribe(updateSampleRate);
  }

  /** For setting proximity mode up. Sampling stays fast until the returned function is called. */
  requestFastSampling(): Unsubscribe {
    this.fastSamplingRequestCount += 1;
    this.updateSampleRate();
    return () => {
      this.fastSamplingRequestCount -= 1;
    };
  }

  /** A shorter interval applies at once, and a longer one from the next sample. */
  private updateSampleRate(): void {
    if (this.getSampleIntervalMs() < this.sampleIntervalMs)
      this.restartSampling();
  }

  private restartSampling(): void {
    void this.takeSample(this.dependencies.clock.getMonotonicTimeMs());
  }

  private async takeSample(dueMs: number): Promise<void> {
    const { clock, connection } = this.dependencies;
    const session = connection.getSession();
    if (session === null) return;
    this.sampleIntervalMs = this.getSampleIntervalMs();
    // Counted from the due time: in the background a task runs late, on the next Bluetooth event.
    const nowMs = clock.getMonotonicTimeMs();
    const nextDueMs = Math.max(dueMs + this.sampleIntervalMs, nowMs);
    this.timer.scheduleTask(
      nextDueMs - nowMs,
      () => void this.takeSample(nextDueMs),
    );
    const rssi = await session.readRssi();
    if (rssi !== null && session === connection.getSession())
      this.addSample(rssi);
  }

  private addSample(rssi: number): void {
    this.samples = [...this.samples, rssi].slice(-WINDOW_SAMPLE_COUNT);
    this.events.emit("sampleRead", rssi);
    if (this.samples.length < WINDOW_SAMPLE_COUNT) return;
    const smoothedRssi = computeMean(this.samples);
    this.store.setState({ smoothedRssi });
    const vehicle = this.dependencies.vehicles.getActiveVehicle();
    if (vehicle !== null && classifySignal(smoothedRssi, vehicle) === "strong")
      this.events.emit("phoneNear", vehicle.id);
  }

  private getSampleIntervalMs(): number {
    const { clock, lifecycle, permissions, vehicles } = this.dependencies;
    const isProximityInUse =
      this.fastSamplingRequestCount > 0 ||
      isProximityActive(
        vehicles.getActiveVehicle(),
        permissions.store.getState().location,
      );
    const isLatencyCritical =
      lifecycle.isForeground() ||
      clock.getMonotonicTimeMs() < this.approachEndMs;
    return isProximityInUse && isLatencyCritical
      ? FAST_SAMPLE_INTERVAL_MS
      : SLOW_SAMPLE_INTERVAL_MS;
  }
}
