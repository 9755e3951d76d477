import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { COMMAND_TIMEOUT_MS } from "@/domain/connection/RequestChannel";
import { createConnectedApp } from "@/test/createConnectedApp";
import { interruptLink, restoreLink, runCommand } from "@/test/keyActions";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";
import { recordRequests } from "@/test/linkTraffic";
import { runUntilSettled } from "@/test/runUntilSettled";

async function createAppWithPendingUnlock() {
  const app = await createConnectedApp();
  app.simulatedModule.setSilent(true);
  const result = app.services.commands.sendCommand("unlock");
  await app.clock.advanceTime(SETTLE_MS);
  return { ...app, result };
}

describe("a command", () => {
  it("is written as seq, cmd, args and ts in whole seconds", async () => {
    const app = await createConnectedApp();
    const requests = recordRequests(app);
    const ts = Math.floor(app.clock.getWallTimeMs() / SECOND_MS);

    await runCommand(app, "lock");

    expect(requests).toEqual([{ seq: 2, cmd: "lock", args: {}, ts }]);
  });

  it("is pending until its reply", async () => {
    const app = await createConnectedApp();
    const pendingCommands: unknown[] = [];
    app.services.commands.store.subscribe(({ pendingCommand }) =>
      pendingCommands.push(pendingCommand),
    );

    await runCommand(app, "lock");

    expect(pendingCommands).toEqual(["lock", null]);
  });

  it("does not stay pending if a listener throws", async () => {
    const { commands } = (await createConnectedApp()).services;
    commands.events.on("commandStarted", () => {
      throw new Error("listener failed");
    });

    await Promise.allSettled([commands.sendCommand("lock")]);

    expect(commands.isBusy()).toBe(false);
  });

  it("returns the module's rejection code", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.updateCar({ doorsOpen: true });

    const result = await runCommand(app, "lock");

    expect(result).toEqual({ status: "rejected", errorCode: "DOOR_OPEN" });
  });

  it("returns a rejection code that the app does not know", async () => {
    const { clock, result, simulatedModule } =
      await createAppWithPendingUnlock();

    simulatedModule.sendPlaintext('{"seq":2,"ok":false,"err":"VALET_MODE"}');

    expect(await runUntilSettled(clock, result)).toEqual({
      status: "rejected",
      errorCode: "VALET_MODE",
    });
  });

  it("is ignored while another is pending", async () => {
    const app = await createAppWithPendingUnlock();

    const result = await runCommand(app, "lock");
    await app.clock.advanceTime(MINUTE_MS);

    expect(result).toEqual({ status: "notSent", reason: "busy" });
    expect(app.simulatedModule.receivedCommands).not.toContain("lock");
  });

  it("is not queued for a later connection", async () => {
    const app = await createConnectedApp();
    app.link.setInRange(app.simulatedModule.id, false);

    await runCommand(app, "unlock");
    await restoreLink(app, MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("times out after exactly 5 s", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.setSilent(true);
    const startMs = app.clock.getMonotonicTimeMs();

    await runCommand(app, "start");

    expect(app.clock.getMonotonicTimeMs() - startMs).toBe(5 * SECOND_MS);
  });

  it.each<[string, (app: TestApp) => void]>([
    ["the link drops", (app) => app.simulatedModule.gattServer.endConnection()],
    ["Bluetooth is turned off", (app) => app.link.setBluetoothState("off")],
  ])("times out at once when %s", async (_, injectFault) => {
    const app = await createAppWithPendingUnlock();

    injectFault(app);

    expect(await app.result).toEqual({ status: "timeout" });
  });
});

describe("a retry", () => {
  it.each(["lock", "unlock", "lightsFlash"] as const)(
    "follows a timed-out %s once, with a new seq",
    async (cmd) => {
      const app = await createConnectedApp();
      app.simulatedModule.setSilent(true);
      const requests = recordRequests(app);

      await runCommand(app, cmd);

      expect(requests).toMatchObject([
        { cmd, seq: 2 },
        { cmd, seq: 3 },
      ]);
    },
  );

  it.each(["start", "stop"] as const)("never follows %s", async (command) => {
    const app = await createConnectedApp();
    app.simulatedModule.setSilent(true);

    await runCommand(app, command);

    expect(app.simulatedModule.receivedCommands).toEqual([command]);
  });

  it("makes the command succeed if it is answered", async () => {
    const { clock, result, simulatedModule } =
      await createAppWithPendingUnlock();

    simulatedModule.setSilent(false);

    expect(await runUntilSettled(clock, result)).toEqual({ status: "ok" });
  });

  it("is not answered by the late reply to the first attempt", async () => {
    const { clock, result, simulatedModule } =
      await createAppWithPendingUnlock();
    await clock.advanceTime(COMMAND_TIMEOUT_MS);

    simulatedModule.sendPlaintext('{"seq":2,"ok":true}');

    expect(await runUntilSettled(clock, result)).toEqual({ status: "timeout" });
  });

  it("never follows a rejection", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.updateCar({ doorsOpen: true });

    await runCommand(app, "lock");

    expect(app.simulatedModule.receivedCommands).toEqual(["lock"]);
  });

  it("never follows a link drop", async () => {
    const app = await createAppWithPendingUnlock();

    await interruptLink(app);
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.simulatedModule.receivedCommands).toEqual(["unlock"]);
  });
});
