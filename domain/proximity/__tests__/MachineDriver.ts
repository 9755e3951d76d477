import {
  INITIAL_PROXIMITY_STATE,
  type ProximityAction,
  type ProximityEvent,
  type ProximityInput,
} from "@/domain/proximity/ProximityState";
import {
  advanceProximity,
  applyProximityEvent,
  FAR_DELAY_MS,
} from "@/domain/proximity/proximityStateMachine";

export const UNLOCKED_CAR = {
  locked: false,
  engineOn: false,
  doorsOpen: false,
};
export const LOCKED_CAR = { ...UNLOCKED_CAR, locked: true };
export const DISCONNECTED = { signal: "disconnected", car: null } as const;
export const AT_LOCKED_CAR = { signal: "strong", car: LOCKED_CAR } as const;

/** Holds the machine's state and input between steps. It starts beside an unlocked car. */
export class MachineDriver {
  state = INITIAL_PROXIMITY_STATE;
  private input: ProximityInput = {
    nowMs: 0,
    signal: "strong",
    car: UNLOCKED_CAR,
    exclusion: "outside",
    canSendCommand: true,
  };

  constructor(changes: Partial<ProximityInput> = {}) {
    this.updateInput(changes);
  }

  updateInput(changes: Partial<ProximityInput>): ProximityAction | null {
    this.input = { ...this.input, ...changes };
    const { state, action } = advanceProximity(this.state, this.input);
    this.state = state;
    return action;
  }

  /** One step, as when timers are suspended: `changes` arrive after `durationMs`. */
  advanceTime(
    durationMs: number,
    changes: Partial<ProximityInput> = {},
  ): ProximityAction | null {
    return this.updateInput({
      ...changes,
      nowMs: this.input.nowMs + durationMs,
    });
  }

  applyEvent(
    event: ProximityEvent,
    changes: Partial<ProximityInput> = {},
  ): void {
    this.state = applyProximityEvent(this.state, event, this.input.nowMs);
    this.updateInput(changes);
  }
}

/** The phone has just become far from a locked car. */
export function createFarMachine(): MachineDriver {
  const machine = new MachineDriver({ signal: "weak", car: LOCKED_CAR });
  machine.advanceTime(FAR_DELAY_MS);
  return machine;
}

/** The car has just been unlocked automatically. */
export function createAutoUnlockedMachine(): MachineDriver {
  const machine = createFarMachine();
  machine.updateInput({ signal: "strong" });
  machine.applyEvent("carUnlocked", { car: UNLOCKED_CAR });
  return machine;
}
