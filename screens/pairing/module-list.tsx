import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getModuleRowView } from "@/components/pairing/module-row-view";
import { useServices } from "@/composition/ServicesProvider";
import { Row, RowGroup, SectionLabel, SignalBars } from "@/design-system";
import type { PairingTarget } from "@/domain/vehicles/VehicleService";

export function ModuleList({ vehicleId }: Pick<PairingTarget, "vehicleId">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanner, vehicles } = useServices();
  const modules = useStore(scanner.store, (state) => state.modules);

  if (modules.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("pairing.scan.nearby")}</SectionLabel>
      <RowGroup>
        {modules.map((advertisement) => {
          const { moduleId } = advertisement;
          const { moduleName, barCount, ...rowProps } = getModuleRowView(
            t,
            advertisement,
            vehicles.findPairedVehicle({ moduleId })?.name,
          );
          return (
            <Row
              key={moduleId}
              {...rowProps}
              trailing={<SignalBars level={barCount} />}
              onPress={() =>
                navigation.navigate("Pairing", {
                  moduleId,
                  moduleName,
                  vehicleId,
                })
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
