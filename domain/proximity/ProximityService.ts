import { createNanoEvents } from "nanoevents";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { Command } from "@/domain/commands/Command";
import type { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import type { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { PermissionService } from "@/domain/permissions/PermissionService";
import type { Clock } from "@/domain/ports/Clock";
import { classifySignal } from "@/domain/proximity/classifySignal";
import type { ExclusionZoneMonitor } from "@/domain/proximity/ExclusionZoneMonitor";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import {
  INITIAL_PROXIMITY_STATE,
  type ProximityAction,
  type ProximityEvent,
  type ProximityInput,
  type SignalLevel,
} from "@/domain/proximity/ProximityState";
import {
  advanceProximity,
  applyProximityEvent,
  CONNECT_GRACE_MS,
  FAR_DELAY_MS,
  getNextDeadlineMs,
} from "@/domain/proximity/proximityStateMachine";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import { Timer } from "@/domain/time/Timer";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import type { VehicleService } from "@/domain/vehicles/VehicleService";
import type { AutoLockBlocker } from "@/domain/vehicles/VehicleState";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

interface ProximityEvents {
  /** Repeats for as long as the condition holds. */
  autoLockBlocked(vehicleId: string, blocker: AutoLockBlocker): void;
  autoLockFailed(vehicleId: string): void;
}

interface Dependencies {
  bluetooth: BluetoothMonitor;
  clock: Clock;
  commands: CommandDispatcher;
  connection: ConnectionService;
  exclusionZone: ExclusionZoneMonitor;
  permissions: PermissionService;
  signal: SignalMonitor;
  vehicles: VehicleService;
  vehicleStates: VehicleStateService;
}

/** Feeds the proximity state machine for the active vehicle and carries out its actions. */
export class ProximityService {
  readonly events = createNanoEvents<ProximityEvents>();
  private readonly timer: Timer;
  private state = INITIAL_PROXIMITY_STATE;
  /** The pairing that `state` belongs to. Null discards `state`. */
  private keyRef: string | null = null;
  private isSuspended = false;

  constructor(private readonly dependencies: Dependencies) {
    const { bluetooth, commands, connection, vehicleStates } = dependencies;
    const { clock, exclusionZone, permissions, signal, vehicles } =
      dependencies;
    this.timer = new Timer(clock);
    for (const { store } of [exclusionZone, permissions, signal, vehicles])
      store.subscribe(() => this.advanceMachine());
    bluetooth.store.subscribe(({ bluetoothState }) => {
      if (bluetoothState === "on") this.advanceMachine("connectingStarted");
      else this.advanceMachine();
    });
    connection.events.on("connected", (_vehicleId, restoredLinkLostAt) =>
      this.handleConnection(restoredLinkLostAt),
    );
    connection.events.on("disconnected", (_vehicleId, isReleased) => {
      // A disconnection that the app made, as it does to pair, is not a departure.
      if (isReleased) this.keyRef = null;
      this.advanceMachine();
    });
    commands.events.on("commandStarted", (command) =>
      this.handleCommand(command),
    );
    vehicleStates.events.on("frameApplied", ({ locked }, previous) => {
      if (locked && !previous?.locked) this.advanceMachine("carLocked");
      else if (!locked && previous?.locked) this.advanceMachine("carUnlocked");
      else this.advanceMachine();
    });
  }

  /** For calibration, in which the owner walks away on purpose. Due actions follow the resumption. */
  suspendActions(): Unsubscribe {
    this.isSuspended = true;
    return () => {
      this.isSuspended = false;
      this.advanceMachine();
    };
  }

  private handleConnection(restoredLinkLostAt: number | null): void {
    const now = this.dependencies.clock.getWallTimeMs();
    const wasFar =
      restoredLinkLostAt !== null &&
      now - restoredLinkLostAt >= CONNECT_GRACE_MS + FAR_DELAY_MS;
    this.advanceMachine(wasFar ? "restoredWhileFar" : undefined);
  }

  private handleCommand({ command, source }: Command): void {
    if (source !== "manual") return;
    if (command === "lock") this.advanceMachine("manualLock");
    if (command === "unlock") this.advanceMachine("manualUnlock");
  }

  private advanceMachine(event?: ProximityEvent): void {
    const { permissions, vehicles } = this.dependencies;
    const vehicle = vehicles.getActiveVehicle();
    const { location } = permissions.store.getState();
    this.timer.cancelTask();
    if (vehicle === null || !isProximityActive(vehicle, location)) {
      this.keyRef = null;
      return;
    }

    const input = this.readInput(vehicle);
    if (this.keyRef !== vehicle.keyRef) this.resetState(vehicle, input.nowMs);
    if (event) this.state = applyProximityEvent(this.state, event, input.nowMs);
    const { state, action } = advanceProximity(this.state, input);
    this.state = state;

    const deadlineMs = getNextDeadlineMs(state, input.nowMs);
    if (deadlineMs !== null)
      this.timer.scheduleTask(deadlineMs - input.nowMs, () =>
        this.advanceMachine(),
      );
    if (action !== null) void this.performAction(action, vehicle.id);
  }

  private resetState({ keyRef }: Vehicle, nowMs: number): void {
    this.keyRef = keyRef;
    this.state = INITIAL_PROXIMITY_STATE;
    if (this.dependencies.connection.getSession() === null)
      this.state = applyProximityEvent(this.state, "connectingStarted", nowMs);
  }

  private readInput(vehicle: Vehicle): ProximityInput {
    const { clock, commands, exclusionZone, vehicleStates } = this.dependencies;
    return {
      nowMs: clock.getMonotonicTimeMs(),
      signal: this.getSignalLevel(vehicle),
      car: vehicleStates.getLiveState(),
      exclusion: exclusionZone.getExclusionStatus(vehicle),
      canSendCommand: !commands.isBusy() && !this.isSuspended,
    };
  }

  private getSignalLevel(vehicle: Vehicle): SignalLevel {
    const { bluetooth, connection, signal } = this.dependencies;
    if (bluetooth.store.getState().bluetoothState !== "on")
      return "bluetoothOff";
    if (connection.getSession() === null) return "disconnected";
    return classifySignal(signal.store.getState().smoothedRssi, vehicle);
  }

  private async performAction(
    action: ProximityAction,
    vehicleId: string,
  ): Promise<void> {
    if (action.type === "reportBlocked") {
      this.events.emit("autoLockBlocked", vehicleId, action.blocker);
      return;
    }
    const { commands, connection, vehicles } = this.dependencies;
    const isRelock = !this.state.isFar;
    const { status } = await commands.sendCommand(action.type, "proximity");
    if (action.type !== "lock" || status === "ok") return;
    // A link drop is no failure: the module locks the car itself, or the lock is sent again.
    if (connection.getSession() !== null)
      this.events.emit("autoLockFailed", vehicleId);
    else if (isRelock && vehicles.getActiveVehicle()?.id === vehicleId)
      this.advanceMachine("relockInterrupted");
  }
}
