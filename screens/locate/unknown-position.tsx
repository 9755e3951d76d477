import { useTranslation } from "react-i18next";
import { EmptyState, Screen, TabHeader } from "@/design-system";
import { FlashLightsButton } from "@/screens/locate/flash-lights-button";
import { LocationBanner } from "@/screens/locate/location-banner";

export function UnknownPosition() {
  const { t } = useTranslation();

  return (
    <Screen scroll aboveTabBar header={<TabHeader title={t("locate.title")} />}>
      <LocationBanner />
      <EmptyState
        icon="map-marker-question"
        title={t("locate.unknown.title")}
        body={t("locate.unknown.body")}
      />
      <FlashLightsButton />
    </Screen>
  );
}
