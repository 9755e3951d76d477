import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Button, Screen } from "@/design-system";
import { useModuleScan } from "@/screens/hooks/useModuleScan";
import { useResetToHome } from "@/screens/hooks/useResetToHome";
import { ModuleList } from "@/screens/pairing/module-list";
import { ScanProblemPage } from "@/screens/pairing/scan-problem-page";
import { ScanProgress } from "@/screens/pairing/scan-progress";
import type { StackScreenProps } from "@/screens/routes";
import { BackHeader } from "@/screens/shared/back-header";

export function ScanScreen({ route }: StackScreenProps<"Scan">) {
  const { t } = useTranslation();
  const { scanner, vehicles } = useServices();
  const { status, problem } = useModuleScan();
  const vehicleId = route.params?.vehicleId;

  // The first car replaces `EmptyGarage`. If its form was left during the save, Back has no target.
  const hasVehicle = useStore(
    vehicles.store,
    (state) => state.vehicles.length > 0,
  );
  const [isFirstPairing] = useState(!hasVehicle);
  useResetToHome(useIsFocused() && isFirstPairing && hasVehicle);

  const header = (
    <BackHeader
      title={t(vehicleId === undefined ? "garage.addCar" : "vehicle.pairAgain")}
    />
  );

  if (problem !== null)
    return <ScanProblemPage problem={problem} header={header} />;
  return (
    <Screen
      scroll
      header={header}
      footer={
        status === "finished" && (
          <Button
            label={t("pairing.scan.scanAgain")}
            icon="refresh"
            variant="secondary"
            onPress={() => scanner.startScan()}
          />
        )
      }
    >
      <ScanProgress status={status} />
      <ModuleList vehicleId={vehicleId} />
    </Screen>
  );
}
