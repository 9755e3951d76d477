import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** `openVehicle` makes a car the active one, then opens Home. It is ignored while a switch is pending. */
export function useVehicleSwitch() {
  const { garage } = useServices();
  const navigation = useNavigation();
  const awaitSave = useErrorToast("saveFailed");
  const [pendingVehicleId, setPendingVehicleId] = useState<string | null>(null);

  async function openVehicle(vehicleId: string): Promise<void> {
    if (pendingVehicleId !== null) return;
    setPendingVehicleId(vehicleId);
    const isSwitched = await awaitSave(garage.switchVehicle(vehicleId));
    setPendingVehicleId(null);
    if (isSwitched && navigation.isFocused())
      navigation.navigate("Tabs", { screen: "Home" });
  }

  return { pendingVehicleId, openVehicle };
}
