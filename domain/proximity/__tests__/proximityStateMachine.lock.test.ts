import { describe, expect, it } from "vitest";
import { HOUR_MS } from "@/core/durations";
import {
  createAutoUnlockedMachine,
  createFarMachine,
  DISCONNECTED,
  LOCKED_CAR,
  MachineDriver,
  UNLOCKED_CAR,
} from "@/domain/proximity/__tests__/MachineDriver";
import {
  COOLDOWN_MS,
  FAR_DELAY_MS,
  getNextDeadlineMs,
  RELOCK_DELAY_MS,
} from "@/domain/proximity/proximityStateMachine";

const LOCK = { type: "lock" };

/** The actions 1 ms before `delayMs` has passed, and when it has. */
function listBoundaryActions(machine: MachineDriver, delayMs: number) {
  return [machine.advanceTime(delayMs - 1), machine.advanceTime(1)];
}

describe("auto-lock", () => {
  it("is due after 10 s of weak signal", () => {
    const machine = new MachineDriver({ signal: "weak" });

    const actions = listBoundaryActions(machine, 10_000);

    expect(actions).toEqual([null, LOCK]);
  });

  it("restarts the 10 s when the signal recovers", () => {
    const machine = new MachineDriver({ signal: "weak" });

    machine.advanceTime(FAR_DELAY_MS - 1, { signal: "medium" });
    machine.updateInput({ signal: "weak" });

    expect(listBoundaryActions(machine, FAR_DELAY_MS)).toEqual([null, LOCK]);
  });

  it("keeps counting across a reconnection at the edge of range", () => {
    const machine = new MachineDriver({ signal: "weak" });

    machine.advanceTime(3000, DISCONNECTED);
    machine.advanceTime(3000, { signal: "unknown", car: UNLOCKED_CAR });

    expect(machine.advanceTime(4000, { signal: "weak" })).toEqual(LOCK);
  });

  it("is never due between the thresholds", () => {
    const machine = new MachineDriver({ signal: "medium" });

    const action = machine.advanceTime(HOUR_MS);

    expect(action).toBeNull();
  });

  it("waits for a measurement after a long disconnection", () => {
    const machine = new MachineDriver(DISCONNECTED);

    const action = machine.advanceTime(HOUR_MS, {
      signal: "unknown",
      car: UNLOCKED_CAR,
    });

    expect(action).toBeNull();
  });

  it.each([
    ["engineOn", { engineOn: true }],
    ["doorOpen", { doorsOpen: true }],
  ])("is blocked by %s", (blocker, changes) => {
    const car = { ...UNLOCKED_CAR, ...changes };
    const machine = new MachineDriver({ signal: "weak", car });

    const action = machine.advanceTime(FAR_DELAY_MS);

    expect(action).toEqual({ type: "reportBlocked", blocker });
  });

  it("is due as soon as the blocker clears", () => {
    const car = { ...UNLOCKED_CAR, doorsOpen: true };
    const machine = new MachineDriver({ signal: "weak", car });
    machine.advanceTime(FAR_DELAY_MS);

    const action = machine.updateInput({ car: UNLOCKED_CAR });

    expect(action).toEqual(LOCK);
  });

  it("is deferred while a command is pending", () => {
    const machine = new MachineDriver({ signal: "weak" });

    const actions = [
      machine.advanceTime(FAR_DELAY_MS, { canSendCommand: false }),
      machine.updateInput({ canSendCommand: true }),
    ];

    expect(actions).toEqual([null, LOCK]);
  });

  it("is deferred for 30 s after an auto-unlock", () => {
    const machine = createAutoUnlockedMachine();

    machine.updateInput({ signal: "weak" });

    expect(listBoundaryActions(machine, 30_000)).toEqual([null, LOCK]);
  });

  it("is repeated after the cooldown if the car stayed unlocked", () => {
    const machine = new MachineDriver({ signal: "weak" });

    machine.advanceTime(FAR_DELAY_MS);

    expect(listBoundaryActions(machine, COOLDOWN_MS)).toEqual([null, LOCK]);
  });

  it.each(["manualUnlock", "carUnlocked"] as const)(
    "is deferred for a cooldown after %s while far",
    (event) => {
      const machine = createFarMachine();

      machine.applyEvent(event, { car: UNLOCKED_CAR });

      expect(listBoundaryActions(machine, COOLDOWN_MS)).toEqual([null, LOCK]);
    },
  );

  it("has no cooldown after a manual unlock beside the car", () => {
    const machine = new MachineDriver({ car: LOCKED_CAR });

    machine.applyEvent("manualUnlock", { signal: "weak", car: UNLOCKED_CAR });

    expect(machine.advanceTime(FAR_DELAY_MS)).toEqual(LOCK);
  });
});

describe("re-lock", () => {
  it("is due 60 s after an unused auto-unlock", () => {
    const machine = createAutoUnlockedMachine();

    const actions = listBoundaryActions(machine, 60_000);

    expect(actions).toEqual([null, LOCK]);
  });

  it.each(["doorsOpen", "engineOn"])("is cancelled by %s", (field) => {
    const machine = createAutoUnlockedMachine();

    machine.updateInput({ car: { ...UNLOCKED_CAR, [field]: true } });
    machine.updateInput({ car: UNLOCKED_CAR });

    expect(machine.advanceTime(RELOCK_DELAY_MS)).toBeNull();
  });

  it.each(["manualUnlock", "carLocked"] as const)(
    "is cancelled by %s",
    (event) => {
      const machine = createAutoUnlockedMachine();

      machine.applyEvent(event);

      expect(machine.advanceTime(RELOCK_DELAY_MS)).toBeNull();
    },
  );

  it("is attempted only once", () => {
    const machine = createAutoUnlockedMachine();

    machine.advanceTime(RELOCK_DELAY_MS);

    expect(machine.advanceTime(COOLDOWN_MS)).toBeNull();
  });

  it("expires if the auto-unlock failed", () => {
    const machine = createFarMachine();
    machine.updateInput({ signal: "strong" });

    machine.advanceTime(RELOCK_DELAY_MS);

    expect(machine.updateInput({ car: UNLOCKED_CAR })).toBeNull();
  });
});

describe("getNextDeadlineMs", () => {
  it.each([
    [FAR_DELAY_MS, FAR_DELAY_MS + COOLDOWN_MS],
    [FAR_DELAY_MS + COOLDOWN_MS, FAR_DELAY_MS + RELOCK_DELAY_MS],
    [FAR_DELAY_MS + RELOCK_DELAY_MS, null],
  ])("returns the earliest deadline after %i ms", (nowMs, expectedMs) => {
    const { state } = createAutoUnlockedMachine();

    const deadlineMs = getNextDeadlineMs(state, nowMs);

    expect(deadlineMs).toBe(expectedMs);
  });
});
