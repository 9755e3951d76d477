import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function LocateScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("locate.title")} />
    </Screen>
  );
}
