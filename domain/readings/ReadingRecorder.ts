import { createNanoEvents } from "nanoevents";
import type { AlertKind } from "@/domain/alerts/Alert";
import type { AlertService } from "@/domain/alerts/AlertService";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { Clock } from "@/domain/ports/Clock";
import type { VehicleStateRepository } from "@/domain/ports/Repositories";
import {
  getReadingValue,
  isBooleanReading,
  READING_INTERVAL_MS,
  READING_KINDS,
  type ReadingKind,
} from "@/domain/readings/Reading";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";
import type { VehicleService } from "@/domain/vehicles/VehicleService";
import type { VehicleState } from "@/domain/vehicles/VehicleState";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

const KINDS_STORED_ON_CHANGE = READING_KINDS.filter(isBooleanReading);
const FIELDS_STORED_ON_CHANGE = [
  ...KINDS_STORED_ON_CHANGE,
  "doorsOpen",
  "lightsOn",
  "autoLockEnabled",
] as const;
const READING_KIND_BY_ALERT: Partial<Record<AlertKind, ReadingKind>> = {
  lowBattery: "batteryV",
  highCabinTemp: "interiorTempC",
};

interface Dependencies {
  alerts: AlertService;
  clock: Clock;
  connection: ConnectionService;
  repository: VehicleStateRepository;
  storage: StorageMonitor;
  vehicles: VehicleService;
  vehicleStates: VehicleStateService;
}

/** Persists the vehicle state with its readings: once a minute, and at once when it matters. */
export class ReadingRecorder {
  readonly events = createNanoEvents<{ readingsStored(): void }>();
  private readonly nextSampleTimesMs = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {
    const { alerts, connection, vehicles, vehicleStates } = dependencies;
    vehicleStates.events.on("frameApplied", (state, previous) =>
      this.recordFrame(state, previous),
    );
    vehicleStates.events.on(
      "settingApplied",
      (state) => void this.saveState(state, []),
    );
    connection.events.on("disconnected", (vehicleId) => {
      const state = vehicleStates.getVehicleState(vehicleId);
      if (state === null) return;
      vehicles.setLinkFields(vehicleId, { lastSeenAt: state.updatedAt });
      void this.saveState(state, []);
    });
    alerts.events.on("alertRaised", (alert) => {
      const kind = READING_KIND_BY_ALERT[alert.kind];
      const state = vehicleStates.getVehicleState(alert.vehicleId);
      if (kind !== undefined && state !== null)
        void this.saveState(state, [kind]);
    });
  }

  private recordFrame(
    state: VehicleState,
    previous: VehicleState | null,
  ): void {
    const nowMs = this.dependencies.clock.getMonotonicTimeMs();
    const hasChanged = (field: keyof VehicleState) =>
      state[field] !== previous?.[field];
    if (nowMs >= (this.nextSampleTimesMs.get(state.vehicleId) ?? nowMs)) {
      this.nextSampleTimesMs.set(state.vehicleId, nowMs + READING_INTERVAL_MS);
      void this.saveState(state, READING_KINDS);
    } else if (FIELDS_STORED_ON_CHANGE.some(hasChanged)) {
      void this.saveState(state, KINDS_STORED_ON_CHANGE.filter(hasChanged));
    }
  }

  private async saveState(
    state: VehicleState,
    kinds: readonly ReadingKind[],
  ): Promise<void> {
    const { repository, storage } = this.dependencies;
    const readings = kinds.flatMap((kind) => {
      const value = getReadingValue(state, kind);
      return value === null ? [] : [{ kind, value, at: state.updatedAt }];
    });
    await storage.trackWrite(repository.saveState(state, readings));
    if (readings.length > 0) this.events.emit("readingsStored");
  }
}
