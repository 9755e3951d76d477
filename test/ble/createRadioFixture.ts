import nodeCrypto from "node:crypto";
import { SimulatedLink } from "@/dev/link/SimulatedLink";
import type { ModuleState } from "@/dev/module/ModuleState";
import { MODULE_PROFILES } from "@/dev/module/moduleProfiles";
import { SimulatedModule } from "@/dev/module/SimulatedModule";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import { createLinkDriver } from "@/test/ble/createLinkDriver";
import { FakeClock } from "@/test/FakeClock";

export type RadioFixture = ReturnType<typeof createRadioFixture>;

/** One simulated module behind a simulated link, on a fake clock. */
export function createRadioFixture(persistedState?: ModuleState) {
  const clock = new FakeClock();
  const crypto = createQuickCryptoProvider(nodeCrypto, Buffer);
  const simulatedModule = new SimulatedModule({
    ...MODULE_PROFILES[0],
    clock,
    crypto,
    persistedState,
  });
  const simulatedLink = new SimulatedLink({
    clock,
    modules: [simulatedModule],
  });
  const moduleId = simulatedModule.id;
  return {
    clock,
    crypto,
    simulatedModule,
    simulatedLink,
    moduleId,
    ...createLinkDriver(simulatedLink, clock, moduleId),
  };
}

/** A new fixture whose module starts from the JSON of `simulatedModule`'s state. */
export function reloadRadioFixture({ simulatedModule }: RadioFixture) {
  const json = JSON.stringify(simulatedModule.store.getState());
  return createRadioFixture(JSON.parse(json));
}
