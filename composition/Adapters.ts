import type { AppInfo } from "@/domain/ports/AppInfo";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { Authenticator } from "@/domain/ports/Authenticator";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { ExternalApps } from "@/domain/ports/ExternalApps";
import type { ForegroundService } from "@/domain/ports/ForegroundService";
import type { Haptics } from "@/domain/ports/Haptics";
import type { KeyStore } from "@/domain/ports/KeyStore";
import type { LocationProvider } from "@/domain/ports/LocationProvider";
import type { ModuleLink } from "@/domain/ports/ModuleLink";
import type { NetworkMonitor } from "@/domain/ports/NetworkMonitor";
import type { Notifier } from "@/domain/ports/Notifier";
import type { SettingsStorage } from "@/domain/ports/SettingsStorage";
import type { SystemSettings } from "@/domain/ports/SystemSettings";
import type { SqlDriver } from "@/infrastructure/storage/SqlDriver";

/** Everything that touches hardware or the OS. An entry point supplies it. */
export interface Adapters {
  appInfo: AppInfo;
  authenticator: Authenticator;
  clock: Clock;
  crashReporter: CrashReporter;
  crypto: CryptoProvider;
  externalApps: ExternalApps;
  foregroundService: ForegroundService;
  haptics: Haptics;
  keyStore: KeyStore;
  lifecycle: AppLifecycle;
  link: ModuleLink;
  location: LocationProvider;
  network: NetworkMonitor;
  notifier: Notifier;
  settingsStorage: SettingsStorage;
  sqlDriver: SqlDriver;
  systemSettings: SystemSettings;
}
