import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function ClimateScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("climate.title")} />
    </Screen>
  );
}
