import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function ProximityScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("proximity.title")} />
    </Screen>
  );
}
