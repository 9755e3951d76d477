import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { SERVICE_UUID } from "@/domain/protocol/gatt";
import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";
import { BleErrorCode } from "@/test/ble/FakeBleError";

describe("BlePlxScanner", () => {
  it("starts one filtered low-latency scan for all subscribers", async () => {
    const { manager, recordScan } = createBlePlxFixture();

    await recordScan();
    await recordScan();

    expect(manager.scanCalls).toEqual([
      {
        serviceUuids: [SERVICE_UUID],
        scanMode: 2,
        allowDuplicates: true,
        legacyScan: false,
      },
    ]);
  });

  it("keeps scanning for the remaining subscriber", async () => {
    const { clock, recordScan } = createBlePlxFixture();
    const firstScan = await recordScan();
    const secondScan = await recordScan();

    firstScan.stopScan();
    await clock.advanceTime(SECOND_MS);

    expect(secondScan.advertisements).toHaveLength(2);
  });

  it("stops the native scan with the last subscriber", async () => {
    const { simulatedLink, recordScan } = createBlePlxFixture();
    const { stopScan } = await recordScan();

    stopScan();

    expect(simulatedLink.listenerCount).toBe(0);
  });

  it("starts no native scan when stopped before the state is known", async () => {
    const { link, manager, clock } = createBlePlxFixture();
    const stopScan = link.scanModules(
      () => {},
      () => {},
    );

    stopScan();
    await clock.advanceTime(SECOND_MS);

    expect(manager.scanCalls).toEqual([]);
  });

  it("discards an advertisement whose RSSI is unavailable", async () => {
    const { simulatedLink, moduleId, recordScan } = createBlePlxFixture();
    simulatedLink.setRssi(moduleId, 127);

    const { advertisements } = await recordScan();

    expect(advertisements).toEqual([]);
  });

  it.each([
    [30, BleErrorCode.BluetoothUnauthorized, "locationRequired"],
    [30, BleErrorCode.LocationServicesDisabled, "locationRequired"],
    [31, BleErrorCode.BluetoothUnauthorized, "unauthorised"],
    [31, BleErrorCode.ScanStartFailed, "scanFailed"],
  ])(
    "at Android API level %i reports error %i as %s",
    async (androidApiLevel, scan, expectedCode) => {
      const { recordScan } = createBlePlxFixture({
        androidApiLevel,
        errorCodes: { scan },
      });

      const { errorCodes } = await recordScan();

      expect(errorCodes).toEqual([expectedCode]);
    },
  );

  it("scans again after an error", async () => {
    const { manager, recordScan } = createBlePlxFixture({
      errorCodes: { scan: BleErrorCode.ScanStartFailed },
    });
    await recordScan();
    manager.config.errorCodes = {};

    const { advertisements } = await recordScan();

    expect(advertisements).toHaveLength(1);
  });
});
