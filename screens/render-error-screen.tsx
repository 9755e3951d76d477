import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "@/design-system";

/** Renders outside `OverlayProvider` and the navigator, so it can use no sheet, toast or route. */
export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen
      scroll
      footer={
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      }
    >
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={t("recovery.render.title")}
        body={t("recovery.render.body")}
      />
    </Screen>
  );
}
