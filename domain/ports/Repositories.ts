import type { Alert } from "@/domain/alerts/Alert";
import type { AlertRule } from "@/domain/alerts/AlertRule";
import type { CommandLogEntry } from "@/domain/commands/Command";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import type {
  Reading,
  ReadingKind,
  ReadingPoint,
} from "@/domain/readings/Reading";
import type { LinkRecord, Vehicle } from "@/domain/vehicles/Vehicle";
import type { VehicleState } from "@/domain/vehicles/VehicleState";

export interface PageCursor {
  at: number;
  rowId: number;
}

/** Items newest first. `nextCursor` is null on the last page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export interface DatabaseLifecycle {
  /** Opens and migrates. After a rejection the file is unchanged and the call can be repeated. */
  openDatabase(): Promise<void>;
  deleteDatabase(): Promise<void>;
}

export interface VehicleRepository {
  listVehicles(): Promise<Vehicle[]>;
  /** Inserts or updates the vehicle, zeroes its counters and activates it, in one transaction. */
  savePairedVehicle(vehicle: Vehicle): Promise<void>;
  /** Writes the fields that the owner can edit. */
  saveVehicleSettings(vehicle: Vehicle): Promise<void>;
  /** Addressed by `keyRef`, so that a late write cannot affect a newer pairing. */
  saveLinkRecord(keyRef: string, record: LinkRecord): Promise<void>;
  activateVehicle(vehicleId: string): Promise<void>;
  /** Deletes the vehicle with its history and activates `successorId`, in one transaction. */
  deleteVehicle(vehicleId: string, successorId: string | null): Promise<void>;
}

export interface VehicleStateRepository {
  listStates(): Promise<VehicleState[]>;
  /** Writes the state, the vehicle's `lastSeenAt` and `readings` in one transaction. */
  saveState(state: VehicleState, readings: Reading[]): Promise<void>;
}

export interface ReadingRepository {
  /** Oldest first, with both bounds included. */
  listReadings(
    vehicleId: string,
    kind: ReadingKind,
    fromAt: number,
    toAt: number,
  ): Promise<ReadingPoint[]>;
  deleteReadingsBefore(at: number): Promise<void>;
}

export interface CommandLogRepository {
  /** Also raises the vehicle's `txCounter` to `entry.seq`, in the same transaction. */
  insertPendingEntry(entry: CommandLogEntry): Promise<void>;
  /** Inserts or updates. */
  saveEntry(entry: CommandLogEntry): Promise<void>;
  markPendingEntriesTimedOut(): Promise<void>;
  listEntries(
    vehicleId: string,
    cursor: PageCursor | null,
  ): Promise<Page<CommandLogEntry>>;
}

export interface AlertRepository {
  /** Inserts the alert, or lists one that was scheduled. */
  saveAlert(alert: Alert): Promise<void>;
  /** A scheduled alert is neither listed nor counted. */
  saveScheduledAlert(alert: Alert): Promise<void>;
  listScheduledAlerts(): Promise<Alert[]>;
  deleteAlert(alertId: string): Promise<void>;
  listAlerts(cursor: PageCursor | null): Promise<Page<Alert>>;
  countUnreadAlerts(maxCount: number): Promise<number>;
  markAlertRead(alertId: string): Promise<void>;
  markAllAlertsRead(): Promise<void>;
}

export interface AlertRuleRepository {
  listRules(): Promise<AlertRule[]>;
  saveRule(rule: AlertRule): Promise<void>;
}

export interface ParkedLocationRepository {
  listLocations(): Promise<ParkedLocation[]>;
  saveLocation(location: ParkedLocation): Promise<void>;
}

export interface Repositories {
  alertRules: AlertRuleRepository;
  alerts: AlertRepository;
  commandLog: CommandLogRepository;
  parkedLocations: ParkedLocationRepository;
  readings: ReadingRepository;
  vehicleStates: VehicleStateRepository;
  vehicles: VehicleRepository;
}
