import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import {
  APPROACH_DURATION_MS,
  FAST_SAMPLE_INTERVAL_MS,
  SLOW_SAMPLE_INTERVAL_MS,
} from "@/domain/proximity/SignalMonitor";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  createProximityApp,
  holdSignal,
  RSSI,
} from "@/test/createProximityApp";
import type { TestApp } from "@/test/launchApp";

function recordSamples({ services }: TestApp): number[] {
  const samples: number[] = [];
  services.signal.events.on("sampleRead", (rssi) => samples.push(rssi));
  return samples;
}

async function measureSampleIntervalMs(app: TestApp): Promise<number> {
  const durationMs = 10 * SECOND_MS;
  const samples = recordSamples(app);
  await app.clock.advanceTime(durationMs);
  return durationMs / samples.length;
}

function getSmoothedRssi({ services }: TestApp): number | null {
  return services.signal.store.getState().smoothedRssi;
}

describe("the sample interval", () => {
  it("is 2 s with proximity off", async () => {
    const app = await createConnectedApp();

    const intervalMs = await measureSampleIntervalMs(app);

    expect(intervalMs).toBe(2000);
  });

  it("is 200 ms in the foreground with proximity on", async () => {
    const app = await createProximityApp();

    await app.clock.advanceTime(APPROACH_DURATION_MS);

    expect(await measureSampleIntervalMs(app)).toBe(200);
  });

  it.each([
    [FAST_SAMPLE_INTERVAL_MS, 105],
    [SLOW_SAMPLE_INTERVAL_MS, 121],
  ])(
    "is %i ms in the background %i s after connecting",
    async (expectedMs, connectedSeconds) => {
      const app = await createProximityApp();
      app.phone.store.setState({ isForeground: false });
      await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

      await holdSignal(app, RSSI.medium, connectedSeconds * SECOND_MS);

      expect(await measureSampleIntervalMs(app)).toBe(expectedMs);
    },
  );

  it("shortens as soon as the app returns to the foreground", async () => {
    const app = await createProximityApp();
    app.phone.store.setState({ isForeground: false });
    await app.clock.advanceTime(APPROACH_DURATION_MS);

    app.phone.store.setState({ isForeground: true });
    await app.clock.advanceTime(0);

    expect(await measureSampleIntervalMs(app)).toBe(FAST_SAMPLE_INTERVAL_MS);
  });

  it("shortens on request with proximity off", async () => {
    const app = await createConnectedApp();

    app.services.signal.requestFastSampling();
    await app.clock.advanceTime(0);

    expect(await measureSampleIntervalMs(app)).toBe(FAST_SAMPLE_INTERVAL_MS);
  });

  it("lengthens again when the request is released", async () => {
    const app = await createConnectedApp();
    const releaseRequest = app.services.signal.requestFastSampling();
    await app.clock.advanceTime(SECOND_MS);

    releaseRequest();

    expect(await measureSampleIntervalMs(app)).toBe(SLOW_SAMPLE_INTERVAL_MS);
  });

  it("lengthens when background location is revoked", async () => {
    const app = await createProximityApp();

    app.phone.setPermission("backgroundLocation", "blocked");
    await app.services.permissions.refreshPermissions();

    expect(await measureSampleIntervalMs(app)).toBe(SLOW_SAMPLE_INTERVAL_MS);
  });

  it("is not restarted by an unrelated change to the vehicle", async () => {
    const app = await createProximityApp();
    const samples = recordSamples(app);

    await app.services.vehicles.updateVehicle(app.vehicleId, { paint: "red" });
    await app.clock.advanceTime(0);

    expect(samples).toEqual([]);
  });
});

describe("the smoothed signal", () => {
  it("is the mean of the last five samples", async () => {
    const app = await createProximityApp();
    await holdSignal(app, -50, SECOND_MS);

    await holdSignal(app, -80, 2 * FAST_SAMPLE_INTERVAL_MS);

    expect(getSmoothedRssi(app)).toBe(-62);
  });

  it("is cleared on disconnect", async () => {
    const app = await createProximityApp();

    await holdSignal(app, RSSI.outOfRange, 0);

    expect(getSmoothedRssi(app)).toBeNull();
  });

  it("needs five new samples after a reconnection", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.outOfRange, SECOND_MS);
    const samples = recordSamples(app);

    await holdSignal(app, RSSI.strong, 4 * FAST_SAMPLE_INTERVAL_MS);

    expect(samples).toHaveLength(4);
    expect(getSmoothedRssi(app)).toBeNull();
  });
});
