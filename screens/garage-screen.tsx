import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function GarageScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("garage.title")} />
    </Screen>
  );
}
