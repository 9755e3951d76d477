import { useTranslation } from "react-i18next";
import { formatShareText } from "@/components/locate/parked-location-view";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import { createWalkingUrl, formatCoordinates } from "@/domain/parking/mapUrls";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";

/** Passes `location` to other apps. A failure shows its coordinates in a toast. */
export function useParkedLocationActions(
  location: ParkedLocation,
  vehicleName: string,
) {
  const { t } = useTranslation();
  const { appInfo, externalApps } = useServices();
  const { showToast } = useToast();

  function showFailure(failure: "directionsFailed" | "shareFailed"): void {
    showToast({
      title: t(`locate.${failure}.title`),
      body: t(`locate.${failure}.body`, {
        coordinates: formatCoordinates(location),
      }),
      icon: "map-marker-alert",
      tone: "danger",
    });
  }

  return {
    openDirections: () =>
      externalApps
        .openUrl(createWalkingUrl(location, appInfo.platform))
        .catch(() => showFailure("directionsFailed")),
    sharePosition: () =>
      externalApps
        .shareText(formatShareText(t, vehicleName, location))
        .catch(() => showFailure("shareFailed")),
  };
}
