import { Mutex } from "async-mutex";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

/** The owner's actions that end a connection. Each rejects if its change cannot be saved. */
export class GarageService {
  /** An action checks which car is active only after the previous action has finished. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly vehicles: VehicleService,
    private readonly connection: ConnectionService,
  ) {}

  switchVehicle(vehicleId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isActive(vehicleId)) return;
      await this.connection.runDisconnected(() =>
        this.vehicles.activateVehicle(vehicleId),
      );
    });
  }

  /** Deletes the key and keeps the car with its history. */
  unpairVehicle(vehicleId: string): Promise<void> {
    return this.runWithoutLink(vehicleId, () =>
      this.vehicles.deleteVehicleKey(vehicleId),
    );
  }

  deleteVehicle(vehicleId: string): Promise<void> {
    return this.runWithoutLink(vehicleId, () =>
      this.vehicles.deleteVehicle(vehicleId),
    );
  }

  private runWithoutLink(
    vehicleId: string,
    task: () => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isActive(vehicleId) ? this.connection.runDisconnected(task) : task(),
    );
  }

  private isActive(vehicleId: string): boolean {
    return this.vehicles.getActiveVehicle()?.id === vehicleId;
  }
}
