import { DAY_MS, HOUR_MS } from "@/core/durations";
import { getPositionAtDistance } from "@/dev/sample/positions";
import type { Vehicle, VehicleDetails } from "@/domain/vehicles/Vehicle";

const HOME_DISTANCE_M = 2000;

export type SampleVehicle = VehicleDetails &
  Partial<Vehicle> & { id: string; lastSeenAgeMs: number };

export const BLUE_HATCH: SampleVehicle = {
  id: "sample-blue-hatch",
  name: "Blue hatch",
  fuelType: "petrol",
  plate: "AB12 CDE",
  proximityEnabled: true,
  exclusionZone: getPositionAtDistance(HOME_DISTANCE_M),
  lastSeenAgeMs: 0,
};

export const FAMILY_CAR: SampleVehicle = {
  id: "sample-family-car",
  name: "Family car",
  fuelType: "electric",
  plate: null,
  paint: "white",
  lastSeenAgeMs: 3 * HOUR_MS,
};

export const WEEKEND_TOURER: SampleVehicle = {
  id: "sample-weekend-tourer",
  name: "Weekend tourer",
  fuelType: "hybrid",
  plate: "XY70 KLM",
  paint: "red",
  lastSeenAgeMs: 5 * DAY_MS,
};
