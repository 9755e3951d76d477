import type { TFunction } from "i18next";
import { Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createServices, type Services } from "@/composition/createServices";
import { acquireTabLock } from "@/dev/launch/acquireTabLock";
import { createDevAdapters } from "@/dev/launch/createDevAdapters";
import { createDevKeyStore } from "@/dev/launch/createDevKeyStore";
import { loadSimulator, type Simulator } from "@/dev/launch/loadSimulator";
import { applyPendingReset } from "@/dev/launch/resetApp";
import { StorageInspector } from "@/dev/launch/StorageInspector";
import { DATABASE_NAME } from "@/dev/launch/storageNames";
import { insertSampleData } from "@/dev/sample/insertSampleData";
import { createExpoSqlDriver } from "@/infrastructure/storage/createExpoSqlDriver";

export type LaunchState =
  | { status: "loading" | "openElsewhere" }
  | { status: "running"; services: Services; simulator: Simulator };

/** Starts the simulator, then the app's services on it. */
export function launchPreview(t: TFunction): StoreApi<LaunchState> {
  const store = createStore<LaunchState>(() => ({ status: "loading" }));

  async function preparePlatform(): Promise<void> {
    if (Platform.OS === "web") {
      await acquireTabLock(() => store.setState({ status: "openElsewhere" }));
      return;
    }
    // Defines `crypto.getRandomValues`. The import is dynamic because it calls native code.
    const { install } = await import("react-native-quick-crypto");
    install();
  }

  async function startServices(): Promise<void> {
    const storage = new StorageInspector(
      createExpoSqlDriver(DATABASE_NAME),
      createDevKeyStore(),
    );
    const initialData = await applyPendingReset(storage.sqlDriver);
    const simulator = await loadSimulator(storage);
    const adapters = createDevAdapters(simulator);
    if (initialData === "sample") await insertSampleData(simulator, adapters);

    const services = createServices(adapters, t);
    void services.startup.startApp();
    store.setState({ status: "running", services, simulator });
  }

  void preparePlatform().then(startServices);
  return store;
}
