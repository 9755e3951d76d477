export interface SettingsStorage {
  /** Resolves with null before the first write. */
  readSettingsJson(): Promise<string | null>;
  writeSettingsJson(json: string): Promise<void>;
}
