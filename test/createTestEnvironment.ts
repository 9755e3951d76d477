import nodeCrypto from "node:crypto";
import { SimulatedLink } from "@/dev/link/SimulatedLink";
import {
  MODULE_PROFILES,
  type ModuleProfile,
} from "@/dev/module/moduleProfiles";
import { SimulatedModule } from "@/dev/module/SimulatedModule";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import { createQuickCryptoProvider } from "@/infrastructure/crypto/createQuickCryptoProvider";
import { FakeClock } from "@/test/FakeClock";
import { InMemoryKeyStore } from "@/test/InMemoryKeyStore";
import { InMemorySettingsStorage } from "@/test/InMemorySettingsStorage";
import { RecordingCrashReporter } from "@/test/RecordingCrashReporter";
import { RecordingNotifier } from "@/test/RecordingNotifier";
import { SqlJsDriver } from "@/test/SqlJsDriver";

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** Everything that outlives the app's process: the cars, the radio, and a phone with every permission. */
export function createTestEnvironment({
  latencyMs,
}: {
  latencyMs?: number;
} = {}) {
  const clock = new FakeClock();
  const crypto = createQuickCryptoProvider(nodeCrypto, Buffer);
  const createModule = (profile: ModuleProfile) =>
    new SimulatedModule({ ...profile, clock, crypto });
  const simulatedModule = createModule(MODULE_PROFILES[0]);
  const secondModule = createModule(MODULE_PROFILES[1]);
  const thirdModule = createModule(MODULE_PROFILES[2]);
  const phone = new SimulatedPhone(clock, {
    permissions: {
      location: "granted",
      backgroundLocation: "granted",
      notifications: "granted",
    },
  });

  return {
    clock,
    crashReporter: new RecordingCrashReporter(),
    crypto,
    keyStore: new InMemoryKeyStore(),
    link: new SimulatedLink({
      clock,
      latencyMs,
      modules: [simulatedModule, secondModule, thirdModule],
    }),
    notifier: new RecordingNotifier(phone.adapters.notifier),
    phone,
    secondModule,
    settingsStorage: new InMemorySettingsStorage(),
    simulatedModule,
    sqlDriver: new SqlJsDriver(),
    thirdModule,
  };
}
