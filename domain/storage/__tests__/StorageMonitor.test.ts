import { describe, expect, it } from "vitest";
import {
  RECOVERY_DELAY_MS,
  StorageMonitor,
} from "@/domain/storage/StorageMonitor";
import { FakeClock } from "@/test/FakeClock";
import { RecordingCrashReporter } from "@/test/RecordingCrashReporter";

const WRITE_ERROR = new Error("database or disk is full");

async function createMonitorAfterFailure() {
  const clock = new FakeClock();
  const crashReporter = new RecordingCrashReporter();
  const monitor = new StorageMonitor(clock, crashReporter);
  await monitor.trackWrite(Promise.reject(WRITE_ERROR));
  return { clock, crashReporter, monitor };
}

describe("StorageMonitor", () => {
  it("reports a series of failures once", async () => {
    const { crashReporter, monitor } = await createMonitorAfterFailure();

    await monitor.trackWrite(Promise.reject(WRITE_ERROR));

    expect(crashReporter.errors).toEqual([WRITE_ERROR]);
  });

  it("keeps the failure published through an immediate success", async () => {
    const { monitor } = await createMonitorAfterFailure();

    await monitor.trackWrite(Promise.resolve());

    expect(monitor.store.getState().hasWriteFailed).toBe(true);
  });

  it("clears the failure on a success after the recovery delay", async () => {
    const { clock, monitor } = await createMonitorAfterFailure();
    await clock.advanceTime(RECOVERY_DELAY_MS);

    await monitor.trackWrite(Promise.resolve());

    expect(monitor.store.getState().hasWriteFailed).toBe(false);
  });
});
