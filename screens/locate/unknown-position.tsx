import { useTranslation } from "react-i18next";
import { EmptyState, Icon, Rings, Screen, TabHeader } from "@/design-system";
import { useLocationProblem } from "@/screens/hooks/useLocationProblem";
import { FlashLightsButton } from "@/screens/locate/flash-lights-button";
import { LocationBanner } from "@/screens/locate/location-banner";

/** Leaves room for the banner and the text on a small phone. */
const COMPACT_RINGS_SIZE = 170;

export function UnknownPosition() {
  const { t } = useTranslation();
  const hasBanner = useLocationProblem() !== null;

  return (
    <Screen
      scroll
      aboveTabBar
      header={<TabHeader title={t("locate.title")} />}
      footer={<FlashLightsButton />}
    >
      <LocationBanner />
      <EmptyState
        illustration={
          <Rings
            tone="neutral"
            size={hasBanner ? COMPACT_RINGS_SIZE : undefined}
          >
            <Icon name="map-marker-question" size={52} color="textMuted" />
          </Rings>
        }
        title={t("locate.unknown.title")}
        body={t("locate.unknown.body")}
      />
    </Screen>
  );
}
