import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { insertSampleData } from "@/dev/sample/insertSampleData";
import { SAMPLE_COMMANDS } from "@/dev/sample/sampleTimeline";
import { BLUE_HATCH } from "@/dev/sample/sampleVehicles";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { launchApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

async function launchSampleApp() {
  const environment = createTestEnvironment();
  const { phone, simulatedModule, secondModule, thirdModule } = environment;
  await insertSampleData(
    { phone, modules: [simulatedModule, secondModule, thirdModule] },
    environment,
  );
  return launchApp(environment);
}

describe("insertSampleData", () => {
  it("stores three cars, the first of them active", async () => {
    const { services } = await launchSampleApp();

    expect(services.vehicles.getVehicles()).toMatchObject([
      { name: "Blue hatch", isActive: true, proximityEnabled: true },
      { name: "Family car", isActive: false },
      { name: "Weekend tourer", isActive: false },
    ]);
  });

  it("continues seq after the sample commands", async () => {
    const { clock, services, simulatedModule } = await launchSampleApp();

    await runUntilSettled(clock, services.commands.sendCommand("unlock"));

    expect(simulatedModule.executedCommands[0]?.seq).toBeGreaterThan(
      SAMPLE_COMMANDS.length,
    );
  });

  it("causes no new alert while the app is idle", async () => {
    const { clock, services } = await launchSampleApp();

    await clock.advanceTime(2 * MINUTE_MS);

    expect(services.alertHistory.store.getState().unreadCount).toBe(2);
  });

  it("causes no command while the app is idle", async () => {
    const { clock, services } = await launchSampleApp();

    await clock.advanceTime(2 * MINUTE_MS);

    const { items } = await services.commandLog.listEntries(BLUE_HATCH.id);
    expect(items).toHaveLength(SAMPLE_COMMANDS.length);
  });
});
