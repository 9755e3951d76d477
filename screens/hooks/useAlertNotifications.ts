import { useEffect } from "react";
import { getAlertIcon } from "@/components/alerts/alert-icon-view";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import { useOpenAlert } from "@/screens/hooks/useOpenAlert";

/** Shows new alerts as banners, and opens the alert of a tapped banner or system notification. */
export function useAlertNotifications(): void {
  const { notifications } = useServices();
  const { showToast } = useToast();
  const openAlert = useOpenAlert();

  useEffect(
    () =>
      notifications.events.on("bannerRequested", (alert, notification) =>
        showToast({
          ...getAlertIcon(alert),
          title: notification.title,
          body: notification.body,
          onPress: () => void openAlert(notification),
        }),
      ),
    [notifications, openAlert, showToast],
  );

  useEffect(() => {
    function openTappedAlert(): void {
      const alert = notifications.takeTappedAlert();
      if (alert !== null) void openAlert(alert);
    }
    openTappedAlert();
    return notifications.events.on("notificationTapped", openTappedAlert);
  }, [notifications, openAlert]);
}
