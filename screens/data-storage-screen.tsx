import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function DataStorageScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("appSettings.title")} />
    </Screen>
  );
}
