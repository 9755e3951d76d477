import { useTranslation } from "react-i18next";
import { BackgroundNotes } from "@/components/proximity/background-notes";
import { useServices } from "@/composition/ServicesProvider";
import { RowGroup, Screen } from "@/design-system";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { usePermissionRefresh } from "@/screens/hooks/usePermissionRefresh";
import { ExclusionZoneSwitch } from "@/screens/proximity/exclusion-zone-switch";
import { KeyCheckSection } from "@/screens/proximity/key-check-section";
import { LiveSignalMeter } from "@/screens/proximity/live-signal-meter";
import { ProximitySwitch } from "@/screens/proximity/proximity-switch";
import { ThresholdForm } from "@/screens/proximity/threshold-form";
import { BackHeader } from "@/screens/shared/back-header";

export function ProximityScreen() {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const vehicle = useActiveVehicle();
  usePermissionRefresh();

  return (
    <Screen
      key={vehicle.id}
      scroll
      header={<BackHeader title={t("proximity.title")} />}
    >
      <RowGroup>
        <ProximitySwitch vehicle={vehicle} />
        <ExclusionZoneSwitch vehicle={vehicle} />
      </RowGroup>
      <LiveSignalMeter thresholds={vehicle} />
      <ThresholdForm vehicle={vehicle} />
      <KeyCheckSection vehicle={vehicle} />
      <BackgroundNotes platform={appInfo.platform} />
    </Screen>
  );
}
