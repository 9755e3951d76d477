import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function DatabaseErrorScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("recovery.title")} />
    </Screen>
  );
}
