import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function StatusScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("status.title")} />
    </Screen>
  );
}
