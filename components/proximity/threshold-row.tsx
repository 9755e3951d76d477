import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatRssi } from "@/components/proximity/signal-view";
import { FieldError, Row, Spacing, Stepper } from "@/design-system";
import { MAX_RSSI, MIN_RSSI } from "@/domain/proximity/thresholdsSchema";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";

interface ThresholdRowProps {
  name: keyof ProximityThresholds;
  rssi: number;
  /** The stepper enforces the range, so only the gap between the thresholds can be invalid. */
  hasError: boolean;
  onChange: (rssi: number) => void;
}

export function ThresholdRow({
  name,
  rssi,
  hasError,
  onChange,
}: ThresholdRowProps) {
  const { t } = useTranslation();
  const label = t(`proximity.thresholds.${name}.label`);

  return (
    <>
      <Row
        title={label}
        trailing={
          <Stepper
            label={label}
            decrementLabel={t(`proximity.thresholds.${name}.decrement`)}
            incrementLabel={t(`proximity.thresholds.${name}.increment`)}
            value={rssi}
            valueText={formatRssi(rssi)}
            min={MIN_RSSI}
            max={MAX_RSSI}
            step={1}
            onChange={onChange}
          />
        }
      />
      {hasError && (
        <View style={styles.error}>
          <FieldError
            message={t(`proximity.thresholds.${name}.error`)}
            detail={t("proximity.thresholds.notSaved")}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: Spacing.l, paddingBottom: Spacing.section },
});
