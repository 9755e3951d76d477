import { useTranslation } from "react-i18next";
import { Button, Screen, TabHeader } from "@/design-system";

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t("common.retry")} onPress={onRetry} />}>
      <TabHeader title={t("recovery.title")} />
    </Screen>
  );
}
