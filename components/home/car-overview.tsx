import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CarFigure } from "@/components/car/car-figure";
import { Callout } from "@/components/home/callout";
import {
  getCallouts,
  getCarSummary,
  type OverviewState,
} from "@/components/home/car-overview-view";
import { RoofStatus } from "@/components/home/roof-status";
import { Glow, Spacing } from "@/design-system";
import {
  formatDegrees,
  type TemperatureUnit,
} from "@/domain/settings/temperature";
import type { FuelType, Paint } from "@/domain/vehicles/Vehicle";
import { getLockState } from "@/domain/vehicles/VehicleState";

interface CarOverviewProps {
  /** Null until the car has reported once. */
  state: OverviewState | null;
  paint: Paint;
  fuelType: FuelType;
  unit: TemperatureUnit;
  isConnected: boolean;
  isVisible: boolean;
}

/** Below this height the roof is narrower than the full-size padlock and temperature. */
const COMPACT_HEIGHT = 312;
/** Leaves room for the callouts beside the car on a tall, narrow phone. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.17;

/** The car from above, with its state drawn on and around it. */
export const CarOverview = memo(function CarOverview({
  state,
  paint,
  fuelType,
  unit,
  isConnected,
  isVisible,
}: CarOverviewProps) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().width * MAX_HEIGHT_TO_WIDTH_RATIO;
  const [isCompact, setIsCompact] = useState(false);
  const { engine, lights, doors, fuel } = getCallouts(
    t,
    state,
    fuelType,
    isConnected,
  );

  return (
    <View
      style={[styles.overview, { maxHeight }]}
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height < COMPACT_HEIGHT)
      }
    >
      <Glow />
      <CarFigure
        paint={paint}
        framing="top"
        isLocked={state?.locked ?? false}
        isDoorOpen={state?.doorsOpen ?? false}
        areLightsOn={state?.lightsOn ?? false}
        isEngineOn={state?.engineOn ?? false}
        isDimmed={!isConnected}
        isVisible={isVisible}
        style={styles.figure}
        accessibilityLabel={getCarSummary(
          t,
          state,
          fuelType,
          isConnected,
          unit,
        )}
      >
        {state && (
          <RoofStatus
            lockState={getLockState(state, isConnected)}
            temperature={formatDegrees(state.interiorTempC, unit)}
            isCompact={isCompact}
          />
        )}
      </CarFigure>
      <View aria-hidden style={styles.callouts}>
        <View style={styles.column}>
          <Callout {...engine} side="left" position="front" />
          <Callout {...doors} side="left" position="rear" />
        </View>
        <View style={styles.carOutline} />
        <View style={styles.column}>
          <Callout {...lights} side="right" position="front" />
          <Callout {...fuel} side="right" position="rear" />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // `minHeight` fits the callouts at their largest text size.
  overview: {
    flex: 1,
    minHeight: 180,
    marginVertical: "auto",
    marginHorizontal: -Spacing.gutter,
  },
  // The figure has an empty margin above and below the car, which overlaps its neighbours.
  figure: {
    position: "absolute",
    top: "-4%",
    bottom: "-5%",
    left: 0,
    right: 0,
  },
  callouts: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    paddingHorizontal: Spacing.gutter,
    pointerEvents: "none",
  },
  column: { flex: 1 },
  carOutline: { height: "100%", aspectRatio: 0.36 },
});
