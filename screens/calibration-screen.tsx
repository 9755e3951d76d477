import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function CalibrationScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("calibration.title")} />
    </Screen>
  );
}
