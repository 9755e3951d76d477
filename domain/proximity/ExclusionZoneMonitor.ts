import { getDistance } from "geolib";
import { createStore } from "zustand/vanilla";
import { HOUR_MS } from "@/core/durations";
import type { ParkedLocationService } from "@/domain/parking/ParkedLocationService";
import type {
  Coordinates,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import { classifySignal } from "@/domain/proximity/classifySignal";
import type { ExclusionStatus } from "@/domain/proximity/ProximityState";
import type { SignalMonitor } from "@/domain/proximity/SignalMonitor";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

export const EXCLUSION_RADIUS_M = 100;
/** Long enough to cover a night at home in which the OS takes no new fix. */
const MAX_PHONE_FIX_AGE_MS = 24 * HOUR_MS;

/** `idle` while the phone is not near a car that has an exclusion zone. */
type PhonePosition =
  | { status: "idle" | "loading" }
  | { status: "loaded"; position: Coordinates | null };

interface Dependencies {
  location: LocationProvider;
  parking: ParkedLocationService;
  signal: SignalMonitor;
  vehicles: VehicleService;
}

/** "Don't unlock at home". It reads the OS's cached position on each arrival, so it never waits for GPS. */
export class ExclusionZoneMonitor {
  readonly store = createStore<PhonePosition>(() => ({ status: "idle" }));

  constructor(private readonly dependencies: Dependencies) {
    for (const { store } of [dependencies.signal, dependencies.vehicles])
      store.subscribe(() => this.updatePhonePosition());
  }

  getExclusionStatus({ id, exclusionZone }: Vehicle): ExclusionStatus {
    if (exclusionZone === null) return "outside";
    const isInside = (position: Coordinates | null) =>
      position !== null &&
      getDistance(position, exclusionZone) <= EXCLUSION_RADIUS_M;
    const parkedLocation = this.dependencies.parking.getLocation(id);
    if (!parkedLocation?.mayHaveMoved && isInside(parkedLocation))
      return "inside";
    const phone = this.store.getState();
    if (phone.status !== "loaded") return "unknown";
    return isInside(phone.position) ? "inside" : "outside";
  }

  private updatePhonePosition(): void {
    const isRequired = this.isPhonePositionRequired();
    const isIdle = this.store.getState().status === "idle";
    if (isRequired && isIdle) void this.loadPhonePosition();
    if (!isRequired && !isIdle) this.store.setState({ status: "idle" }, true);
  }

  private isPhonePositionRequired(): boolean {
    const { signal, vehicles } = this.dependencies;
    const vehicle = vehicles.getActiveVehicle();
    if (!vehicle?.proximityEnabled || vehicle.exclusionZone === null)
      return false;
    return (
      classifySignal(signal.store.getState().smoothedRssi, vehicle) === "strong"
    );
  }

  private async loadPhonePosition(): Promise<void> {
    this.store.setState({ status: "loading" }, true);
    const position =
      await this.dependencies.location.getLastKnownFix(MAX_PHONE_FIX_AGE_MS);
    if (this.store.getState().status === "loading")
      this.store.setState({ status: "loaded", position }, true);
  }
}
