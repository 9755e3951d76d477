import { getDistance } from "geolib";
import { HOUR_MS } from "@/core/durations";
import type { ParkedLocationService } from "@/domain/parking/ParkedLocationService";
import type {
  Coordinates,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import type { ExclusionStatus } from "@/domain/proximity/proximityStateMachine";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

export const EXCLUSION_RADIUS_M = 100;
/** Long enough to cover a night at home in which the OS takes no new fix. */
const MAX_PHONE_FIX_AGE_MS = 24 * HOUR_MS;

/** "Don't unlock at home". It uses cached positions only, so it never waits for GPS. */
export class ExclusionZoneMonitor {
  private phonePosition: Coordinates | null = null;
  private isRefreshing = false;

  constructor(
    private readonly location: LocationProvider,
    private readonly parking: ParkedLocationService,
  ) {}

  async refreshPhonePosition(): Promise<void> {
    this.isRefreshing = true;
    this.phonePosition =
      await this.location.getLastKnownFix(MAX_PHONE_FIX_AGE_MS);
    this.isRefreshing = false;
  }

  getExclusionStatus({ id, exclusionZone }: Vehicle): ExclusionStatus {
    if (exclusionZone === null) return "outside";
    const isInside = (position: Coordinates | null) =>
      position !== null &&
      getDistance(position, exclusionZone) <= EXCLUSION_RADIUS_M;
    const parkedLocation = this.parking.getLocation(id);
    if (!parkedLocation?.mayHaveMoved && isInside(parkedLocation))
      return "inside";
    if (this.isRefreshing) return "unknown";
    return isInside(this.phonePosition) ? "inside" : "outside";
  }
}
