import type { Adapters } from "@/composition/Adapters";
import { createServices, type Services } from "@/composition/createServices";
import { createTranslator } from "@/i18n/createTranslator";
import {
  createTestEnvironment,
  type TestEnvironment,
} from "@/test/createTestEnvironment";
import { TestProcess } from "@/test/TestProcess";

/** Long enough to connect and sync, or to complete a command, on the simulated link. */
export const SETTLE_MS = 200;

export const translator = createTranslator();

export interface TestApp extends TestEnvironment {
  appProcess: TestProcess;
  services: Services;
}

/** The real services in a new process, not yet started. */
export function createApp(
  environment = createTestEnvironment(),
  adapterOverrides: Partial<Adapters> = {},
): TestApp {
  const appProcess = new TestProcess(environment.clock);
  const adapters: Adapters = {
    ...environment.phone.adapters,
    appInfo: { version: "1.0.0", platform: "ios" },
    clock: appProcess.clock,
    crashReporter: appProcess.guardAdapter(environment.crashReporter),
    crypto: environment.crypto,
    keyStore: appProcess.guardAdapter(environment.keyStore),
    link: appProcess.guardAdapter(environment.link),
    notifier: appProcess.guardAdapter(environment.notifier),
    settingsStorage: appProcess.guardAdapter(environment.settingsStorage),
    sqlDriver: appProcess.guardAdapter(environment.sqlDriver),
    ...adapterOverrides,
  };
  return {
    ...environment,
    appProcess,
    services: createServices(adapters, translator.t),
  };
}

/** Starts the app and gives it time to connect to its active car, if it has one. */
export async function launchApp(
  ...parameters: Parameters<typeof createApp>
): Promise<TestApp> {
  const app = createApp(...parameters);
  await app.services.startup.startApp();
  await app.clock.advanceTime(SETTLE_MS);
  return app;
}

/** Ends the process without letting it clean up. */
export function killApp({ appProcess, link, phone, sqlDriver }: TestApp): void {
  appProcess.killProcess();
  link.simulateProcessKill();
  phone.killAppProcess();
  sqlDriver.closeConnection();
}

/** Kills the app and returns its next process, not yet started. */
export function recreateApp(app: TestApp): TestApp {
  killApp(app);
  return createApp(app);
}

export function restartApp(app: TestApp): Promise<TestApp> {
  killApp(app);
  return launchApp(app);
}
