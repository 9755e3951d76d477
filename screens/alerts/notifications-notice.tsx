import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Banner } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** Shown while notifications are on in the app's settings but the OS does not allow them. */
export function NotificationsNotice() {
  const { t } = useTranslation();
  const { permissions, settings } = useServices();
  const runWithErrorToast = useErrorToast("settingsFailed");
  const isEnabled = useStore(
    settings.store,
    (state) => state.notificationsEnabled,
  );
  const permission = useStore(
    permissions.store,
    (state) => state.notifications,
  );

  if (!isEnabled || permission === null || permission === "granted")
    return null;
  return (
    <Banner
      tone="accent"
      icon="bell-off"
      title={t("alerts.notificationsOff.title")}
      body={t("alerts.notificationsOff.body")}
      action={{
        label: t("common.fix"),
        onPress: () =>
          void runWithErrorToast(permissions.fixPermission("notifications")),
      }}
    />
  );
}
