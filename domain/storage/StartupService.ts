import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { DatabaseLifecycle } from "@/domain/ports/Repositories";
import type { SettingsService } from "@/domain/settings/SettingsService";

type StartupStatus = "loading" | "ready" | "failed";

interface Dependencies {
  crashReporter: CrashReporter;
  database: DatabaseLifecycle;
  lifecycle: AppLifecycle;
  permissions: PermissionService;
  settings: SettingsService;
  /** Loads the services' data and starts them. Rejects if the vehicles cannot be read. */
  startServices(): Promise<void>;
}

/** Opens the database and starts the services, or offers a way on if it cannot. */
export class StartupService {
  readonly store = createStore<{ status: StartupStatus }>(() => ({
    status: "loading",
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {
    // A background launch can fail for a reason that has passed by the time the app is opened.
    dependencies.lifecycle.onForegroundChange((isForeground) => {
      if (isForeground && this.store.getState().status === "failed")
        void this.startApp();
    });
  }

  /** Never rejects: the outcome is in `store`. After a failure it can be called again. */
  startApp(): Promise<void> {
    const { database, permissions, settings } = this.dependencies;
    // Not awaited: the connection needs only the database and the key.
    void settings.loadSettings();
    void permissions.refreshPermissions();
    return this.runStartup(() => database.openDatabase());
  }

  /** Erases every car and its history. Only for a failed start, after the owner has confirmed. */
  resetDatabase(): Promise<void> {
    const { database } = this.dependencies;
    return this.runStartup(async () => {
      await database.deleteDatabase();
      await database.openDatabase();
    });
  }

  private runStartup(prepareDatabase: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().status === "ready") return;
      try {
        await prepareDatabase();
        await this.dependencies.startServices();
        this.store.setState({ status: "ready" });
      } catch (error) {
        this.dependencies.crashReporter.reportError(error);
        this.store.setState({ status: "failed" });
      }
    });
  }
}
