import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Spacing } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { DeleteVehicleSheet } from "@/screens/garage/delete-vehicle-sheet";
import { VehicleRow } from "@/screens/garage/vehicle-row";
import { useVehicleSwitch } from "@/screens/hooks/useVehicleSwitch";

export function VehicleList() {
  const vehicles = useStore(
    useServices().vehicles.store,
    (state) => state.vehicles,
  );
  const { pendingVehicleId, openVehicle } = useVehicleSwitch();
  const [swipedVehicleId, setSwipedVehicleId] = useState<string | null>(null);
  const [vehicleToDelete, setVehicleToDelete] = useState<Vehicle | null>(null);

  /** A row also closes because another one was swiped, which must stay open. */
  function handleRowClose(vehicleId: string): void {
    setSwipedVehicleId((swipedId) =>
      swipedId === vehicleId ? null : swipedId,
    );
  }

  function requestDeletion(vehicle: Vehicle): void {
    setSwipedVehicleId(null);
    setVehicleToDelete(vehicle);
  }

  return (
    <>
      <FlashList
        data={vehicles}
        keyExtractor={({ id }) => id}
        indicatorStyle="white"
        renderItem={({ item: vehicle }) => (
          // The key stops a recycled cell from inheriting another car's swipe offset.
          <View key={vehicle.id} style={styles.row}>
            <VehicleRow
              vehicle={vehicle}
              isPending={vehicle.id === pendingVehicleId}
              isSwiped={vehicle.id === swipedVehicleId}
              onSwipeStart={() => setSwipedVehicleId(vehicle.id)}
              onClose={() => handleRowClose(vehicle.id)}
              onSelect={() => openVehicle(vehicle.id)}
              onDelete={() => requestDeletion(vehicle)}
            />
          </View>
        )}
      />
      <DeleteVehicleSheet
        vehicle={vehicleToDelete}
        onClose={() => setVehicleToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.gap },
});
