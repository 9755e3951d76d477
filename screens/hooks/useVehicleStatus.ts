import { useShallow } from "zustand/react/shallow";
import type { VehicleStatus } from "@/components/status/status-card-view";
import { useServices } from "@/composition/ServicesProvider";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

/** Null before the active car's first state frame. A frame that changes no value causes no render. */
export function useVehicleStatus(): VehicleStatus | null {
  const { vehicleStates } = useServices();
  const isConnected = useIsConnected();

  return useVehicleState(
    useShallow((state) => {
      if (state === undefined) return null;
      const { updatedAt, ...values } = state;
      const isLive = isConnected && state === vehicleStates.getLiveState();
      return { ...values, staleSince: isLive ? null : updatedAt };
    }),
  );
}
