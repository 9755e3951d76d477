import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "@/core/durations";
import { computeMean } from "@/core/math";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { Clock } from "@/domain/ports/Clock";
import type { Haptics } from "@/domain/ports/Haptics";
import { computeThresholds } from "@/domain/proximity/computeThresholds";
import type { ProximityService } from "@/domain/proximity/ProximityService";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import { Timer } from "@/domain/time/Timer";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

/** The delay before each measurement, in which the owner puts the phone away. */
export const PREPARATION_SECONDS = 5;
export const MEASUREMENT_SECONDS = { door: 5, far: 8 } as const;

export type CalibrationStep = keyof typeof MEASUREMENT_SECONDS;
export type CalibrationFailure = "unusableSignal" | "linkLost" | "interrupted";

export interface Countdown {
  phase: "preparing" | "measuring";
  step: CalibrationStep;
  remainingSeconds: number;
}

export type CalibrationState =
  | { phase: "ready"; step: CalibrationStep }
  | Countdown
  | { phase: "succeeded"; thresholds: ProximityThresholds }
  | { phase: "failed"; reason: CalibrationFailure };

interface Dependencies {
  clock: Clock;
  connection: ConnectionService;
  haptics: Haptics;
  proximity: ProximityService;
  signal: SignalMonitor;
}

const INITIAL_STATE: CalibrationState = { phase: "ready", step: "door" };

function isCountingDown(state: CalibrationState): state is Countdown {
  return state.phase === "preparing" || state.phase === "measuring";
}

/** True from the start of the first step until there is an outcome. */
export function isCalibrationInProgress(state: CalibrationState): boolean {
  return (
    isCountingDown(state) || (state.phase === "ready" && state.step === "far")
  );
}

/** Measures the signal at the door, then at 10 m. The caller saves the resulting thresholds. */
export class CalibrationSession {
  readonly store = createStore<CalibrationState>(() => INITIAL_STATE);
  private readonly timer: Timer;
  private readonly samples: Record<CalibrationStep, number[]> = {
    door: [],
    far: [],
  };

  constructor(private readonly dependencies: Dependencies) {
    this.timer = new Timer(dependencies.clock);
  }

  /** Must precede `startStep`. The returned function pauses the session, which fails a running step. */
  resumeSession(): Unsubscribe {
    const { connection, proximity, signal } = this.dependencies;
    const unsubscribers = [
      proximity.suspendActions(),
      signal.requestFastSampling(),
      signal.events.on("sampleRead", (rssi) => this.addSample(rssi)),
      connection.events.on("disconnected", () => {
        if (isCalibrationInProgress(this.store.getState()))
          this.failCalibration("linkLost");
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      if (isCountingDown(this.store.getState()))
        this.failCalibration("interrupted");
    };
  }

  startStep(): void {
    const state = this.store.getState();
    if (state.phase !== "ready") return;
    const { step } = state;
    this.runCountdown(
      { phase: "preparing", step, remainingSeconds: PREPARATION_SECONDS },
      () => this.startMeasurement(step),
    );
  }

  restartCalibration(): void {
    this.setState(INITIAL_STATE);
  }

  private startMeasurement(step: CalibrationStep): void {
    this.samples[step] = [];
    this.dependencies.haptics.playHaptic("impact");
    this.runCountdown(
      { phase: "measuring", step, remainingSeconds: MEASUREMENT_SECONDS[step] },
      () => this.finishMeasurement(step),
    );
  }

  private addSample(rssi: number): void {
    const state = this.store.getState();
    if (state.phase === "measuring") this.samples[state.step].push(rssi);
  }

  private finishMeasurement(step: CalibrationStep): void {
    if (this.samples[step].length === 0) this.failCalibration("linkLost");
    else if (step === "door")
      this.completeStep({ phase: "ready", step: "far" });
    else this.finishCalibration();
  }

  private finishCalibration(): void {
    const { door, far } = this.samples;
    const thresholds = computeThresholds(computeMean(door), computeMean(far));
    if (thresholds === null) this.failCalibration("unusableSignal");
    else this.completeStep({ phase: "succeeded", thresholds });
  }

  private completeStep(nextState: CalibrationState): void {
    this.setState(nextState);
    this.dependencies.haptics.playHaptic("success");
  }

  private failCalibration(reason: CalibrationFailure): void {
    this.setState({ phase: "failed", reason });
    this.dependencies.haptics.playHaptic("error");
  }

  private runCountdown(countdown: Countdown, onEnd: () => void): void {
    this.setState(countdown);
    const remainingSeconds = countdown.remainingSeconds - 1;
    this.timer.scheduleTask(SECOND_MS, () => {
      if (remainingSeconds === 0) onEnd();
      else this.runCountdown({ ...countdown, remainingSeconds }, onEnd);
    });
  }

  private setState(state: CalibrationState): void {
    this.timer.cancelTask();
    this.store.setState(state, true);
  }
}
