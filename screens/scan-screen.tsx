import { useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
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
  const { scanner } = useServices();
  const { status, problem } = useModuleScan();
  const vehicleId = route.params?.vehicleId;
  // If the owner leaves the form while the first car is being saved, `EmptyGarage` is removed below.
  const isOnlyRoute = useNavigationState(
    ({ routes }) => routes.length === 1 && routes[0]?.key === route.key,
  );
  useResetToHome(isOnlyRoute);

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
