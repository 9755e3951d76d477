import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { Clock } from "@/domain/ports/Clock";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { VehicleRepository } from "@/domain/ports/Repositories";
import type { KeyService } from "@/domain/vehicles/KeyService";
import {
  type LinkRecord,
  VEHICLE_DEFAULTS,
  type Vehicle,
  type VehicleDetails,
} from "@/domain/vehicles/Vehicle";

type VehicleSettings = Pick<
  Vehicle,
  keyof VehicleDetails | keyof typeof VEHICLE_DEFAULTS
>;
type LinkFields = Pick<Vehicle, keyof LinkRecord | "lastSeenAt">;

export interface PairingTarget {
  moduleId: string;
  /** The car on which the owner chose "Pair again". */
  vehicleId?: string;
}

interface Dependencies {
  clock: Clock;
  crashReporter: CrashReporter;
  crypto: CryptoProvider;
  keys: KeyService;
  repository: VehicleRepository;
}

export function selectActiveVehicle({
  vehicles,
}: {
  vehicles: Vehicle[];
}): Vehicle | null {
  return vehicles.find((vehicle) => vehicle.isActive) ?? null;
}

/** The saved vehicles. A change reaches `store` only after it has been written. */
export class VehicleService {
  readonly store = createStore<{ vehicles: Vehicle[] }>(() => ({
    vehicles: [],
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  async loadVehicles(): Promise<void> {
    this.store.setState({
      vehicles: await this.dependencies.repository.listVehicles(),
    });
  }

  getVehicles(): Vehicle[] {
    return this.store.getState().vehicles;
  }

  getVehicle(vehicleId: string): Vehicle | null {
    return this.getVehicles().find(({ id }) => id === vehicleId) ?? null;
  }

  requireVehicle(vehicleId: string): Vehicle {
    const vehicle = this.getVehicle(vehicleId);
    if (vehicle === null) throw new Error(`no vehicle with id ${vehicleId}`);
    return vehicle;
  }

  getActiveVehicle(): Vehicle | null {
    return selectActiveVehicle(this.store.getState());
  }

  /** The saved car that pairing with `target` updates. A module belongs to one car, so it decides first. */
  findPairedVehicle({ moduleId, vehicleId }: PairingTarget): Vehicle | null {
    const moduleOwner = this.getVehicles().find(
      (vehicle) => vehicle.moduleId === moduleId,
    );
    return (
      moduleOwner ??
      (vehicleId === undefined ? null : this.getVehicle(vehicleId))
    );
  }

  /** The row is the commit point: until it is written, the new key is an orphan and the old one stays. */
  savePairing(
    target: PairingTarget,
    details: VehicleDetails,
    key: Uint8Array,
  ): Promise<Vehicle> {
    const { clock, crypto, keys, repository } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      try {
        const now = clock.getWallTimeMs();
        const vehicle: Vehicle = {
          ...(this.findPairedVehicle(target) ?? {
            ...VEHICLE_DEFAULTS,
            id: crypto.generateUuid(),
            createdAt: now,
          }),
          ...details,
          moduleId: target.moduleId,
          keyRef: await keys.addKey(key),
          txCounter: 0,
          rxCounter: 0,
          linkLostAt: null,
          lastSeenAt: now,
          isActive: true,
        };
        await repository.savePairedVehicle(vehicle);
        const vehicles = this.getVehicle(vehicle.id)
          ? this.getVehicles().map((saved) =>
              saved.id === vehicle.id ? vehicle : saved,
            )
          : [...this.getVehicles(), vehicle];
        this.store.setState({
          vehicles: markActiveVehicle(vehicles, vehicle.id),
        });
        return vehicle;
      } finally {
        await this.deleteOrphanKeys();
      }
    });
  }

  updateVehicle(
    vehicleId: string,
    changes: Partial<VehicleSettings>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.dependencies.repository.saveVehicleSettings({
        ...this.requireVehicle(vehicleId),
        ...changes,
      });
      this.patchVehicle(vehicleId, changes);
    });
  }

  /** Updates `store` with fields that the caller persists. */
  setLinkFields(vehicleId: string, changes: Partial<LinkFields>): void {
    this.patchVehicle(vehicleId, changes);
  }

  activateVehicle(vehicleId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.dependencies.repository.activateVehicle(
        this.requireVehicle(vehicleId).id,
      );
      this.store.setState({
        vehicles: markActiveVehicle(this.getVehicles(), vehicleId),
      });
    });
  }

  deleteVehicleKey(vehicleId: string): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.dependencies.keys.deleteKey(this.requireVehicle(vehicleId).keyRef),
    );
  }

  /** The key goes first, so an interruption leaves an unpaired car, never a hidden working key. */
  deleteVehicle(vehicleId: string): Promise<void> {
    const { keys, repository } = this.dependencies;
    const getOtherVehicles = () =>
      this.getVehicles().filter(({ id }) => id !== vehicleId);
    return this.mutex.runExclusive(async () => {
      const { keyRef, isActive } = this.requireVehicle(vehicleId);
      const successorId = isActive
        ? findMostRecentlySeenId(getOtherVehicles())
        : null;
      await keys.deleteKey(keyRef);
      await repository.deleteVehicle(vehicleId, successorId);
      this.store.setState({
        vehicles:
          successorId === null
            ? getOtherVehicles()
            : markActiveVehicle(getOtherVehicles(), successorId),
      });
    });
  }

  /** Finds the cars whose key is missing, and deletes the keys that belong to no car. */
  auditKeys(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await Promise.allSettled(
        this.getVehicles().map(({ keyRef }) =>
          this.dependencies.keys.readKey(keyRef),
        ),
      );
      await this.deleteOrphanKeys();
    });
  }

  /** Never rejects: the next launch tries again. */
  private deleteOrphanKeys(): Promise<void> {
    const { crashReporter, keys } = this.dependencies;
    return keys
      .deleteKeysExcept(this.getVehicles().map(({ keyRef }) => keyRef))
      .catch((error) => crashReporter.reportError(error));
  }

  private patchVehicle(vehicleId: string, changes: Partial<Vehicle>): void {
    this.store.setState({
      vehicles: this.getVehicles().map((vehicle) =>
        vehicle.id === vehicleId ? { ...vehicle, ...changes } : vehicle,
      ),
    });
  }
}

function markActiveVehicle(
  vehicles: Vehicle[],
  activeVehicleId: string,
): Vehicle[] {
  return vehicles.map((vehicle) => ({
    ...vehicle,
    isActive: vehicle.id === activeVehicleId,
  }));
}

function findMostRecentlySeenId(vehicles: Vehicle[]): string | null {
  const [mostRecent] = [...vehicles].sort(
    (left, right) => (right.lastSeenAt ?? 0) - (left.lastSeenAt ?? 0),
  );
  return mostRecent?.id ?? null;
}
