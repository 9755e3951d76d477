import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CarFigure } from "@/components/car/car-figure";
import { Colors, Radius, Spacing, Text } from "@/design-system";
import type { Paint } from "@/domain/vehicles/Vehicle";

interface CabinFigureProps {
  paint: Paint;
  temperature: string;
  isLocked: boolean;
  isDimmed: boolean;
  isVisible: boolean;
}

/** The open cabin with the live interior temperature. */
export const CabinFigure = memo(function CabinFigure({
  temperature,
  ...figureProps
}: CabinFigureProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <CarFigure
        {...figureProps}
        framing="cabin"
        isDoorOpen={false}
        areLightsOn={false}
        isEngineOn={false}
        accessibilityLabel={t("climate.cabin")}
      />
      <View
        accessible
        aria-label={`${t("climate.inside")} ${temperature}`}
        style={styles.temperature}
      >
        <Text variant="label" color="textSecondary">
          {t("climate.inside")}
        </Text>
        <Text variant="rowTitle">{temperature}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 130,
    alignItems: "center",
    marginBottom: -Spacing.gap,
  },
  temperature: {
    position: "absolute",
    bottom: "7%",
    flexDirection: "row",
    alignItems: "baseline",
    gap: Spacing.xs,
    paddingHorizontal: Spacing.m,
    paddingVertical: 6,
    borderRadius: Radius.round,
    borderWidth: 1,
    borderColor: Colors.outline,
    backgroundColor: Colors.card,
  },
});
