import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { corruptValue } from "@/dev/module/corruptValue";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import { SYNC_TIMEOUT_MS } from "@/domain/connection/ModuleSession";
import { REJECTION_BACKOFF_MS } from "@/domain/connection/reconnectPolicy";
import { createConnectedApp } from "@/test/createConnectedApp";
import { interruptLink, runCommand } from "@/test/keyActions";
import { SETTLE_MS } from "@/test/launchApp";
import { interceptFrames } from "@/test/linkTraffic";

describe("an UNPAIRED reply", () => {
  it("to sync deletes the key", async () => {
    const { clock, keyStore, simulatedModule } = await createConnectedApp();

    simulatedModule.resetModule();
    await clock.advanceTime(SETTLE_MS);

    expect(keyStore.keys.size).toBe(0);
  });

  it("to a command deletes the key", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.store.setState(({ key }) => ({
      key: null,
      retiredKeys: key ? [key] : [],
    }));

    const result = await runCommand(app, "unlock");

    expect(result).toEqual({ status: "rejected", errorCode: "UNPAIRED" });
    expect(app.keyStore.keys.size).toBe(0);
  });

  it("keeps the car, marked as having no key", async () => {
    const { clock, services, simulatedModule } = await createConnectedApp();

    simulatedModule.resetModule();
    await clock.advanceTime(SETTLE_MS);

    expect(services.keys.store.getState().missingKeyRefs).toEqual([
      services.vehicles.getActiveVehicle()?.keyRef,
    ]);
  });

  it("ends the attempts to connect", async () => {
    const { clock, link, simulatedModule } = await createConnectedApp();
    const connectModule = vi.spyOn(link, "connectModule");

    simulatedModule.resetModule();
    await clock.advanceTime(5 * MINUTE_MS);

    expect(connectModule).toHaveBeenCalledOnce();
  });

  it("withdraws the claim that the car locks itself", async () => {
    const { clock, services, simulatedModule, vehicleId } =
      await createConnectedApp();
    await services.vehicles.updateVehicle(vehicleId, {
      proximityEnabled: true,
    });
    await clock.advanceTime(SETTLE_MS);

    simulatedModule.resetModule();
    await clock.advanceTime(SETTLE_MS);

    expect(
      services.vehicleStates.getVehicleState(vehicleId)?.autoLockEnabled,
    ).toBe(false);
  });

  it("is ignored if no request is in flight", async () => {
    const { clock, keyStore, simulatedModule } = await createConnectedApp();

    simulatedModule.sendPlaintext('{"seq":1,"ok":false,"err":"UNPAIRED"}');
    await clock.advanceTime(SETTLE_MS);

    expect(keyStore.keys.size).toBe(1);
  });

  it("deletes the key later if the secure store fails once", async () => {
    const { clock, keyStore, simulatedModule } = await createConnectedApp();
    vi.spyOn(keyStore, "deleteKey").mockRejectedValueOnce(new Error("locked"));

    simulatedModule.resetModule();
    await clock.advanceTime(REJECTION_BACKOFF_MS + SECOND_MS);

    expect(keyStore.keys.size).toBe(0);
  });
});

async function createAppAfterUnansweredSyncs(syncCount = 3) {
  const app = await createConnectedApp();
  interceptFrames(app, "toModule", () => []);
  await interruptLink(app);
  await app.clock.advanceTime(syncCount * SYNC_TIMEOUT_MS + 2 * SECOND_MS);
  return app;
}

async function createAppAfterFailedTags() {
  const app = await createConnectedApp();
  interceptFrames(app, "toPhone", ({ value }) => [
    { value: corruptValue(value) },
  ]);
  await app.clock.advanceTime(3 * STATE_INTERVAL_MS);
  return app;
}

describe.each([
  ["three unanswered syncs", createAppAfterUnansweredSyncs],
  ["three failed tags", createAppAfterFailedTags],
])("after %s in a row, the app", (_, createRejectedApp) => {
  it("offers to pair again", async () => {
    const { services } = await createRejectedApp();

    const state = services.connection.store.getState();

    expect(state).toEqual({ status: "outOfRange", problem: "keyRejected" });
  });

  it("backs off", async () => {
    const { clock, link } = await createRejectedApp();
    const connectModule = vi.spyOn(link, "connectModule");

    await clock.advanceTime(REJECTION_BACKOFF_MS - 5 * SECOND_MS);

    expect(connectModule).not.toHaveBeenCalled();
  });

  it("keeps the key", async () => {
    const { clock, keyStore } = await createRejectedApp();

    await clock.advanceTime(10 * MINUTE_MS);

    expect(keyStore.keys.size).toBe(1);
  });

  it("recovers by itself once the module answers", async () => {
    const { clock, link, services } = await createRejectedApp();

    link.setInterceptor(null);
    await clock.advanceTime(REJECTION_BACKOFF_MS);

    expect(services.connection.store.getState()).toEqual({
      status: "connected",
      problem: null,
    });
  });

  it("makes a direct attempt at once when the owner retries", async () => {
    const { link, services } = await createRejectedApp();
    const connectModule = vi.spyOn(link, "connectModule");

    services.connection.retryConnection();

    expect(connectModule.mock.calls.map(([, mode]) => mode)).toEqual([
      "direct",
    ]);
  });
});

it("does not count unanswered syncs across a link drop", async () => {
  const app = await createAppAfterUnansweredSyncs(2);

  await interruptLink(app);
  await app.clock.advanceTime(SYNC_TIMEOUT_MS + 2 * SECOND_MS);

  expect(app.services.connection.store.getState().problem).toBeNull();
});
