import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { SettingsStorage } from "@/domain/ports/SettingsStorage";
import {
  DEFAULT_SETTINGS,
  parseSettings,
  type Settings,
} from "@/domain/settings/Settings";

interface SettingsState extends Settings {
  /** Until `loaded`, the other fields are the defaults. */
  loadStatus: "loading" | "loaded" | "failed";
}

export class SettingsService {
  readonly store = createStore<SettingsState>(() => ({
    ...DEFAULT_SETTINGS,
    loadStatus: "loading",
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly storage: SettingsStorage) {}

  /** Reads the settings unless they are loaded. Resolves with whether they are. */
  async loadSettings(): Promise<boolean> {
    if (this.isLoaded()) return true;
    await this.mutex
      .runExclusive(() => this.readSettings())
      .catch(() => this.store.setState({ loadStatus: "failed" }));
    return this.isLoaded();
  }

  /** Rejects, and changes nothing, if the settings cannot be read or written. */
  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.readSettings();
      const { loadStatus: _, ...settings } = this.store.getState();
      await this.storage.writeSettingsJson(
        JSON.stringify({ ...settings, ...changes }),
      );
      this.store.setState(changes);
    });
  }

  private async readSettings(): Promise<void> {
    if (this.isLoaded()) return;
    const json = await this.storage.readSettingsJson();
    this.store.setState({
      ...(json === null ? DEFAULT_SETTINGS : parseSettings(json)),
      loadStatus: "loaded",
    });
  }

  private isLoaded(): boolean {
    return this.store.getState().loadStatus === "loaded";
  }
}
