import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CoordinatesCard } from "@/components/locate/coordinates-card";
import { DirectionArrow } from "@/components/locate/direction-arrow";
import { GuidanceSummary } from "@/components/locate/guidance-summary";
import { getHeadline } from "@/components/locate/guidance-view";
import { LocateLayout } from "@/components/locate/locate-layout";
import { formatParkedCaption } from "@/components/locate/parked-location-view";
import { MINUTE_MS } from "@/core/durations";
import {
  Button,
  Card,
  IconButton,
  Rings,
  Spacing,
  Spinner,
  TabHeader,
} from "@/design-system";
import { computeGuidance } from "@/domain/parking/computeGuidance";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import { useArrowRotation } from "@/screens/hooks/useArrowRotation";
import { useCarMap } from "@/screens/hooks/useCarMap";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";
import { useMapFraming } from "@/screens/hooks/useMapFraming";
import { useParkedLocationActions } from "@/screens/hooks/useParkedLocationActions";
import { usePhonePosition } from "@/screens/hooks/usePhonePosition";
import { FlashLightsButton } from "@/screens/locate/flash-lights-button";
import { LocationBanner } from "@/screens/locate/location-banner";
import { NoteEditor } from "@/screens/locate/note-editor";

interface SavedPositionProps {
  location: ParkedLocation;
  vehicleName: string;
}

export function SavedPosition({ location, vehicleName }: SavedPositionProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(MINUTE_MS);
  const { phone, canLocatePhone } = usePhonePosition();
  const guidance = computeGuidance(phone, location);
  const rotationDeg = useArrowRotation(guidance);
  const { CarMap, isLoaded, isUnavailable, handleLoad } = useCarMap();
  const framing = useMapFraming(location, phone, isLoaded);
  const actions = useParkedLocationActions(location, vehicleName);

  const recentreButton = (
    <IconButton
      icon="crosshairs-gps"
      label={t("locate.recentre")}
      onPress={framing.startFollowing}
    />
  );
  const compass = (
    <Rings>
      <DirectionArrow rotationDeg={rotationDeg} size={52} />
    </Rings>
  );

  return (
    <LocateLayout
      header={
        <TabHeader
          title={t("locate.title")}
          actions={isLoaded && recentreButton}
        />
      }
      isMapVisible={isLoaded}
      placeholder={isUnavailable ? compass : <Spinner color="textMuted" />}
      renderMap={(insets) =>
        CarMap && (
          <CarMap
            {...insets}
            car={location}
            phone={phone}
            framedPoints={framing.framedPoints}
            onLoad={handleLoad}
            onGesture={framing.stopFollowing}
          />
        )
      }
    >
      <LocationBanner />
      {isUnavailable && (
        <CoordinatesCard position={location} onShare={actions.sharePosition} />
      )}
      <Card style={styles.card}>
        <GuidanceSummary
          headline={getHeadline(t, guidance, canLocatePhone)}
          caption={formatParkedCaption(t, location, nowMs)}
          mayHaveMoved={location.mayHaveMoved}
          rotationDeg={rotationDeg}
        />
        <NoteEditor location={location} />
        <View style={styles.actions}>
          <Button
            icon="walk"
            label={t("locate.findCar")}
            onPress={actions.openDirections}
            style={styles.action}
          />
          <FlashLightsButton style={styles.action} />
        </View>
      </Card>
    </LocateLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.gap, paddingVertical: Spacing.gutter },
  actions: { flexDirection: "row", gap: Spacing.gap },
  action: { flex: 1 },
});
