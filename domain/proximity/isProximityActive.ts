import type { LocationAccess } from "@/domain/ports/LocationProvider";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

/** Access that is not yet known counts as granted, so that connecting never waits for it. */
export function isProximityActive(
  vehicle: Vehicle | null,
  locationAccess: LocationAccess | null,
): boolean {
  const isPermitted =
    locationAccess === null || locationAccess.background === "granted";
  return vehicle?.proximityEnabled === true && isPermitted;
}
