import type { Adapters } from "@/composition/Adapters";
import type { Simulator } from "@/dev/launch/loadSimulator";
import { getStorageKey } from "@/dev/launch/storageNames";
import { readAppConfig } from "@/infrastructure/device/readAppConfig";
import { createSettingsStorage } from "@/infrastructure/settings/createSettingsStorage";

export function createDevAdapters({
  clock,
  crypto,
  link,
  phone,
  storage,
}: Simulator): Adapters {
  return {
    ...phone.adapters,
    appInfo: readAppConfig().appInfo,
    clock,
    crashReporter: {
      ...phone.adapters.crashReporter,
      reportError: (error) => console.error(error),
    },
    crypto,
    keyStore: storage.keyStore,
    link,
    settingsStorage: createSettingsStorage(getStorageKey("settings")),
    sqlDriver: storage.sqlDriver,
  };
}
