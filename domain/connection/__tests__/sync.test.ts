import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "@/core/durations";
import { SYNC_TIMEOUT_MS } from "@/domain/connection/ModuleSession";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { getLinkStatus, interruptLink, runCommand } from "@/test/keyActions";
import { restartApp, SETTLE_MS } from "@/test/launchApp";
import {
  dropFramesAfterReply,
  interceptFrames,
  recordRequests,
} from "@/test/linkTraffic";

/** The app has written its second `sync`, with `seq` 2, which the module did not receive. */
async function createSyncingApp() {
  const app = await createConnectedApp();
  interceptFrames(app, "toModule", () => []);
  await interruptLink(app);
  return app;
}

describe("sync", () => {
  it("answers only the first of the repeated challenges", async () => {
    const environment = createTestEnvironment({ latencyMs: 600 });
    const requests = recordRequests(environment);

    await createConnectedApp(environment);
    await environment.clock.advanceTime(SYNC_TIMEOUT_MS);

    expect(requests.map(({ cmd }) => cmd)).toEqual(["sync"]);
  });

  it("uses a new id for each connection", async () => {
    const app = await createConnectedApp();
    const requests = recordRequests(app);

    await interruptLink(app);
    await interruptLink(app);

    expect(new Set(requests.map(({ args }) => args.id)).size).toBe(2);
  });

  it("is Connecting until the module has replied", async () => {
    const app = await createSyncingApp();

    await app.clock.advanceTime(SYNC_TIMEOUT_MS - SECOND_MS);

    expect(getLinkStatus(app)).toBe("connecting");
  });

  it.each([
    ["another id", { seq: 2, ok: true, id: "AAAAAAAAAAAAAAAA", rx: 2, tx: 9 }],
    ["no id", { seq: 2, ok: true }],
  ])("is not completed by a reply with %s", async (_, reply) => {
    const app = await createSyncingApp();

    app.simulatedModule.sendPlaintext(JSON.stringify(reply));
    await app.clock.advanceTime(SETTLE_MS);

    expect(getLinkStatus(app)).toBe("connecting");
  });

  it("precedes any command", async () => {
    const app = await createSyncingApp();

    const result = await runCommand(app, "unlock");

    expect(result).toEqual({ status: "notSent", reason: "notConnected" });
  });

  it("precedes any accepted state", async () => {
    const { clock, services, simulatedModule } = await createSyncingApp();

    simulatedModule.sendPlaintext(
      '{"t":"state","seq":99,"locked":true,"engine":false,"lights":false,"bv":12,"cabin":20,"doors":false}',
    );
    await clock.advanceTime(SETTLE_MS);

    expect(services.vehicleStates.getLiveState()).toBeNull();
  });

  it("is tried again on a new connection after 5 s without a reply", async () => {
    const app = await createSyncingApp();
    app.link.setInterceptor(null);

    await app.clock.advanceTime(SYNC_TIMEOUT_MS + SECOND_MS);

    expect(getLinkStatus(app)).toBe("connected");
  });

  it("raises txCounter to the highest seq that the module has seen", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.store.setState({ rxCounter: 500 });

    await interruptLink(app);
    await runCommand(app, "lock");

    expect(app.simulatedModule.executedCommands).toEqual([
      { cmd: "lock", seq: 501 },
    ]);
  });

  it("raises rxCounter to the last seq that the module has used", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.store.setState({ txCounter: 900 });
    dropFramesAfterReply(app);

    await interruptLink(app);
    app.link.setInRange(app.simulatedModule.id, false);

    expect(app.services.vehicles.getActiveVehicle()?.rxCounter).toBe(900);
  });

  it("recovers a module that lost its clock with its power", async () => {
    const app = await createConnectedApp();

    app.simulatedModule.cyclePower();
    await app.clock.advanceTime(SETTLE_MS);

    expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
  });

  it("continues from the persisted txCounter after a restart", async () => {
    const app = await createConnectedApp();
    const requests = recordRequests(app);
    await runCommand(app, "lock");

    await restartApp(app);

    expect(requests).toMatchObject([
      { cmd: "lock", seq: 2 },
      { cmd: "sync", seq: 3 },
    ]);
  });
});

describe("after the phone's clock has changed", () => {
  async function createAppWithChangedClock() {
    const app = await createConnectedApp();
    app.clock.setWallTime(app.clock.getWallTimeMs() - HOUR_MS);
    return app;
  }

  it("the first command is rejected as STALE", async () => {
    const app = await createAppWithChangedClock();

    const result = await runCommand(app, "lock");

    expect(result).toEqual({ status: "rejected", errorCode: "STALE" });
  });

  it("the next command works, because STALE causes a new sync", async () => {
    const app = await createAppWithChangedClock();

    await runCommand(app, "lock");
    await app.clock.advanceTime(SETTLE_MS);

    expect(await runCommand(app, "lock")).toEqual({ status: "ok" });
  });
});
