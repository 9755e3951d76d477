import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand/vanilla";
import { createNobleCryptoProvider } from "@/dev/crypto/createNobleCryptoProvider";
import type { StorageInspector } from "@/dev/launch/StorageInspector";
import { getStorageKey } from "@/dev/launch/storageNames";
import type { RadioState } from "@/dev/link/RadioEnvironment";
import { SimulatedLink } from "@/dev/link/SimulatedLink";
import type { ModuleState } from "@/dev/module/ModuleState";
import {
  MODULE_PROFILES,
  type ModuleProfile,
} from "@/dev/module/moduleProfiles";
import { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { PhoneState } from "@/dev/phone/PhoneState";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import { createSystemClock } from "@/infrastructure/time/createSystemClock";

/** One way, so a command takes about 0.3 s. */
const LINK_LATENCY_MS = 150;

export interface Simulator {
  clock: Clock;
  crypto: CryptoProvider;
  link: SimulatedLink;
  modules: readonly [SimulatedModule, SimulatedModule, SimulatedModule];
  phone: SimulatedPhone;
  storage: StorageInspector;
}

/** Restores the modules, the radio and the phone, and saves each later change to them. */
export async function loadSimulator(
  storage: StorageInspector,
): Promise<Simulator> {
  const clock = createSystemClock();
  const crypto = createNobleCryptoProvider();

  async function loadModule(profile: ModuleProfile): Promise<SimulatedModule> {
    const persistedState = await readState<ModuleState>(profile.id);
    const module = new SimulatedModule({
      ...profile,
      clock,
      crypto,
      persistedState,
    });
    persistStore(profile.id, module.store);
    return module;
  }

  const modules = await Promise.all([
    loadModule(MODULE_PROFILES[0]),
    loadModule(MODULE_PROFILES[1]),
    loadModule(MODULE_PROFILES[2]),
  ]);

  const link = new SimulatedLink({
    clock,
    modules,
    latencyMs: LINK_LATENCY_MS,
  });
  link.store.setState({ ...(await readState<RadioState>("radio")) });
  persistStore("radio", link.store);

  const phone = new SimulatedPhone(clock, {
    ...(await readState<PhoneState>("phone")),
    isForeground: true,
    isServiceRunning: false,
  });
  persistStore("phone", phone.store);

  return { clock, crypto, link, modules, phone, storage };
}

async function readState<State>(name: string): Promise<State | undefined> {
  const json = await AsyncStorage.getItem(getStorageKey(name));
  return json === null ? undefined : JSON.parse(json);
}

function persistStore<State>(name: string, store: StoreApi<State>): void {
  store.subscribe((state) => {
    void AsyncStorage.setItem(getStorageKey(name), JSON.stringify(state));
  });
}
