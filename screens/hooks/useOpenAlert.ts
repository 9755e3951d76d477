import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import type { AlertReference } from "@/domain/ports/Notifier";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** Returns a function that marks an alert read and opens its car's Status. It never rejects. */
export function useOpenAlert() {
  const { t } = useTranslation();
  const { alertHistory, garage, vehicles } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const awaitSave = useErrorToast("saveFailed");

  return useCallback(
    async ({ alertId, vehicleId }: AlertReference): Promise<void> => {
      // A system notification can outlive its car.
      if (vehicles.getVehicle(vehicleId) === null) {
        navigation.navigate("Tabs", { screen: "Alerts" }, { pop: true });
        showToast({
          title: t("alerts.vehicleDeleted.title"),
          body: t("alerts.vehicleDeleted.body"),
          icon: "car-off",
        });
        return;
      }
      void awaitSave(alertHistory.markAlertRead(alertId));
      if (await awaitSave(garage.switchVehicle(vehicleId)))
        navigation.navigate("Tabs", { screen: "Status" }, { pop: true });
    },
    [alertHistory, awaitSave, garage, navigation, showToast, t, vehicles],
  );
}
