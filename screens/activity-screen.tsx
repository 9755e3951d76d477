import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("activity.title")} />
    </Screen>
  );
}
