import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { CarImage } from "@/components/car/car-image";
import { Colors, Glow, Icon, Rings, Spacing, Tag } from "@/design-system";
import type { CalibrationStep } from "@/domain/proximity/CalibrationSession";
import type { Paint } from "@/domain/vehicles/Vehicle";

export const FIGURE_HEIGHT = 190;

/** Where the owner stands in relation to the car for `step`. */
export function DistanceFigure({
  paint,
  step,
}: {
  paint: Paint;
  step: CalibrationStep;
}) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.figure}>
      <Glow />
      <CarImage paint={paint} angle="top" style={styles.car} />
      {step === "far" && (
        <View style={styles.distance}>
          <Tag label={t("calibration.farDistance")} tone="accent" />
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={Colors.accent}
              strokeWidth={2}
              strokeDasharray="4 6"
            />
          </Svg>
        </View>
      )}
      <Rings size={104}>
        <Icon
          name={step === "far" ? "walk" : "human-male"}
          size={34}
          color="accent"
        />
      </Rings>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    height: FIGURE_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  car: { width: 124, height: "100%" },
  distance: {
    flex: 1,
    alignItems: "center",
    gap: Spacing.s,
    paddingBottom: Spacing.xxl,
  },
});
