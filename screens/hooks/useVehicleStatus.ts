import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { VehicleStatus } from "@/components/status/status-card-view";
import { useServices } from "@/composition/ServicesProvider";
import { useIsConnected } from "@/screens/hooks/useIsConnected";

/** Null before the car's first state frame. A frame that changes no value causes no render. */
export function useVehicleStatus(vehicleId: string): VehicleStatus | null {
  const { vehicleStates } = useServices();
  const isConnected = useIsConnected();

  return useStore(
    vehicleStates.store,
    useShallow(({ states }) => {
      const state = states[vehicleId];
      if (state === undefined) return null;
      const { updatedAt, ...values } = state;
      const isLive = isConnected && state === vehicleStates.getLiveState();
      return { ...values, staleSince: isLive ? null : updatedAt };
    }),
  );
}
