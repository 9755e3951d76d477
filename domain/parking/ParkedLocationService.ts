import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { noteSchema } from "@/domain/parking/noteSchema";
import {
  applyParkingFix,
  type ParkedLocation,
  type ParkingTrigger,
} from "@/domain/parking/ParkedLocation";
import type { LocationFix } from "@/domain/ports/LocationProvider";
import type { ParkedLocationRepository } from "@/domain/ports/Repositories";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";

/** The saved position of each vehicle. */
export class ParkedLocationService {
  readonly store = createStore<{ locations: Record<string, ParkedLocation> }>(
    () => ({ locations: {} }),
  );
  private readonly mutex = new Mutex();

  constructor(
    private readonly repository: ParkedLocationRepository,
    private readonly storage: StorageMonitor,
  ) {}

  async loadLocations(): Promise<void> {
    for (const location of await this.repository.listLocations())
      this.setLocation(location);
  }

  getLocation(vehicleId: string): ParkedLocation | null {
    return this.store.getState().locations[vehicleId] ?? null;
  }

  recordFix(
    vehicleId: string,
    fix: LocationFix,
    trigger: ParkingTrigger,
  ): void {
    const saved = this.getLocation(vehicleId);
    const location = applyParkingFix(saved, vehicleId, fix, trigger);
    if (location !== saved) this.recordLocation(location);
  }

  recordEngineRunning(vehicleId: string): void {
    const saved = this.getLocation(vehicleId);
    if (saved === null || saved.isNoteOutdated) return;
    this.recordLocation({ ...saved, mayHaveMoved: true, isNoteOutdated: true });
  }

  /** Trims `text`. Rejects, and changes nothing, if it is too long or cannot be saved. */
  async saveNote(vehicleId: string, text: string): Promise<void> {
    const { note } = noteSchema.validateSync({ note: text });
    const getLocationWithNote = () => ({
      ...this.requireLocation(vehicleId),
      note,
      isNoteOutdated: false,
    });
    await this.mutex.runExclusive(async () => {
      await this.repository.saveLocation(getLocationWithNote());
      this.setLocation(getLocationWithNote());
    });
  }

  /** Takes effect before it is saved, so that the car can be found even with a full disk. */
  private recordLocation(location: ParkedLocation): void {
    this.setLocation(location);
    void this.storage.trackWrite(
      this.mutex.runExclusive(() =>
        this.repository.saveLocation(this.requireLocation(location.vehicleId)),
      ),
    );
  }

  private requireLocation(vehicleId: string): ParkedLocation {
    const location = this.getLocation(vehicleId);
    if (location === null)
      throw new Error(`no parked location for vehicle ${vehicleId}`);
    return location;
  }

  private setLocation(location: ParkedLocation): void {
    this.store.setState(({ locations }) => ({
      locations: { ...locations, [location.vehicleId]: location },
    }));
  }
}
