import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("home.title")} />
    </Screen>
  );
}
