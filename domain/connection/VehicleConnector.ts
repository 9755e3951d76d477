import { SECOND_MS } from "@/core/durations";
import type {
  ConnectionState,
  LinkStatus,
} from "@/domain/connection/ConnectionState";
import type { ModuleSession } from "@/domain/connection/ModuleSession";
import {
  type AttemptOutcome,
  applyAttemptOutcome,
  getRetryDelayMs,
  INITIAL_RETRY_STATE,
  isSuccessLikely,
  shouldConnectDirectly,
} from "@/domain/connection/reconnectPolicy";
import {
  SessionRunner,
  type SessionRunnerDependencies,
} from "@/domain/connection/SessionRunner";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import {
  LinkError,
  type ModuleConnection,
  type ModuleLink,
} from "@/domain/ports/ModuleLink";
import { Timer } from "@/domain/time/Timer";
import type { KeyService } from "@/domain/vehicles/KeyService";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

const DIRECT_CONNECT_TIMEOUT_MS = 8 * SECOND_MS;

export interface VehicleConnectorDependencies
  extends SessionRunnerDependencies {
  keys: KeyService;
  lifecycle: AppLifecycle;
  link: ModuleLink;
  onStateChange(state: ConnectionState): void;
}

/** Connects to one pairing of one vehicle, and reconnects until it is stopped. */
export class VehicleConnector {
  private readonly runner: SessionRunner;
  /** Holds the timeout of a direct attempt, or the delay before the next attempt. */
  private readonly timer: Timer;
  private attempt = new AbortController();
  private attemptStartMs = 0;
  private retryState = INITIAL_RETRY_STATE;
  private key: Uint8Array | null = null;

  constructor(
    readonly vehicle: Vehicle,
    private readonly dependencies: VehicleConnectorDependencies,
  ) {
    this.runner = new SessionRunner(vehicle, dependencies);
    this.timer = new Timer(dependencies.clock);
  }

  getSession(): ModuleSession | null {
    return this.runner.getSession();
  }

  /** Replaces any pending attempt or backoff with a fresh attempt. */
  startConnecting(): void {
    if (this.getSession() !== null) return;
    this.retryState = {
      ...this.retryState,
      failureCount: 0,
      isOutOfRange: false,
    };
    void this.runAttempt();
  }

  /** Timers stop in the background, so a backoff or a direct attempt becomes a pending connection. */
  prepareForBackground(): void {
    if (this.timer.hasPendingTask()) void this.runAttempt();
  }

  stopConnecting(reason: "released" | "linkLost"): void {
    this.timer.cancelTask();
    this.attempt.abort();
    this.getSession()?.endSession(reason);
  }

  private async runAttempt(): Promise<void> {
    const { clock, keys } = this.dependencies;
    this.timer.cancelTask();
    this.attempt.abort();
    this.attempt = new AbortController();
    this.attemptStartMs = clock.getMonotonicTimeMs();
    const { signal } = this.attempt;
    this.publishWaitingStatus();
    try {
      this.key ??= await keys.readKey(this.vehicle.keyRef);
    } catch {
      if (!signal.aborted) this.scheduleRetry("keyUnreadable");
      return;
    }
    // `readKey` publishes a missing key, upon which `ConnectionService` stops this connector.
    if (signal.aborted || this.key === null) return;
    if (this.retryState.problem === "keyUnreadable")
      this.retryState = INITIAL_RETRY_STATE;
    await this.connectModule(this.key, signal);
  }

  private async connectModule(
    key: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    const mode = this.isDirectMode() ? "direct" : "pending";
    this.publishWaitingStatus();
    if (mode === "direct") {
      this.timer.scheduleTask(DIRECT_CONNECT_TIMEOUT_MS, () =>
        this.scheduleRetry("connectTimeout"),
      );
    }
    let connection: ModuleConnection;
    try {
      connection = await this.dependencies.link.connectModule(
        this.vehicle.moduleId,
        mode,
        signal,
      );
    } catch (error) {
      const isUnsupported =
        error instanceof LinkError && error.code === "unsupported";
      if (!signal.aborted)
        this.scheduleRetry(isUnsupported ? "unsupportedLink" : "connectFailed");
      return;
    }
    if (signal.aborted) connection.closeConnection();
    else this.startSession(connection, key, signal);
  }

  private startSession(
    connection: ModuleConnection,
    key: Uint8Array,
    signal: AbortSignal,
  ): void {
    this.timer.cancelTask();
    this.retryState = { ...this.retryState, isOutOfRange: false };
    if (isSuccessLikely(this.retryState)) this.publishStatus("connecting");
    const onSync = () => {
      this.retryState = INITIAL_RETRY_STATE;
      this.publishStatus("connected");
    };
    this.runner.runSession(connection, key, onSync, (reason) => {
      if (signal.aborted) this.publishStatus("outOfRange");
      else if (reason === "unpaired") void this.deleteRevokedKey(signal);
      else this.scheduleRetry(reason);
    });
  }

  private async deleteRevokedKey(signal: AbortSignal): Promise<void> {
    this.publishStatus("outOfRange");
    try {
      await this.dependencies.keys.deleteKey(this.vehicle.keyRef);
    } catch {
      if (!signal.aborted) this.scheduleRetry("unpaired");
    }
  }

  private scheduleRetry(outcome: AttemptOutcome): void {
    const { clock, lifecycle } = this.dependencies;
    this.attempt.abort();
    this.retryState = applyAttemptOutcome(
      this.retryState,
      outcome,
      clock.getMonotonicTimeMs() - this.attemptStartMs,
    );
    this.publishWaitingStatus();
    const delayMs = getRetryDelayMs(this.retryState, lifecycle.isForeground());
    // With timers suspended, even a delay of 0 would wait for an event that cannot come.
    if (delayMs === 0) void this.runAttempt();
    else this.timer.scheduleTask(delayMs, () => void this.runAttempt());
  }

  private isDirectMode(): boolean {
    return shouldConnectDirectly(
      this.retryState,
      this.dependencies.lifecycle.isForeground(),
    );
  }

  private publishWaitingStatus(): void {
    this.publishStatus(this.isDirectMode() ? "connecting" : "outOfRange");
  }

  private publishStatus(status: LinkStatus): void {
    this.dependencies.onStateChange({
      status,
      problem: this.retryState.problem,
    });
  }
}
