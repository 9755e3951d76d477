import { assert, describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import {
  COOLDOWN_MS,
  FAR_DELAY_MS,
  RELOCK_DELAY_MS,
} from "@/domain/proximity/proximityStateMachine";
import { reportCarState } from "@/test/alertActions";
import {
  ARRIVAL_MS,
  createProximityApp,
  holdSignal,
  RSSI,
  simulateReturnToCar,
} from "@/test/createProximityApp";
import { dropLink, interruptLink, restoreLink } from "@/test/keyActions";

describe("an interrupted re-lock", () => {
  it("is repeated after a STALE rejection", async () => {
    const app = await createProximityApp({ locked: true });
    await simulateReturnToCar(app);

    app.clock.setWallTime(app.clock.getWallTimeMs() + MINUTE_MS);
    await holdSignal(app, RSSI.medium, RELOCK_DELAY_MS + COOLDOWN_MS);

    expect(app.simulatedModule.executedCommands).toMatchObject([
      { cmd: "unlock" },
      { cmd: "lock" },
    ]);
  });

  it("is repeated after a brief link drop", async () => {
    const app = await createProximityApp({ locked: true });
    await simulateReturnToCar(app);
    app.simulatedModule.setSilent(true);
    await holdSignal(app, RSSI.medium, RELOCK_DELAY_MS);
    app.simulatedModule.setSilent(false);

    await interruptLink(app);
    await app.clock.advanceTime(COOLDOWN_MS);

    expect(app.simulatedModule.executedCommands).toMatchObject([
      { cmd: "unlock" },
      { cmd: "lock" },
    ]);
  });
});

describe("no unlock follows", () => {
  it("a link drop that ends just before the phone is far", async () => {
    const app = await createProximityApp({ locked: true });

    await dropLink(app, FAR_DELAY_MS - SECOND_MS / 2);
    await restoreLink(app);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("failed RSSI reads after a brief link drop", async () => {
    const app = await createProximityApp({ locked: true });
    await interruptLink(app);
    const session = app.services.connection.getSession();
    assert(session);

    const readRssi = vi.spyOn(session, "readRssi").mockResolvedValue(null);
    await app.clock.advanceTime(FAR_DELAY_MS + SECOND_MS);
    readRssi.mockRestore();
    await app.clock.advanceTime(ARRIVAL_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("an arrival at which the owner has already used the fob", async () => {
    const app = await createProximityApp({ locked: true });
    await holdSignal(app, RSSI.outOfRange, MINUTE_MS);
    await holdSignal(app, RSSI.medium, ARRIVAL_MS);
    await reportCarState(app, { locked: false });
    await reportCarState(app, { locked: true });

    await holdSignal(app, RSSI.strong, ARRIVAL_MS);

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });
});
