export type SettingsPage =
  "app" | "bluetooth" | "location" | "batteryOptimisation";

export interface SystemSettings {
  /** Opens the app's own page where the platform has no link to `page`. */
  openSettings(page: SettingsPage): Promise<void>;
  /** Always false on iOS. */
  isBatteryOptimised(): Promise<boolean>;
}
