import nodeCrypto from "node:crypto";
import { SimulatedLink } from "@/dev/link/SimulatedLink";
import type { ModuleState } from "@/dev/module/ModuleState";
import { MODULE_PROFILES } from "@/dev/module/moduleProfiles";
import { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { ConnectMode, ModuleLink } from "@/domain/ports/ModuleLink";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import { FakeClock } from "@/test/FakeClock";

/** Longer than any single exchange on the simulated link, and shorter than its periodic traffic. */
export const EXCHANGE_MS = 100;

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

  /** Advances the clock by `EXCHANGE_MS`, then returns the outcome of `operation`. */
  async function completeOperation<T>(operation: Promise<T>): Promise<T> {
    await Promise.all([
      Promise.allSettled([operation]),
      clock.advanceTime(EXCHANGE_MS),
    ]);
    return operation;
  }

  function openConnection(
    link: ModuleLink = simulatedLink,
    mode: ConnectMode = "direct",
  ) {
    const { signal } = new AbortController();
    return completeOperation(
      link.connectModule(simulatedModule.id, mode, signal),
    );
  }

  return {
    clock,
    crypto,
    simulatedModule,
    simulatedLink,
    moduleId: simulatedModule.id,
    completeOperation,
    openConnection,
  };
}
