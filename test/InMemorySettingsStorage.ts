import type { SettingsStorage } from "@/domain/ports/SettingsStorage";

export class InMemorySettingsStorage implements SettingsStorage {
  json: string | null = null;
  /** Runs before each operation. Throw to fail it, or return a promise to stall it. */
  onOperation: ((method: keyof SettingsStorage) => unknown) | null = null;

  async readSettingsJson(): Promise<string | null> {
    await this.onOperation?.("readSettingsJson");
    return this.json;
  }

  async writeSettingsJson(json: string): Promise<void> {
    await this.onOperation?.("writeSettingsJson");
    this.json = json;
  }
}
