import type { Coordinates } from "@/domain/ports/LocationProvider";

export const FUEL_TYPES = ["petrol", "electric", "hybrid"] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const PAINTS = [
  "white",
  "silver",
  "graphite",
  "blue",
  "red",
  "green",
] as const;
export type Paint = (typeof PAINTS)[number];

export interface VehicleDetails {
  name: string;
  fuelType: FuelType;
  plate: string | null;
}

export interface ProximityThresholds {
  unlockRssi: number;
  lockRssi: number;
}

export interface FrameCounters {
  txCounter: number;
  rxCounter: number;
}

export interface LinkRecord extends FrameCounters {
  /** When the link was lost. Null from the next `sync` on. */
  linkLostAt: number | null;
}

/** Times are Unix ms. While connected, the session's counters are ahead of these. */
export interface Vehicle
  extends VehicleDetails,
    ProximityThresholds,
    LinkRecord {
  id: string;
  paint: Paint;
  moduleId: string;
  keyRef: string;
  proximityEnabled: boolean;
  /** The centre of the zone in which the car is never unlocked automatically. */
  exclusionZone: Coordinates | null;
  createdAt: number;
  lastSeenAt: number | null;
  isActive: boolean;
}

export const VEHICLE_DEFAULTS = {
  paint: "blue",
  proximityEnabled: false,
  unlockRssi: -65,
  lockRssi: -85,
  exclusionZone: null,
} as const satisfies Partial<Vehicle>;

/** Electric and hybrid cars have a ready mode where a petrol car has a running engine. */
export function hasReadyMode(fuelType: FuelType): boolean {
  return fuelType !== "petrol";
}
