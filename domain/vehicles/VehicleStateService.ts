import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import type { CommandName } from "@/domain/commands/Command";
import type { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { VehicleStateRepository } from "@/domain/ports/Repositories";
import {
  applyStateReport,
  type StateReport,
  type VehicleState,
} from "@/domain/vehicles/VehicleState";

const COMMAND_EFFECTS: Partial<Record<CommandName, Partial<VehicleState>>> = {
  lock: { locked: true },
  unlock: { locked: false },
  start: { engineOn: true },
  stop: { engineOn: false },
};

interface VehicleStateEvents {
  /** `previous` is the preceding frame of the same connection, or null for its first. */
  frameApplied(state: VehicleState, previous: VehicleState | null): void;
  /** A setting that state frames do not carry has changed. */
  settingApplied(state: VehicleState): void;
}

interface Dependencies {
  commands: CommandDispatcher;
  connection: ConnectionService;
  repository: VehicleStateRepository;
}

/** The last known state of each vehicle. */
export class VehicleStateService {
  readonly store = createStore<{ states: Record<string, VehicleState> }>(
    () => ({ states: {} }),
  );
  readonly events = createNanoEvents<VehicleStateEvents>();
  private liveVehicleId: string | null = null;
  /** By vehicle id: the effects of the commands acknowledged since its last state frame. */
  private readonly unreportedChanges = new Map<string, Partial<VehicleState>>();

  constructor(private readonly dependencies: Dependencies) {
    const { commands, connection } = dependencies;
    connection.events.on("stateReported", (report) => this.applyReport(report));
    connection.events.on("disconnected", () => {
      this.liveVehicleId = null;
    });
    commands.events.on("commandFinished", ({ vehicleId, command }, outcome) => {
      if (outcome.status !== "ok") return;
      this.unreportedChanges.set(vehicleId, {
        ...this.unreportedChanges.get(vehicleId),
        ...COMMAND_EFFECTS[command],
      });
    });
    commands.events.on("climateAcknowledged", (vehicleId, setting) => {
      this.applySetting(vehicleId, {
        ...setting,
        climateOn: setting.fanLevel > 0,
      });
    });
    connection.events.on("autoLockChanged", (vehicleId, autoLockEnabled) => {
      this.applySetting(vehicleId, { autoLockEnabled });
    });
  }

  async loadStates(): Promise<void> {
    for (const state of await this.dependencies.repository.listStates())
      this.setVehicleState(state);
  }

  getVehicleState(vehicleId: string): VehicleState | null {
    return this.store.getState().states[vehicleId] ?? null;
  }

  /** The state reported on the open connection, or null. */
  getLiveState(): VehicleState | null {
    return this.liveVehicleId === null
      ? null
      : this.getVehicleState(this.liveVehicleId);
  }

  /** For decisions at a link drop, which can fall between a reply and its state frame. Not for display. */
  getExpectedState(vehicleId: string): VehicleState | null {
    const state = this.getVehicleState(vehicleId);
    return state && { ...state, ...this.unreportedChanges.get(vehicleId) };
  }

  private applyReport(report: StateReport): void {
    const previous = this.getLiveState();
    const state = applyStateReport(
      this.getVehicleState(report.vehicleId),
      report,
    );
    this.liveVehicleId = report.vehicleId;
    this.unreportedChanges.delete(report.vehicleId);
    this.setVehicleState(state);
    this.events.emit("frameApplied", state, previous);
  }

  private applySetting(
    vehicleId: string,
    changes: Partial<VehicleState>,
  ): void {
    const previous = this.getVehicleState(vehicleId);
    if (previous === null) return;
    const state = { ...previous, ...changes };
    this.setVehicleState(state);
    this.events.emit("settingApplied", state);
  }

  private setVehicleState(state: VehicleState): void {
    this.store.setState(({ states }) => ({
      states: { ...states, [state.vehicleId]: state },
    }));
  }
}
