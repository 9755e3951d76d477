import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("alerts.title")} />
    </Screen>
  );
}
