import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { reportCarState } from "@/test/alertActions";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  ARRIVAL_MS,
  createProximityApp,
  holdSignal,
  RSSI,
} from "@/test/createProximityApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { interruptLink } from "@/test/keyActions";
import { launchApp, SETTLE_MS, type TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

function isServiceRunning({ phone }: TestApp): boolean {
  return phone.store.getState().isServiceRunning;
}

async function reactivateApp({ clock, phone }: TestApp): Promise<void> {
  phone.store.setState({ isForeground: false });
  phone.store.setState({ isForeground: true });
  await clock.advanceTime(SETTLE_MS);
}

describe("the foreground service", () => {
  it("runs while a car is connected with proximity off", async () => {
    const app = await createConnectedApp();

    app.phone.store.setState({ isForeground: false });
    await app.clock.advanceTime(MINUTE_MS);

    expect(isServiceRunning(app)).toBe(true);
  });

  it("stops after link loss with proximity off", async () => {
    const app = await createConnectedApp();

    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    expect(isServiceRunning(app)).toBe(false);
  });

  it("outlasts a brief link drop during a drive", async () => {
    const app = await createConnectedApp();
    app.phone.store.setState({ isForeground: false });
    await reportCarState(app, { engineOn: true });

    await interruptLink(app);
    await app.clock.advanceTime(MINUTE_MS);

    expect(isServiceRunning(app)).toBe(true);
  });

  it("outlasts the link while the parked position is awaited", async () => {
    const app = await createConnectedApp();
    app.phone.store.setState({ isForeground: false, accuracyM: null });

    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    expect(isServiceRunning(app)).toBe(true);
  });

  it("runs out of range with proximity on", async () => {
    const app = await createProximityApp();

    await holdSignal(app, RSSI.outOfRange, 5 * MINUTE_MS);

    expect(isServiceRunning(app)).toBe(true);
  });

  it("stops when proximity is turned off out of range", async () => {
    const app = await createProximityApp();
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);

    await app.services.vehicles.updateVehicle(app.vehicleId, {
      proximityEnabled: false,
    });

    expect(isServiceRunning(app)).toBe(false);
  });

  it.each(["unpairVehicle", "deleteVehicle"] as const)(
    "stops after %s",
    async (method) => {
      const app = await createProximityApp();

      await runUntilSettled(
        app.clock,
        app.services.garage[method](app.vehicleId),
      );

      expect(isServiceRunning(app)).toBe(false);
    },
  );

  it("is stopped at launch if an earlier process left it running", async () => {
    const environment = createTestEnvironment();
    environment.phone.store.setState({ isServiceRunning: true });

    const app = await launchApp(environment);

    expect(isServiceRunning(app)).toBe(false);
  });

  it("is not started without location permission", async () => {
    const environment = createTestEnvironment();
    environment.phone.setPermission("location", "blocked");
    const startService = vi.spyOn(
      environment.phone.adapters.foregroundService,
      "startService",
    );

    await createConnectedApp(environment);

    expect(startService).not.toHaveBeenCalled();
  });

  it("is not started on activation after location permission was revoked", async () => {
    const app = await createConnectedApp();
    app.phone.setPermission("location", "blocked");

    await reactivateApp(app);

    expect(app.crashReporter.errors).toEqual([]);
  });

  it("is not started from the background", async () => {
    const app = await createConnectedApp();
    app.phone.store.setState({ isForeground: false });
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);
    const startService = vi.spyOn(
      app.phone.adapters.foregroundService,
      "startService",
    );

    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    expect(startService).not.toHaveBeenCalled();
  });

  it("is restarted on activation after the OS has stopped it", async () => {
    const app = await createProximityApp();
    app.phone.store.setState({ isServiceRunning: false });

    await reactivateApp(app);

    expect(isServiceRunning(app)).toBe(true);
  });

  it("is started again after a failed start", async () => {
    const environment = createTestEnvironment();
    vi.spyOn(
      environment.phone.adapters.foregroundService,
      "startService",
    ).mockRejectedValueOnce(new Error("startService failed"));
    const app = await createConnectedApp(environment);

    await app.services.permissions.refreshPermissions();

    expect(isServiceRunning(app)).toBe(true);
  });
});
