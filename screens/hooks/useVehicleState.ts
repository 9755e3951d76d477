import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import type { VehicleState } from "@/domain/vehicles/VehicleState";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";

/** Selects from the active car's last known state, which is undefined until it has reported once. */
export function useVehicleState<Selection>(
  selector: (state: VehicleState | undefined) => Selection,
): Selection {
  const { id } = useActiveVehicle();
  return useStore(useServices().vehicleStates.store, ({ states }) =>
    selector(states[id]),
  );
}
