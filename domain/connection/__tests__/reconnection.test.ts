import { describe, expect, it, vi } from "vitest";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/core/durations";
import { IDLE_TIMEOUT_MS } from "@/domain/connection/ModuleSession";
import { MAX_BACKOFF_MS } from "@/domain/connection/reconnectPolicy";
import { LinkError } from "@/domain/ports/ModuleLink";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  dropLink,
  getLinkStatus,
  interruptLink,
  recordLinkStatuses,
  restoreLink,
  runCommand,
} from "@/test/keyActions";
import {
  recreateApp,
  restartApp,
  SETTLE_MS,
  type TestApp,
} from "@/test/launchApp";
import { interceptFrames } from "@/test/linkTraffic";

/** Returns the changes of the badge in the first five minutes of a new process. */
async function recordStatusesAfterRestart(app: TestApp) {
  const nextApp = recreateApp(app);
  const statuses = recordLinkStatuses(nextApp);
  await nextApp.services.startup.startApp();
  await nextApp.clock.advanceTime(5 * MINUTE_MS);
  return statuses;
}

describe("reconnecting", () => {
  it("makes the key work again after a restart", async () => {
    const app = await createConnectedApp();

    const restartedApp = await restartApp(app);

    expect(await runCommand(restartedApp, "lock")).toEqual({ status: "ok" });
  });

  it("succeeds when the car returns after a week", async () => {
    const app = await createConnectedApp();
    await dropLink(app, 7 * DAY_MS);

    await restoreLink(app, SETTLE_MS);

    expect(getLinkStatus(app)).toBe("connected");
  });

  it("waits for an absent car with one pending connection", async () => {
    const { clock, link, simulatedModule } = await createConnectedApp();
    const connectModule = vi.spyOn(link, "connectModule");

    link.setInRange(simulatedModule.id, false);
    await clock.advanceTime(DAY_MS);

    expect(connectModule.mock.calls.map(([, mode]) => mode)).toEqual([
      "pending",
    ]);
  });

  it("makes a direct attempt when the app is opened", async () => {
    const { link, phone, simulatedModule } = await createConnectedApp();
    phone.store.setState({ isForeground: false });
    link.setInRange(simulatedModule.id, false);
    const connectModule = vi.spyOn(link, "connectModule");

    phone.store.setState({ isForeground: true });

    expect(connectModule.mock.lastCall?.[1]).toBe("direct");
  });

  it("succeeds within the longest backoff after any number of failures", async () => {
    const app = await createConnectedApp();
    const connectModule = vi
      .spyOn(app.link, "connectModule")
      .mockRejectedValue(new LinkError("connectionFailed"));
    await interruptLink(app);
    await app.clock.advanceTime(120 * MINUTE_MS);

    connectModule.mockRestore();
    await app.clock.advanceTime(MAX_BACKOFF_MS + SETTLE_MS);

    expect(getLinkStatus(app)).toBe("connected");
  });
});

describe("the link badge", () => {
  it("shows each step of a reconnection once", async () => {
    const app = await createConnectedApp();
    const statuses = recordLinkStatuses(app);

    await interruptLink(app);

    expect(statuses).toEqual(["outOfRange", "connecting", "connected"]);
  });

  it("settles on Out of range if the car is absent at launch", async () => {
    const app = await createConnectedApp();
    app.link.setInRange(app.simulatedModule.id, false);

    const statuses = await recordStatusesAfterRestart(app);

    expect(statuses).toEqual(["connecting", "outOfRange"]);
  });

  it("stays on Connecting through one failed attempt", async () => {
    const app = await createConnectedApp();
    vi.spyOn(app.link, "connectModule").mockRejectedValueOnce(
      new LinkError("connectionFailed"),
    );

    const statuses = await recordStatusesAfterRestart(app);

    expect(statuses).toEqual(["connecting", "connected"]);
  });

  it("does not flicker while every attempt fails", async () => {
    const app = await createConnectedApp();
    vi.spyOn(app.link, "connectModule").mockRejectedValue(
      new LinkError("connectionFailed"),
    );

    const statuses = await recordStatusesAfterRestart(app);

    expect(statuses).toEqual(["connecting", "outOfRange"]);
  });

  it("does not flicker while every sync is unanswered", async () => {
    const app = await createConnectedApp();
    interceptFrames(app, "toModule", () => []);

    const statuses = await recordStatusesAfterRestart(app);

    expect(statuses).toEqual(["connecting", "outOfRange"]);
  });

  it("never shows Connecting for a car that was unpaired", async () => {
    const app = await createConnectedApp();
    const statuses = recordLinkStatuses(app);

    await app.services.garage.unpairVehicle(app.vehicleId);
    app.services.connection.retryConnection();

    expect(statuses).toEqual(["outOfRange"]);
  });
});

describe("the watchdog", () => {
  it("keeps a link on which state frames arrive", async () => {
    const app = await createConnectedApp();
    const statuses = recordLinkStatuses(app);

    await app.clock.advanceTime(10 * IDLE_TIMEOUT_MS);

    expect(statuses).toEqual([]);
  });

  it("tolerates 14 s without a frame", async () => {
    const app = await createConnectedApp();
    interceptFrames(app, "toPhone", () => []);

    await app.clock.advanceTime(IDLE_TIMEOUT_MS - SECOND_MS);

    expect(getLinkStatus(app)).toBe("connected");
  });

  it.each([
    ["no value", []],
    ["only wake-up notifications", [{ value: Uint8Array.of(0x02) }]],
  ])("reconnects after 15 s with %s", async (_, deliveries) => {
    const app = await createConnectedApp();
    interceptFrames(app, "toPhone", () => deliveries);

    await app.clock.advanceTime(IDLE_TIMEOUT_MS);

    expect(getLinkStatus(app)).toBe("connecting");
  });

  it("waits for a pending command", async () => {
    const app = await createConnectedApp();
    interceptFrames(app, "toPhone", () => []);
    await app.clock.advanceTime(IDLE_TIMEOUT_MS - SECOND_MS);

    interceptFrames(app, "toPhone", ({ value }) => [
      { value, delayMs: 3 * SECOND_MS },
    ]);
    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "ok" });
  });
});
