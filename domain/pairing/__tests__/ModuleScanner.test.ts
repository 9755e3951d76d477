import { describe, expect, it } from "vitest";
import {
  ModuleScanner,
  SCAN_DURATION_MS,
} from "@/domain/pairing/ModuleScanner";
import { createTestEnvironment } from "@/test/createTestEnvironment";

/** A scan that has received one advertisement each at -70, -50 and -90 dBm. */
async function startScanner() {
  const environment = createTestEnvironment();
  const { clock, link, simulatedModule, secondModule, thirdModule } =
    environment;
  link.setRssi(simulatedModule.id, -70);
  link.setRssi(secondModule.id, -50);
  link.setRssi(thirdModule.id, -90);
  const scanner = new ModuleScanner(link, clock);
  scanner.startScan();
  await clock.advanceTime(100);
  const getModuleNames = () =>
    scanner.store.getState().modules.map(({ name }) => name);
  return { ...environment, scanner, getModuleNames };
}

describe("ModuleScanner", () => {
  it("lists each module once, strongest signal first", async () => {
    const { clock, getModuleNames } = await startScanner();

    await clock.advanceTime(2000);

    expect(getModuleNames()).toEqual([
      "Module 91C7",
      "Module 4F2A",
      "Module B805",
    ]);
  });

  it("keeps the order after a single strong advertisement", async () => {
    const { clock, link, simulatedModule, getModuleNames } =
      await startScanner();

    link.setRssi(simulatedModule.id, -40);
    await clock.advanceTime(500);

    expect(getModuleNames()[0]).toBe("Module 91C7");
  });

  it("changes the order when a signal stays stronger", async () => {
    const { clock, link, simulatedModule, getModuleNames } =
      await startScanner();

    link.setRssi(simulatedModule.id, -40);
    await clock.advanceTime(5000);

    expect(getModuleNames()[0]).toBe("Module 4F2A");
  });

  it("counts down from 30 s", async () => {
    const { clock, scanner } = await startScanner();

    await clock.advanceTime(5900);

    expect(scanner.getRemainingMs()).toBe(24_000);
  });

  it("releases the radio after 30 s", async () => {
    const { clock, link } = await startScanner();

    await clock.advanceTime(SCAN_DURATION_MS);

    expect(link.listenerCount).toBe(0);
  });

  it("leaves no timer running when stopped", async () => {
    const { clock, scanner } = await startScanner();

    scanner.stopScan();

    expect(clock.pendingTaskCount).toBe(0);
  });

  it("keeps the outcome of a finished scan when stopped", async () => {
    const { clock, scanner } = await startScanner();
    await clock.advanceTime(SCAN_DURATION_MS);

    scanner.stopScan();

    expect(scanner.store.getState()).toMatchObject({
      status: "finished",
      modules: { length: 3 },
    });
  });

  it("forgets the previous modules on a new scan", async () => {
    const { scanner, getModuleNames } = await startScanner();

    scanner.startScan();

    expect(getModuleNames()).toEqual([]);
  });

  it("runs one scan at a time", async () => {
    const { link, scanner } = await startScanner();

    scanner.startScan();

    expect(link.listenerCount).toBe(1);
  });

  it("fails with the link's error code", async () => {
    const { link, scanner } = await startScanner();

    link.setBluetoothState("off");

    expect(scanner.store.getState()).toMatchObject({
      status: "failed",
      errorCode: "bluetoothOff",
    });
  });
});
