import { setImmediate as flushPromises } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { system } from "@/i18n/resources/en/system";
import { FakeExpoLocation } from "@/infrastructure/location/__tests__/FakeExpoLocation";
import { createForegroundService } from "@/infrastructure/location/createForegroundService";
import { createFrozenClock } from "@/infrastructure/time/__tests__/createFrozenClock";

function launchApp(
  platform: "android" | "ios",
  location = new FakeExpoLocation(),
) {
  const { clock } = createFrozenClock();
  const service = createForegroundService(
    { location, taskManager: location, clock },
    platform,
    system.service,
  );
  return { service, location, clock };
}

async function relaunchAppHeadless() {
  const { service, location } = launchApp("android");
  await service.startService();
  location.isForeground = false;
  const relaunchedApp = launchApp("android", location);
  location.emitPosition(2000);
  return relaunchedApp;
}

describe("createForegroundService", () => {
  it("starts Android's service at the lowest accuracy", async () => {
    const { service, location } = launchApp("android");

    await service.startService();

    expect(location.registeredTasks.get("proximity")).toMatchObject({
      accuracy: location.Accuracy.Lowest,
      foregroundService: { notificationTitle: system.service.title },
    });
  });

  it("starts no location updates on iOS", async () => {
    const { service, location } = launchApp("ios");

    await service.startService();

    expect(location.registeredTasks.size).toBe(0);
  });

  it("applies overlapping calls in order", async () => {
    const { service, location } = launchApp("android");

    await Promise.all([
      service.startService(),
      service.stopService(),
      service.stopService(),
    ]);

    expect(location.registeredTasks.size).toBe(0);
  });

  it("runs overdue tasks on each location event", async () => {
    const { service, location, clock } = launchApp("android");
    const task = vi.fn();
    await service.startService();
    clock.scheduleTask(0, task);

    location.emitPosition(2000);

    expect(task).toHaveBeenCalledOnce();
  });

  it("retains a headless runtime, which cannot start the service", async () => {
    const { service, location } = await relaunchAppHeadless();

    await expect(service.startService()).rejects.toThrow();
    await flushPromises();

    expect(location.unfinishedEventCount).toBe(1);
  });

  it.each(["startService", "stopService"] as const)(
    "releases a headless runtime after %s",
    async (method) => {
      const { service, location } = await relaunchAppHeadless();
      location.isForeground = true;

      await service[method]();
      await flushPromises();

      expect(location.unfinishedEventCount).toBe(0);
    },
  );
});
