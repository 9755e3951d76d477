import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Row, RowGroup, SectionLabel, StatusBadge } from "@/design-system";
import { isProximityActive } from "@/domain/proximity/isProximityActive";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

interface KeySectionProps {
  vehicle: Vehicle;
  isKeyMissing: boolean;
}

export function KeySection({ vehicle, isKeyMissing }: KeySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = useStore(useServices().permissions.store, ({ location }) =>
    isProximityActive(vehicle, location),
  );
  const needsLocation = vehicle.proximityEnabled && !isActive;

  return (
    <>
      <SectionLabel>{t("vehicleSettings.key.title")}</SectionLabel>
      <RowGroup>
        {isKeyMissing && (
          <Row
            icon="key-remove"
            tone="warning"
            title={t("vehicle.link.unpaired")}
            subtitle={t("vehicleSettings.key.missing")}
          />
        )}
        <Row
          icon="walk"
          title={t("vehicleSettings.key.proximity")}
          subtitle={
            needsLocation
              ? t("vehicleSettings.key.proximityNeedsLocation")
              : undefined
          }
          trailing={
            <StatusBadge
              label={t(isActive ? "common.on" : "common.off")}
              tone={isActive ? "success" : "neutral"}
            />
          }
          onPress={() => navigation.navigate("Proximity")}
        />
      </RowGroup>
    </>
  );
}
