import type { Clock } from "@/domain/ports/Clock";
import { BlePlxModuleLink } from "@/infrastructure/ble/BlePlxModuleLink";
import { DeadlineClock } from "@/infrastructure/time/DeadlineClock";
import {
  DEFAULT_BLE_CONFIG,
  type FakeBleConfig,
} from "@/test/ble/FakeBleConfig";
import { FakeBleManager } from "@/test/ble/FakeBleManager";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  createTestEnvironment,
  type TestEnvironment,
} from "@/test/createTestEnvironment";

function createForegroundOnlyClock({ clock, phone }: TestEnvironment): Clock {
  return {
    getWallTimeMs: () => clock.getWallTimeMs(),
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
    scheduleTask: (delayMs, task) =>
      clock.scheduleTask(delayMs, () => {
        if (phone.store.getState().isForeground) task();
      }),
  };
}

/** A connected app on the phone's own link and clock adapters. Its timers stop in the background. */
export async function createBlePlxApp(config: Partial<FakeBleConfig> = {}) {
  const environment = createTestEnvironment();
  const clock = new DeadlineClock(createForegroundOnlyClock(environment));
  const onNativeEvent = () => clock.runDueTasks();
  environment.phone.adapters.lifecycle.onForegroundChange(onNativeEvent);
  const manager = new FakeBleManager(environment.link, environment.clock, {
    ...DEFAULT_BLE_CONFIG,
    ...config,
  });
  const link = new BlePlxModuleLink({
    clock,
    createManager: (options) => manager.createClient(options),
    onNativeEvent,
    permissions: {
      isLocationRequiredToScan: false,
      checkPermissions: async () => true,
      requestPermissions: async () => {},
    },
  });
  const app = await createConnectedApp(environment, { clock, link });
  return { ...app, manager };
}
