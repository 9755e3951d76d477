import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";
import { ANDROID_12, IOS } from "@/test/ble/FakeBleConfig";

describe("the manager", () => {
  it("is not created with the link, because that would prompt on iOS", async () => {
    const { manager, clock } = createBlePlxFixture(IOS);

    await clock.advanceTime(MINUTE_MS);

    expect(manager.clientCount).toBe(0);
  });

  it("is created once", async () => {
    const { manager, recordStates, openConnection } = createBlePlxFixture(IOS);

    await recordStates();
    await openConnection();

    expect(manager.clientCount).toBe(1);
  });
});

describe("on iOS", () => {
  it("resolves requestPermission only once the prompt is answered", async () => {
    const { link, clock } = createBlePlxFixture({
      ...IOS,
      unknownStateMs: MINUTE_MS,
    });
    const onResolved = vi.fn(() => clock.getMonotonicTimeMs());

    void link.requestPermission().then(onResolved);
    await clock.advanceTime(2 * MINUTE_MS);

    expect(onResolved).toHaveReturnedWith(MINUTE_MS);
  });

  it("does not report a reset of the Bluetooth stack", async () => {
    const { manager, recordStates } = createBlePlxFixture(IOS);
    const { states } = await recordStates();

    manager.emitState("Resetting");
    manager.emitState("PoweredOn");

    expect(states).toEqual(["on"]);
  });

  it("holds an attempt until the Bluetooth stack has reset", async () => {
    const fixture = createBlePlxFixture(IOS);
    await fixture.recordStates();
    fixture.manager.emitState("Resetting");
    const { result } = fixture.startAttempt();
    await fixture.clock.advanceTime(MINUTE_MS);

    fixture.manager.emitState("PoweredOn");

    await expect(fixture.completeOperation(result)).resolves.toBeDefined();
  });
});

describe("on Android 12 without the permissions", () => {
  async function createUnauthorisedFixture() {
    const fixture = createBlePlxFixture(ANDROID_12);
    fixture.simulatedLink.setBluetoothState("unauthorised");
    return { ...fixture, ...(await fixture.recordStates()) };
  }

  it("reports on before a granted request resolves", async () => {
    const { link, states } = await createUnauthorisedFixture();

    await link.requestPermission();

    expect(states).toEqual(["unauthorised", "on"]);
  });

  it("stays unauthorised after a refused request", async () => {
    const { link, simulatedLink, states } = await createUnauthorisedFixture();
    simulatedLink.setPermissionRefused(true);

    await link.requestPermission();

    expect(states).toEqual(["unauthorised"]);
  });

  it("reports a permission granted in Settings to a new watcher", async () => {
    const { simulatedLink, recordStates } = await createUnauthorisedFixture();
    simulatedLink.setBluetoothState("on");

    const { states } = await recordStates();

    expect(states).toEqual(["on"]);
  });
});
