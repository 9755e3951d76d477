import type { LocationAccess } from "@/domain/ports/LocationProvider";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

export function isProximityActive(
  vehicle: Vehicle | null,
  locationAccess: LocationAccess | null,
): boolean {
  return (
    vehicle?.proximityEnabled === true && isProximityPermitted(locationAccess)
  );
}

/** Access that is not yet known counts as granted, so that connecting never waits for it. */
export function isProximityPermitted(
  locationAccess: LocationAccess | null,
): boolean {
  if (locationAccess === null) return true;
  const { foreground, background } = locationAccess;
  return foreground === "granted" && background === "granted";
}
