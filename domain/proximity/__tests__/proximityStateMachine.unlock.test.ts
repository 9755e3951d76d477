import { describe, expect, it } from "vitest";
import { HOUR_MS } from "@/core/durations";
import {
  AT_LOCKED_CAR,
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
} from "@/domain/proximity/proximityStateMachine";

const UNLOCK = { type: "unlock" };

describe("auto-unlock", () => {
  it("is due when the signal becomes strong after the phone was far", () => {
    const machine = createFarMachine();

    const actions = [
      machine.updateInput({ signal: "medium" }),
      machine.updateInput({ signal: "strong" }),
    ];

    expect(actions).toEqual([null, UNLOCK]);
  });

  it("is not armed by less than 10 s of weak signal", () => {
    const machine = new MachineDriver({ signal: "weak", car: LOCKED_CAR });

    const action = machine.advanceTime(FAR_DELAY_MS - 1, AT_LOCKED_CAR);

    expect(action).toBeNull();
  });

  it("is armed by 10 s of disconnection, even if no timer ran", () => {
    const machine = new MachineDriver(DISCONNECTED);

    const action = machine.advanceTime(FAR_DELAY_MS, AT_LOCKED_CAR);

    expect(action).toEqual(UNLOCK);
  });

  it.each([
    [39_999, null],
    [40_000, UNLOCK],
  ])(
    "ignores the first 30 s of a %i ms wait to connect",
    (waitMs, expected) => {
      const machine = new MachineDriver();

      machine.applyEvent("connectingStarted", DISCONNECTED);

      expect(machine.advanceTime(waitMs, AT_LOCKED_CAR)).toEqual(expected);
    },
  );

  it("is not armed by time with Bluetooth off", () => {
    const machine = new MachineDriver(DISCONNECTED);

    machine.updateInput({ signal: "bluetoothOff" });

    expect(machine.advanceTime(HOUR_MS, AT_LOCKED_CAR)).toBeNull();
  });

  it("is disarmed by turning Bluetooth off", () => {
    const machine = createFarMachine();

    machine.updateInput({ signal: "bluetoothOff", car: null });

    expect(machine.updateInput(AT_LOCKED_CAR)).toBeNull();
  });

  it("happens once for each time that the phone was far", () => {
    const machine = createAutoUnlockedMachine();

    machine.applyEvent("carLocked", AT_LOCKED_CAR);

    expect(machine.advanceTime(HOUR_MS)).toBeNull();
  });

  it("is disarmed by a manual lock", () => {
    const machine = createFarMachine();

    machine.applyEvent("manualLock");

    expect(machine.updateInput(AT_LOCKED_CAR)).toBeNull();
  });

  it.each([
    [FAR_DELAY_MS - 1, null],
    [FAR_DELAY_MS, UNLOCK],
  ])("counts only the %i ms since a manual lock", (durationMs, expected) => {
    const machine = new MachineDriver({ signal: "weak", car: LOCKED_CAR });
    machine.advanceTime(FAR_DELAY_MS / 2);

    machine.applyEvent("manualLock");

    expect(machine.advanceTime(durationMs, AT_LOCKED_CAR)).toEqual(expected);
  });

  it("is disarmed by arriving at an unlocked car", () => {
    const machine = createFarMachine();

    machine.updateInput({ signal: "strong", car: UNLOCKED_CAR });

    expect(machine.advanceTime(HOUR_MS, AT_LOCKED_CAR)).toBeNull();
  });

  it("is deferred while a command is pending", () => {
    const machine = createFarMachine();

    const actions = [
      machine.updateInput({ signal: "strong", canSendCommand: false }),
      machine.updateInput({ canSendCommand: true }),
    ];

    expect(actions).toEqual([null, UNLOCK]);
  });

  it.each([
    ["strong", UNLOCK],
    ["medium", null],
  ] as const)(
    "is re-evaluated on a %s signal after the cooldown",
    (signal, expected) => {
      const machine = new MachineDriver({ signal: "weak" });
      machine.advanceTime(FAR_DELAY_MS);

      const actions = [
        machine.advanceTime(COOLDOWN_MS - 1, AT_LOCKED_CAR),
        machine.advanceTime(1, { signal }),
      ];

      expect(actions).toEqual([null, expected]);
    },
  );

  it("is disarmed by arriving in the exclusion zone", () => {
    const machine = createFarMachine();

    const actions = [
      machine.updateInput({ signal: "strong", exclusion: "inside" }),
      machine.updateInput({ exclusion: "outside" }),
    ];

    expect(actions).toEqual([null, null]);
  });

  it("is deferred while the exclusion status is unknown", () => {
    const machine = createFarMachine();

    const actions = [
      machine.updateInput({ signal: "strong", exclusion: "unknown" }),
      machine.updateInput({ exclusion: "outside" }),
    ];

    expect(actions).toEqual([null, UNLOCK]);
  });
});
