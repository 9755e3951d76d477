import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function PairingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("pairing.title")} />
    </Screen>
  );
}
