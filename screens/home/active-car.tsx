import { useShallow } from "zustand/react/shallow";
import { CarOverview } from "@/components/home/car-overview";
import { selectOverviewState } from "@/components/home/car-overview-view";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

export function ActiveCar() {
  const { id, paint, fuelType } = useActiveVehicle();
  const state = useVehicleState(useShallow(selectOverviewState));
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const isVisible = useIsScreenVisible();

  return (
    <CarOverview
      key={id}
      state={state}
      paint={paint}
      fuelType={fuelType}
      unit={unit}
      isConnected={isConnected}
      isVisible={isVisible}
    />
  );
}
