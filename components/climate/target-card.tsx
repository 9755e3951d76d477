import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  convertToTargetTempC,
  getTargetRange,
} from "@/components/climate/target-temperature-view";
import { Card, Slider, Stepper, Text } from "@/design-system";
import {
  formatDegrees,
  type TemperatureUnit,
} from "@/domain/settings/temperature";

interface TargetCardProps {
  targetTempC: number;
  unit: TemperatureUnit;
  onChange: (targetTempC: number) => void;
}

export function TargetCard({ targetTempC, unit, onChange }: TargetCardProps) {
  const { t } = useTranslation();
  const range = {
    ...getTargetRange(targetTempC, unit),
    valueText: formatDegrees(targetTempC, unit),
    onChange: (degrees: number) =>
      onChange(convertToTargetTempC(degrees, unit)),
  };

  return (
    <Card>
      <Stepper
        {...range}
        size="large"
        label={t("climate.target")}
        decrementLabel={t("climate.cooler")}
        incrementLabel={t("climate.warmer")}
      />
      <Slider {...range} label={t("climate.targetSlider")} />
      <View aria-hidden style={styles.limits}>
        <Text variant="mono">{range.min}°</Text>
        <Text variant="mono">{range.max}°</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  limits: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -6,
  },
});
