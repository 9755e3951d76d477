import * as LocalAuthentication from "expo-local-authentication";
import * as Location from "expo-location";
import * as Network from "expo-network";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import type { TFunction } from "i18next";
import { AppState } from "react-native";
import QuickCrypto, { Buffer } from "react-native-quick-crypto";
import type { Adapters } from "@/composition/Adapters";
import { createNativeModuleLink } from "@/infrastructure/ble/createNativeModuleLink";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import { createAppLifecycle } from "@/infrastructure/device/createAppLifecycle";
import { createAuthenticator } from "@/infrastructure/device/createAuthenticator";
import { createExternalApps } from "@/infrastructure/device/createExternalApps";
import { createHaptics } from "@/infrastructure/device/createHaptics";
import { createNetworkMonitor } from "@/infrastructure/device/createNetworkMonitor";
import { createSystemSettings } from "@/infrastructure/device/createSystemSettings";
import { readAppConfig } from "@/infrastructure/device/readAppConfig";
import { SentryCrashReporter } from "@/infrastructure/diagnostics/SentryCrashReporter";
import { createSecureKeyStore } from "@/infrastructure/keys/createSecureKeyStore";
import { createForegroundService } from "@/infrastructure/location/createForegroundService";
import { createLocationProvider } from "@/infrastructure/location/createLocationProvider";
import { createExpoNotifier } from "@/infrastructure/notifications/createExpoNotifier";
import { createSettingsStorage } from "@/infrastructure/settings/createSettingsStorage";
import { createExpoSqlDriver } from "@/infrastructure/storage/createExpoSqlDriver";
import { createSystemClock } from "@/infrastructure/time/createSystemClock";
import { DeadlineClock } from "@/infrastructure/time/DeadlineClock";

/** Call once, while the entry module is evaluated: it defines the background tasks. */
export function createNativeAdapters(t: TFunction): Adapters {
  const { appInfo, sentryDsn } = readAppConfig();
  const clock = new DeadlineClock(createSystemClock());
  const onNativeEvent = () => clock.runDueTasks();
  const lifecycle = createAppLifecycle(AppState, onNativeEvent);
  const locationDependencies = {
    location: Location,
    taskManager: TaskManager,
    clock,
  };

  return {
    appInfo,
    authenticator: createAuthenticator(LocalAuthentication, {
      startEngine: t("system.authentication.startEngine"),
      disableConfirmation: t("system.authentication.disableConfirmation"),
      cancel: t("system.authentication.cancel"),
    }),
    clock,
    crashReporter: new SentryCrashReporter({
      loadSentry: () => import("@sentry/react-native"),
      dsn: sentryDsn,
      appInfo,
    }),
    crypto: createQuickCryptoProvider(QuickCrypto, Buffer),
    externalApps: createExternalApps(),
    foregroundService: createForegroundService(
      locationDependencies,
      appInfo.platform,
      {
        title: t("system.service.title"),
        body: t("system.service.body"),
      },
    ),
    haptics: createHaptics(),
    keyStore: createSecureKeyStore(SecureStore),
    lifecycle,
    link: createNativeModuleLink({ clock, onNativeEvent }),
    location: createLocationProvider(locationDependencies),
    network: createNetworkMonitor(Network),
    notifier: createExpoNotifier({
      notifications: Notifications,
      lifecycle,
      platform: appInfo.platform,
      channelName: t("system.alertChannelName"),
    }),
    settingsStorage: createSettingsStorage("fobless.settings"),
    sqlDriver: createExpoSqlDriver("fobless.db"),
    systemSettings: createSystemSettings(),
  };
}
