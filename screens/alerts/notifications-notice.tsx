import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { Banner } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsNotificationPermissionMissing } from "@/screens/hooks/useIsNotificationPermissionMissing";
import { useSetting } from "@/screens/hooks/useSetting";

/** Shown while notifications are on in the app's settings but the OS does not allow them. */
export function NotificationsNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const [isEnabled] = useSetting("notificationsEnabled");
  const isPermissionMissing = useIsNotificationPermissionMissing();

  if (!isEnabled || !isPermissionMissing) return null;
  return (
    <Banner
      tone="accent"
      icon="bell-off"
      title={t("alerts.notificationsOff.title")}
      body={t("alerts.notificationsOff.body")}
      action={{
        label: t("common.fix"),
        onPress: () =>
          void awaitSettings(permissions.fixPermission("notifications")),
      }}
    />
  );
}
