import { setImmediate as flushPromises } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { FakeExpoLocation } from "@/infrastructure/location/__tests__/FakeExpoLocation";
import { createLocationProvider } from "@/infrastructure/location/createLocationProvider";
import { createFrozenClock } from "@/infrastructure/time/__tests__/createFrozenClock";

function createFixture(permission: FakeExpoLocation["permission"] = "always") {
  const location = new FakeExpoLocation();
  location.permission = permission;
  const { clock, systemTime } = createFrozenClock();
  const launchApp = () =>
    createLocationProvider({ location, taskManager: location, clock });

  async function emitPositions(...accuraciesM: number[]) {
    await flushPromises();
    for (const accuracyM of accuraciesM) {
      location.emitPosition(accuracyM);
      await flushPromises();
    }
  }

  return {
    provider: launchApp(),
    listener: vi.fn(),
    location,
    clock,
    systemTime,
    launchApp,
    emitPositions,
  };
}

describe.each([
  ["watchPosition", "whileInUse"],
  ["watchPositionInBackground", "whileInUse"],
  ["watchPositionInBackground", "always"],
] as const)("%s with permission %s", (method, permission) => {
  it("delivers each fix with timers frozen", async () => {
    const { provider, listener, emitPositions } = createFixture(permission);
    provider[method](listener);

    await emitPositions(80, 15);

    expect(listener.mock.calls).toEqual([
      [{ lat: 51.5, lng: -0.12, accuracyM: 80, at: 1000 }],
      [{ lat: 51.5, lng: -0.12, accuracyM: 15, at: 2000 }],
    ]);
  });

  it("drops a position with a negative accuracy", async () => {
    const { provider, listener, emitPositions } = createFixture(permission);
    provider[method](listener);

    await emitPositions(-1);

    expect(listener).not.toHaveBeenCalled();
  });

  it("runs an overdue timeout before it delivers a late fix", async () => {
    const { provider, listener, emitPositions, clock, systemTime } =
      createFixture(permission);
    clock.scheduleTask(2 * MINUTE_MS, provider[method](listener));
    await systemTime.advanceTime(3 * MINUTE_MS);

    await emitPositions(15);

    expect(listener).not.toHaveBeenCalled();
  });

  it("leaves no updates running after an immediate unsubscribe", async () => {
    const { provider, listener, location } = createFixture(permission);
    const unsubscribe = provider[method](listener);

    unsubscribe();
    await flushPromises();

    expect([
      ...location.positionWatchers,
      ...location.registeredTasks,
      ...location.pendingRequests,
    ]).toEqual([]);
  });
});

describe("the parked-position task", () => {
  it("is stopped at launch if a killed process left it registered", async () => {
    const { provider, listener, location, launchApp } = createFixture();
    provider.watchPositionInBackground(listener);
    await flushPromises();

    launchApp();
    await flushPromises();

    expect(location.registeredTasks.size).toBe(0);
  });

  it("keeps running when a replaced listener unsubscribes", async () => {
    const { provider, listener, emitPositions } = createFixture();
    const unsubscribeReplaced = provider.watchPositionInBackground(vi.fn());
    provider.watchPositionInBackground(listener);

    unsubscribeReplaced();
    await emitPositions(15);

    expect(listener).toHaveBeenCalledOnce();
  });

  it("restarts directly after a stop", async () => {
    const { provider, listener, emitPositions } = createFixture();
    const unsubscribe = provider.watchPositionInBackground(vi.fn());
    await flushPromises();

    unsubscribe();
    provider.watchPositionInBackground(listener);
    await emitPositions(15);

    expect(listener).toHaveBeenCalledOnce();
  });

  it("leaves one event unfinished, so that Android runs timers", async () => {
    const { provider, listener, location, emitPositions } = createFixture();
    provider.watchPositionInBackground(listener);

    await emitPositions(80, 70, 60);

    expect(location.unfinishedEventCount).toBe(1);
  });

  it("finishes its events on unsubscribe", async () => {
    const { provider, listener, location, emitPositions } = createFixture();
    const unsubscribe = provider.watchPositionInBackground(listener);
    await emitPositions(80);

    unsubscribe();
    await flushPromises();

    expect(location.unfinishedEventCount).toBe(0);
  });
});

describe("without permission", () => {
  it.each([
    "watchPosition",
    "watchPositionInBackground",
    "watchHeading",
  ] as const)("%s delivers nothing", async (method) => {
    const { provider, listener, emitPositions } = createFixture("none");
    provider[method](listener);

    await emitPositions(15);

    expect(listener).not.toHaveBeenCalled();
  });

  it("has no last known fix", async () => {
    const { provider } = createFixture("none");

    const fix = await provider.getLastKnownFix(MINUTE_MS);

    expect(fix).toBeNull();
  });
});

describe("watchHeading", () => {
  it.each([
    [92, 92],
    [-1, 90],
  ])(
    "maps trueHeading %i with magHeading 90 to %i",
    async (trueHeading, expectedDeg) => {
      const { provider, listener, location } = createFixture();
      provider.watchHeading(listener);
      await flushPromises();

      for (const callback of location.headingWatchers)
        callback({ trueHeading, magHeading: 90, accuracy: 3 });

      expect(listener).toHaveBeenCalledWith(expectedDeg);
    },
  );
});
