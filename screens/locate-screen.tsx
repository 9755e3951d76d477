import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { SavedPosition } from "@/screens/locate/saved-position";
import { UnknownPosition } from "@/screens/locate/unknown-position";

export function LocateScreen() {
  const { parking, permissions } = useServices();
  const { id, name } = useActiveVehicle();
  const location = useStore(parking.store, ({ locations }) => locations[id]);

  // Android's quick settings switch location off without the app leaving the foreground.
  useFocusEffect(
    useCallback(() => void permissions.refreshPermissions(), [permissions]),
  );

  if (location === undefined) return <UnknownPosition />;
  return <SavedPosition key={id} location={location} vehicleName={name} />;
}
