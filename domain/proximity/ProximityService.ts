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
  advanceProximity,
  applyBluetoothOn,
  applyCarLocked,
  applyCarUnlocked,
  applyManualLock,
  applyManualUnlock,
  applyRestoredConnection,
  createProximityState,
  getNextDeadlineMs,
  type ProximityAction,
  type ProximityState,
  type SignalLevel,
} from "@/domain/proximity/proximityStateMachine";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import { Timer } from "@/domain/time/Timer";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import type { VehicleService } from "@/domain/vehicles/VehicleService";
import {
  type AutoLockBlocker,
  getAutoLockBlocker,
} from "@/domain/vehicles/VehicleState";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

type ApplyEvent = (state: ProximityState, nowMs: number) => ProximityState;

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
  /** Null while proximity mode is off. Each pairing of each car starts from a new state. */
  private machine: {
    keyRef: string;
    state: ProximityState;
    signal: SignalLevel;
  } | null = null;
  private isSuspended = false;

  constructor(private readonly dependencies: Dependencies) {
    const {
      bluetooth,
      clock,
      commands,
      connection,
      permissions,
      signal,
      vehicles,
      vehicleStates,
    } = dependencies;
    this.timer = new Timer(clock);
    const advanceMachine = () => this.advanceMachine();
    for (const { store } of [permissions, signal, vehicles])
      store.subscribe(advanceMachine);
    bluetooth.store.subscribe(({ bluetoothState }) =>
      this.advanceMachine(
        bluetoothState === "on" ? applyBluetoothOn : undefined,
      ),
    );
    connection.events.on("connected", (_vehicleId, restoredLinkLostAt) =>
      this.handleConnection(restoredLinkLostAt),
    );
    commands.events.on("commandStarted", (command) =>
      this.handleCommand(command),
    );
    vehicleStates.events.on("frameApplied", ({ locked }, previous) => {
      if (previous === null || previous.locked === locked)
        this.advanceMachine();
      else this.advanceMachine(locked ? applyCarLocked : applyCarUnlocked);
    });
  }

  /** For calibration, in which the owner walks away and back on purpose. */
  suspendActions(): Unsubscribe {
    this.isSuspended = true;
    this.advanceMachine();
    return () => {
      this.isSuspended = false;
      this.advanceMachine();
    };
  }

  private handleConnection(restoredLinkLostAt: number | null): void {
    const now = this.dependencies.clock.getWallTimeMs();
    const disconnectedMs = now - (restoredLinkLostAt ?? now);
    this.advanceMachine((state) =>
      applyRestoredConnection(state, disconnectedMs),
    );
  }

  private handleCommand({ command, source }: Command): void {
    if (source !== "manual") return;
    if (command === "lock") this.advanceMachine(applyManualLock);
    if (command === "unlock") this.advanceMachine(applyManualUnlock);
  }

  private advanceMachine(applyEvent: ApplyEvent = (state) => state): void {
    const {
      clock,
      commands,
      exclusionZone,
      permissions,
      vehicles,
      vehicleStates,
    } = this.dependencies;
    const vehicle = vehicles.getActiveVehicle();
    this.timer.cancelTask();
    if (
      vehicle === null ||
      this.isSuspended ||
      !isProximityActive(vehicle, permissions.store.getState().location)
    ) {
      this.machine = null;
      return;
    }

    const nowMs = clock.getMonotonicTimeMs();
    const previous =
      this.machine?.keyRef === vehicle.keyRef ? this.machine : null;
    const signal = this.getSignalLevel(vehicle);
    if (
      signal === "strong" &&
      previous?.signal !== "strong" &&
      vehicle.exclusionZone !== null
    ) {
      void exclusionZone
        .refreshPhonePosition()
        .then(() => this.advanceMachine());
    }
    const { state, action } = advanceProximity(
      applyEvent(previous?.state ?? createProximityState(nowMs), nowMs),
      {
        nowMs,
        signal,
        car: vehicleStates.getLiveState(),
        exclusion: exclusionZone.getExclusionStatus(vehicle),
        isCommandPending: commands.isBusy(),
      },
    );
    this.machine = { keyRef: vehicle.keyRef, state, signal };

    const deadlineMs = getNextDeadlineMs(state, nowMs);
    if (deadlineMs !== null)
      this.timer.scheduleTask(deadlineMs - nowMs, () => this.advanceMachine());
    if (action !== null) void this.performAction(action, vehicle.id);
  }

  private getSignalLevel(vehicle: Vehicle): SignalLevel {
    const { bluetooth, connection, signal } = this.dependencies;
    if (bluetooth.store.getState().bluetoothState !== "on")
      return "bluetoothOff";
    if (connection.getSession() === null) return "disconnected";
    const { smoothedRssi } = signal.store.getState();
    return smoothedRssi === null
      ? "unknown"
      : classifySignal(smoothedRssi, vehicle);
  }

  private async performAction(
    action: ProximityAction,
    vehicleId: string,
  ): Promise<void> {
    const { commands, connection, vehicleStates } = this.dependencies;
    if (action === "reportBlocked") {
      const car = vehicleStates.getLiveState();
      const blocker = car && getAutoLockBlocker(car);
      if (blocker !== null)
        this.events.emit("autoLockBlocked", vehicleId, blocker);
      return;
    }
    const result = await commands.sendCommand(action, "proximity");
    // After a link drop the module locks the car itself, so that is not a failure.
    const hasFailed =
      result.status !== "ok" && connection.getSession() !== null;
    if (action === "lock" && hasFailed)
      this.events.emit("autoLockFailed", vehicleId);
  }
}
