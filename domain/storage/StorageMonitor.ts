import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "@/core/durations";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";

/** Longer than the interval between readings, so that one damaged table does not toggle the flag. */
export const RECOVERY_DELAY_MS = 90 * SECOND_MS;

/** Observes writes that the owner did not ask for, whose failure must not stop the key. */
export class StorageMonitor {
  /** `hasWriteFailed` is cleared by a success at least `RECOVERY_DELAY_MS` after the last failure. */
  readonly store = createStore(() => ({ hasWriteFailed: false }));
  private lastFailureMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly crashReporter: CrashReporter,
  ) {}

  /** Resolves when `write` settles. Never rejects. */
  trackWrite(write: Promise<void>): Promise<void> {
    return write.then(
      () => this.recordSuccess(),
      (error) => this.recordFailure(error),
    );
  }

  private recordSuccess(): void {
    if (!this.store.getState().hasWriteFailed) return;
    const elapsedMs = this.clock.getMonotonicTimeMs() - this.lastFailureMs;
    if (elapsedMs >= RECOVERY_DELAY_MS)
      this.store.setState({ hasWriteFailed: false });
  }

  private recordFailure(error: unknown): void {
    this.lastFailureMs = this.clock.getMonotonicTimeMs();
    if (this.store.getState().hasWriteFailed) return;
    this.crashReporter.reportError(error);
    this.store.setState({ hasWriteFailed: true });
  }
}
