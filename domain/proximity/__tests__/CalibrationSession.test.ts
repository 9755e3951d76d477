import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { PREPARATION_SECONDS } from "@/domain/proximity/CalibrationSession";
import { FAST_SAMPLE_INTERVAL_MS } from "@/domain/proximity/SignalMonitor";
import {
  createProximityApp,
  holdSignal,
  RSSI,
} from "@/test/createProximityApp";

const PREPARATION_MS = PREPARATION_SECONDS * SECOND_MS;

async function createCalibration() {
  const app = await createProximityApp();
  // Offsets the steps from the samples, so that no sample falls on a step's boundary.
  await app.clock.advanceTime(FAST_SAMPLE_INTERVAL_MS / 2);
  const session = app.services.createCalibrationSession();
  const pauseSession = session.resumeSession();

  /** Holds each value for 1 s of the measurement. The preparation has an unrelated signal. */
  async function runStep(rssiBySecond: number[]) {
    session.startStep();
    await holdSignal(app, -35, PREPARATION_MS);
    for (const rssi of rssiBySecond) await holdSignal(app, rssi, SECOND_MS);
  }

  return { app, session, pauseSession, runStep };
}

const DOOR_SIGNAL = [-48, -52, -50, -46, -54];
const FAR_SIGNAL = [-72, -76, -80, -84, -88, -84, -80, -76];

describe("CalibrationSession", () => {
  it("waits for the owner after 5 s of measuring at the door", async () => {
    const { session, runStep } = await createCalibration();

    await runStep(DOOR_SIGNAL);

    expect(session.store.getState()).toEqual({ phase: "ready", step: "far" });
  });

  it("computes the thresholds from the mean of each measurement", async () => {
    const { session, runStep } = await createCalibration();

    await runStep(DOOR_SIGNAL);
    await runStep(FAR_SIGNAL);

    expect(session.store.getState()).toEqual({
      phase: "succeeded",
      thresholds: { unlockRssi: -58, lockRssi: -83 },
    });
  });

  it("plays a haptic at both ends of each measurement", async () => {
    const { app, runStep } = await createCalibration();
    const playHaptic = vi.spyOn(app.services.haptics, "playHaptic");

    await runStep(DOOR_SIGNAL);
    await runStep(FAR_SIGNAL);

    expect(playHaptic.mock.calls.flat()).toEqual([
      "impact",
      "success",
      "impact",
      "success",
    ]);
  });

  it("fails if the two measurements are too close", async () => {
    const { session, runStep } = await createCalibration();

    await runStep(DOOR_SIGNAL.map((rssi) => rssi - 20));
    await runStep(FAR_SIGNAL);

    expect(session.store.getState()).toMatchObject({
      reason: "unusableSignal",
    });
  });

  it("fails if the link drops during a measurement", async () => {
    const { session, runStep } = await createCalibration();

    await runStep([-50, RSSI.outOfRange, -50, -50, -50]);

    expect(session.store.getState()).toMatchObject({ reason: "linkLost" });
  });

  it("fails if the link drops between the steps", async () => {
    const { app, session, runStep } = await createCalibration();
    await runStep(DOOR_SIGNAL);

    await holdSignal(app, RSSI.outOfRange, SECOND_MS);

    expect(session.store.getState()).toMatchObject({ reason: "linkLost" });
  });

  it("fails if a measurement has no samples", async () => {
    const { app, session } = await createCalibration();
    await holdSignal(app, RSSI.outOfRange, SECOND_MS);

    session.startStep();
    await app.clock.advanceTime(MINUTE_MS);

    expect(session.store.getState()).toMatchObject({ reason: "linkLost" });
  });

  it("discards earlier samples on a retry", async () => {
    const { session, runStep } = await createCalibration();
    await runStep([-80, -80]);

    session.restartCalibration();
    await runStep(DOOR_SIGNAL);
    await runStep(FAR_SIGNAL);

    expect(session.store.getState()).toMatchObject({
      thresholds: { unlockRssi: -58 },
    });
  });

  it("fails a running step when it is paused", async () => {
    const { app, session, pauseSession } = await createCalibration();
    session.startStep();

    pauseSession();
    await app.clock.advanceTime(MINUTE_MS);

    expect(session.store.getState()).toMatchObject({ reason: "interrupted" });
  });

  it("keeps the first measurement when it is paused between the steps", async () => {
    const { session, pauseSession, runStep } = await createCalibration();
    await runStep(DOOR_SIGNAL);

    pauseSession();
    session.resumeSession();
    await runStep(FAR_SIGNAL);

    expect(session.store.getState().phase).toBe("succeeded");
  });

  it("suspends auto-lock", async () => {
    const { app } = await createCalibration();

    await holdSignal(app, RSSI.weak, MINUTE_MS);

    expect(app.simulatedModule.car.locked).toBe(false);
  });
});
