import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { usePermissionRefresh } from "@/screens/hooks/usePermissionRefresh";
import { SavedPosition } from "@/screens/locate/saved-position";
import { UnknownPosition } from "@/screens/locate/unknown-position";

export function LocateScreen() {
  const { parking } = useServices();
  const { id, name } = useActiveVehicle();
  const location = useStore(parking.store, ({ locations }) => locations[id]);
  usePermissionRefresh();

  if (location === undefined) return <UnknownPosition />;
  return <SavedPosition key={id} location={location} vehicleName={name} />;
}
