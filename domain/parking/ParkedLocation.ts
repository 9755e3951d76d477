import { getDistance } from "geolib";
import type { LocationFix } from "@/domain/ports/LocationProvider";

export const MAX_ACCURACY_M = 50;
/** Within this distance, a fix taken at link drop is where the owner walked to, not a new parked position. */
const LINK_RANGE_M = 150;

export type ParkingTrigger = "engineOff" | "linkDrop";

export interface ParkedLocation extends LocationFix {
  vehicleId: string;
  trigger: ParkingTrigger;
  /** The engine has run since this position was saved. */
  mayHaveMoved: boolean;
  note: string;
  /** The engine has run since `note` was written. */
  isNoteOutdated: boolean;
}

/** Returns the position to keep after an accurate `fix`, which can be `saved` itself. */
export function applyParkingFix(
  saved: ParkedLocation | null,
  vehicleId: string,
  fix: LocationFix,
  trigger: ParkingTrigger,
): ParkedLocation {
  const location = {
    ...fix,
    vehicleId,
    trigger,
    mayHaveMoved: false,
    note: "",
    isNoteOutdated: false,
  };
  if (saved === null) return location;

  const distanceM = getDistance(saved, fix);
  const isUnmoved = !saved.mayHaveMoved && distanceM <= LINK_RANGE_M;
  if (isUnmoved && saved.trigger === "engineOff") return saved;

  // A note written underground, after the engine stopped but before any fix, describes the new position.
  const isNoteForNewPosition = saved.mayHaveMoved && !saved.isNoteOutdated;
  const isSamePosition = isUnmoved || distanceM <= MAX_ACCURACY_M;
  return isSamePosition || isNoteForNewPosition
    ? { ...location, note: saved.note }
    : location;
}
