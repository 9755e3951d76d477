import { useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { selectActiveVehicle } from "@/domain/vehicles/VehicleService";

/** For screens that the navigator offers only while there is a car. */
export function useActiveVehicle(): Vehicle {
  const vehicle = useStore(useServices().vehicles.store, selectActiveVehicle);
  // A screen can render once more between the last car's deletion and its own removal.
  const [initialVehicle] = useState(vehicle);
  const displayedVehicle = vehicle ?? initialVehicle;
  if (displayedVehicle === null)
    throw new Error("useActiveVehicle requires an active vehicle");
  return displayedVehicle;
}
