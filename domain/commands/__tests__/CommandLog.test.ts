import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { setProximityEnabled } from "@/test/createProximityApp";
import { runCommand } from "@/test/keyActions";
import { restartApp, SETTLE_MS } from "@/test/launchApp";

async function listEntries({ services, vehicleId }: ConnectedApp) {
  return (await services.commandLog.listEntries(vehicleId)).items;
}

async function createAppWithPendingStart() {
  const app = await createConnectedApp();
  app.simulatedModule.setSilent(true);
  void app.services.commands.sendCommand("start");
  await app.clock.advanceTime(SETTLE_MS);
  return app;
}

describe("CommandLog", () => {
  it("records an acknowledged command as ok", async () => {
    const app = await createConnectedApp();
    const sentAt = app.clock.getWallTimeMs();

    await runCommand(app, "lock");

    expect(await listEntries(app)).toEqual([
      {
        id: expect.any(String),
        vehicleId: app.vehicleId,
        command: "lock",
        source: "manual",
        seq: 2,
        status: "ok",
        errorCode: null,
        sentAt,
        ackAt: app.clock.getWallTimeMs(),
      },
    ]);
  });

  it("records a rejection with its code", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.updateCar({ parked: false });

    await runCommand(app, "start");

    expect(await listEntries(app)).toMatchObject([
      { status: "rejected", errorCode: "NOT_PARKED" },
    ]);
  });

  it("records each timed-out attempt, newest first", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.setSilent(true);

    await runCommand(app, "unlock");

    expect(await listEntries(app)).toMatchObject([
      { seq: 3, status: "timeout", ackAt: null },
      { seq: 2, status: "timeout", ackAt: null },
    ]);
  });

  it("records a command in flight as pending", async () => {
    const app = await createAppWithPendingStart();

    const entries = await listEntries(app);

    expect(entries).toMatchObject([{ command: "start", status: "pending" }]);
  });

  it("turns a pending row into timeout at app start", async () => {
    const app = await createAppWithPendingStart();

    const { services } = await restartApp(app);

    expect(await listEntries({ ...app, services })).toMatchObject([
      { status: "timeout" },
    ]);
  });

  it("records neither sync nor setAutoLock", async () => {
    const app = await createConnectedApp();

    await setProximityEnabled(app, true);

    expect(await listEntries(app)).toEqual([]);
  });

  it("records the module's own lock with source proximity", async () => {
    const app = await createConnectedApp();
    await setProximityEnabled(app, true);
    app.link.setBluetoothState("off");
    await app.clock.advanceTime(MINUTE_MS);

    app.link.setBluetoothState("on");
    await app.clock.advanceTime(SETTLE_MS);

    expect(await listEntries(app)).toMatchObject([
      { command: "lock", source: "proximity", status: "ok" },
    ]);
  });
});
