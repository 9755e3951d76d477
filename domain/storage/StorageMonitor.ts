import { createStore } from "zustand/vanilla";
import type { CrashReporter } from "@/domain/ports/CrashReporter";

/** Observes writes that the owner did not ask for, whose failure must not stop the key. */
export class StorageMonitor {
  /** `hasWriteFailed` describes the most recent write. */
  readonly store = createStore(() => ({ hasWriteFailed: false }));

  constructor(private readonly crashReporter: CrashReporter) {}

  /** Resolves when `write` settles. Never rejects. */
  async trackWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
      if (this.store.getState().hasWriteFailed)
        this.store.setState({ hasWriteFailed: false });
    } catch (error) {
      if (this.store.getState().hasWriteFailed) return;
      this.crashReporter.reportError(error);
      this.store.setState({ hasWriteFailed: true });
    }
  }
}
