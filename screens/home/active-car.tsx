import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { CarOverview } from "@/components/home/car-overview";
import { selectOverviewState } from "@/components/home/car-overview-view";
import { Spacing } from "@/design-system";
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
    <View style={styles.container}>
      <CarOverview
        key={id}
        state={state}
        paint={paint}
        fuelType={fuelType}
        unit={unit}
        isConnected={isConnected}
        isVisible={isVisible}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Behind the banner, which the figure's empty margin overlaps.
  container: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 340,
    marginHorizontal: -Spacing.gutter,
    zIndex: -1,
  },
});
