import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { IconButton } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

export function MarkAllReadButton() {
  const { t } = useTranslation();
  const { alertHistory } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const hasUnreadAlerts = useStore(
    alertHistory.store,
    ({ unreadCount }) => unreadCount > 0,
  );

  return (
    <IconButton
      icon="check-all"
      label={t("alerts.markAllRead")}
      disabled={!hasUnreadAlerts}
      onPress={() => void awaitSave(alertHistory.markAllAlertsRead())}
    />
  );
}
