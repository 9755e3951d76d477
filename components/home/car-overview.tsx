import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
const COMPACT_HEIGHT = 340;
const FRONT_CALLOUT_BOTTOM = "80%";
const REAR_CALLOUT_BOTTOM = "36%";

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
  const [isCompact, setIsCompact] = useState(false);
  const { engine, lights, doors, fuel } = getCallouts(
    t,
    state,
    fuelType,
    isConnected,
  );

  return (
    <View
      style={styles.overview}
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
          <Callout {...engine} side="left" bottom={FRONT_CALLOUT_BOTTOM} />
          <Callout {...doors} side="left" bottom={REAR_CALLOUT_BOTTOM} />
        </View>
        <View style={styles.carOutline} />
        <View style={styles.column}>
          <Callout {...lights} side="right" bottom={FRONT_CALLOUT_BOTTOM} />
          <Callout {...fuel} side="right" bottom={REAR_CALLOUT_BOTTOM} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The figure has an empty margin above and below the car, which extends under its neighbours.
  overview: {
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
  carOutline: { height: "100%", aspectRatio: 0.33, maxWidth: "50%" },
});
