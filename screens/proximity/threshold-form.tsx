import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ThresholdRow } from "@/components/proximity/threshold-row";
import { Row, RowGroup } from "@/design-system";
import { THRESHOLD_NAMES } from "@/domain/proximity/thresholdsSchema";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useThresholdForm } from "@/screens/hooks/useThresholdForm";

export function ThresholdForm({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRowProps } = useThresholdForm(vehicle);

  return (
    <RowGroup>
      {THRESHOLD_NAMES.map((name) => (
        <ThresholdRow key={name} {...getRowProps(name)} />
      ))}
      <Row
        icon="tune-variant"
        tone="accent"
        title={t("proximity.calibrate.title")}
        subtitle={t("proximity.calibrate.subtitle")}
        onPress={() => navigation.navigate("Calibration")}
      />
    </RowGroup>
  );
}
