import { SECOND_MS } from "@/core/durations";
import type { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import { negotiateFrameKey } from "@/domain/pairing/negotiateFrameKey";
import { PairingChannel } from "@/domain/pairing/PairingChannel";
import {
  PairingError,
  type PairingFailure,
} from "@/domain/pairing/PairingError";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import {
  LinkError,
  type LinkErrorCode,
  type ModuleConnection,
  type ModuleLink,
} from "@/domain/ports/ModuleLink";
import type { Vehicle, VehicleDetails } from "@/domain/vehicles/Vehicle";
import type {
  PairingTarget,
  VehicleService,
} from "@/domain/vehicles/VehicleService";

const PAIRING_CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** Android's GATT error 133 is routine, and a second attempt usually succeeds. */
const MAX_CONNECT_ATTEMPT_COUNT = 3;

const LINK_FAILURES: Partial<Record<LinkErrorCode, PairingFailure>> = {
  // The owner's cancellation is checked first, which leaves only the connect timeout.
  cancelled: { reason: "timeout" },
  bluetoothOff: { reason: "bluetoothUnavailable" },
  unauthorised: { reason: "bluetoothUnavailable" },
  unsupported: { reason: "unsupportedLink" },
  wrongModule: { reason: "untrustedModule" },
};

export interface PairingRequest extends PairingTarget {
  /** Six ASCII digits. */
  code: string;
  details: VehicleDetails;
}

export type PairingResult =
  | { isPaired: true; vehicle: Vehicle }
  | { isPaired: false; failure: PairingFailure };

interface Dependencies {
  bluetooth: BluetoothMonitor;
  clock: Clock;
  connection: ConnectionService;
  crashReporter: CrashReporter;
  crypto: CryptoProvider;
  link: ModuleLink;
  vehicles: VehicleService;
}

export class PairingService {
  private readonly lockoutEndsMs = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {}

  /** The module enforces the lockout; this is what it last reported, for the countdown. */
  getLockoutRemainingMs(moduleId: string): number {
    const endMs = this.lockoutEndsMs.get(moduleId);
    return endMs === undefined
      ? 0
      : Math.max(endMs - this.dependencies.clock.getMonotonicTimeMs(), 0);
  }

  /** On success the car is saved, active and connecting. A failure changes nothing. */
  pairModule(
    request: PairingRequest,
    signal = new AbortController().signal,
  ): Promise<PairingResult> {
    const { bluetooth, clock, connection, vehicles } = this.dependencies;
    bluetooth.startMonitoring();
    return connection.runDisconnected<PairingResult>(async () => {
      try {
        const key = await this.negotiateKey(request, signal);
        return {
          isPaired: true,
          vehicle: await vehicles.savePairing(request, request.details, key),
        };
      } catch (error) {
        const failure: PairingFailure = signal.aborted
          ? { reason: "cancelled" }
          : this.classifyError(error);
        if (failure.reason === "lockedOut") {
          this.lockoutEndsMs.set(
            request.moduleId,
            clock.getMonotonicTimeMs() + failure.retryAfterMs,
          );
        }
        return { isPaired: false, failure };
      }
    });
  }

  private async negotiateKey(
    { moduleId, code }: PairingRequest,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const connection = await this.connectWithTimeout(moduleId, signal);
    try {
      const channel = new PairingChannel(connection, this.dependencies.clock);
      addAbortListener(signal, () =>
        channel.failChannel({ reason: "cancelled" }),
      );
      return await negotiateFrameKey(channel, this.dependencies.crypto, code);
    } finally {
      connection.closeConnection();
    }
  }

  private async connectWithTimeout(
    moduleId: string,
    signal: AbortSignal,
  ): Promise<ModuleConnection> {
    const attempt = new AbortController();
    const cancelTimeout = this.dependencies.clock.scheduleTask(
      PAIRING_CONNECT_TIMEOUT_MS,
      () => attempt.abort(),
    );
    addAbortListener(signal, () => attempt.abort());
    return this.connectWithRetry(moduleId, attempt.signal).finally(
      cancelTimeout,
    );
  }

  private async connectWithRetry(
    moduleId: string,
    signal: AbortSignal,
  ): Promise<ModuleConnection> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.dependencies.link.connectModule(
          moduleId,
          "pairing",
          signal,
        );
      } catch (error) {
        const isTransient =
          error instanceof LinkError && LINK_FAILURES[error.code] === undefined;
        if (!isTransient || attemptCount === MAX_CONNECT_ATTEMPT_COUNT)
          throw error;
      }
    }
  }

  private classifyError(error: unknown): PairingFailure {
    if (error instanceof PairingError) return error.failure;
    if (error instanceof LinkError)
      return LINK_FAILURES[error.code] ?? { reason: "linkLost" };
    this.dependencies.crashReporter.reportError(error);
    return { reason: "storageFailed" };
  }
}

function addAbortListener(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) listener();
  else signal.addEventListener("abort", listener);
}
