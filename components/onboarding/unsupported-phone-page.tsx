import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "@/design-system";

export function UnsupportedPhonePage({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen
      scroll
      footer={
        <Button label={t("common.back")} variant="secondary" onPress={onBack} />
      }
    >
      <EmptyState
        icon="cellphone-off"
        title={t("onboarding.unsupportedPhone.title")}
        body={t("onboarding.unsupportedPhone.body")}
      />
    </Screen>
  );
}
