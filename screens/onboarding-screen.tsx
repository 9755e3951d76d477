import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "@/design-system";

export function OnboardingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("onboarding.title")} />
    </Screen>
  );
}
