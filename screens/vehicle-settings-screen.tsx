import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function VehicleSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("vehicleSettings.title")} />
    </Screen>
  );
}
