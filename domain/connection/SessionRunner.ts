import type { Emitter } from "nanoevents";
import { SECOND_MS } from "@/core/durations";
import type { ConnectionEvents } from "@/domain/connection/ConnectionState";
import {
  ModuleSession,
  type SessionEndReason,
} from "@/domain/connection/ModuleSession";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { ModuleConnection } from "@/domain/ports/ModuleLink";
import type { VehicleRepository } from "@/domain/ports/Repositories";
import type { EventMessage, StateMessage } from "@/domain/protocol/messages";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";
import type { LinkRecord, Vehicle } from "@/domain/vehicles/Vehicle";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

export interface SessionRunnerDependencies {
  clock: Clock;
  crypto: CryptoProvider;
  events: Emitter<ConnectionEvents>;
  repository: VehicleRepository;
  storage: StorageMonitor;
  vehicles: VehicleService;
  shouldAutoLock(): boolean;
}

/** Runs one vehicle's sessions in turn: keeps its counters and publishes what the module reports. */
export class SessionRunner {
  private session: ModuleSession | null = null;
  private readonly record: LinkRecord;

  constructor(
    private readonly vehicle: Vehicle,
    private readonly dependencies: SessionRunnerDependencies,
  ) {
    const { txCounter, rxCounter, linkLostAt } = vehicle;
    this.record = { txCounter, rxCounter, linkLostAt };
  }

  getSession(): ModuleSession | null {
    return this.session;
  }

  /** Both callbacks run before the matching event is published. */
  runSession(
    connection: ModuleConnection,
    key: Uint8Array,
    onSync: () => void,
    onEnd: (reason: SessionEndReason) => void,
  ): void {
    const { clock, crypto, events, shouldAutoLock, vehicles } =
      this.dependencies;
    const vehicleId = this.vehicle.id;
    const session: ModuleSession = new ModuleSession({
      clock,
      connection,
      counters: this.record,
      crypto,
      key,
      shouldAutoLock,
      persistCounters: () => this.persistRecord(),
      onSync: () => {
        const restoredLinkLostAt = connection.isRestored
          ? this.record.linkLostAt
          : null;
        this.setLinkLostAt(null);
        onSync();
        events.emit("connected", vehicleId, restoredLinkLostAt);
      },
      onReport: (message) =>
        this.publishReport(message, session.isAutoLockEnabled),
      onAutoLockChange: (isEnabled) =>
        events.emit("autoLockChanged", vehicleId, isEnabled),
      onFailedTag: () => events.emit("tagFailed", vehicleId),
      onEnd: (reason) => {
        this.session = null;
        onEnd(reason);
        // A module forgets `autoLock` together with the key.
        if (reason === "unpaired")
          events.emit("autoLockChanged", vehicleId, false);
        if (session.hasSynced) this.publishDisconnection(reason);
        vehicles.setLinkFields(vehicleId, this.record);
      },
    });
    this.session = session;
    session.startSession();
  }

  private publishDisconnection(reason: SessionEndReason): void {
    const { clock, events } = this.dependencies;
    const isReleased = reason === "released" || reason === "unpaired";
    this.setLinkLostAt(reason === "linkLost" ? clock.getWallTimeMs() : null);
    events.emit("disconnected", this.vehicle.id, isReleased);
    if (!isReleased) events.emit("reconnectionAwaited", this.vehicle.id);
  }

  private setLinkLostAt(linkLostAt: number | null): void {
    this.record.linkLostAt = linkLostAt;
    void this.persistRecord();
  }

  private persistRecord(): Promise<void> {
    const { repository, storage } = this.dependencies;
    return storage.trackWrite(
      repository.saveLinkRecord(this.vehicle.keyRef, this.record),
    );
  }

  private publishReport(
    message: StateMessage | EventMessage,
    autoLockEnabled: boolean,
  ): void {
    const { clock, events } = this.dependencies;
    const vehicleId = this.vehicle.id;
    const now = clock.getWallTimeMs();
    if (message.type === "state") {
      events.emit("stateReported", {
        vehicleId,
        message,
        autoLockEnabled,
        at: now,
      });
      return;
    }
    const at =
      message.ts === undefined ? now : Math.min(message.ts * SECOND_MS, now);
    events.emit("eventReported", {
      vehicleId,
      name: message.e,
      seq: message.seq ?? null,
      at,
    });
  }
}
