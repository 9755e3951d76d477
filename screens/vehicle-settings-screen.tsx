import { useTranslation } from "react-i18next";
import { Button, Screen } from "@/design-system";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useIsKeyMissing } from "@/screens/hooks/useIsKeyMissing";
import type { StackScreenProps } from "@/screens/routes";
import { AlertsSection } from "@/screens/settings/alerts-section";
import { DetailsSection } from "@/screens/settings/details-section";
import { KeySection } from "@/screens/settings/key-section";
import { UnpairButton } from "@/screens/settings/unpair-button";
import { BackHeader } from "@/screens/shared/back-header";

export function VehicleSettingsScreen({
  navigation,
}: StackScreenProps<"VehicleSettings">) {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const isKeyMissing = useIsKeyMissing(vehicle.keyRef);

  return (
    <Screen
      scroll
      header={<BackHeader title={t("vehicleSettings.title")} />}
      footer={
        isKeyMissing && (
          <Button
            icon="key-plus"
            label={t("vehicle.pairAgain")}
            onPress={() =>
              navigation.navigate("Scan", { vehicleId: vehicle.id })
            }
          />
        )
      }
    >
      <DetailsSection vehicle={vehicle} />
      <KeySection vehicle={vehicle} isKeyMissing={isKeyMissing} />
      <AlertsSection vehicle={vehicle} />
      <UnpairButton vehicle={vehicle} isKeyMissing={isKeyMissing} />
    </Screen>
  );
}
