import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import {
  formatRssi,
  getSignalView,
  type SignalReading,
} from "@/components/proximity/signal-view";
import {
  Card,
  Colors,
  Durations,
  Metric,
  Radius,
  Spacing,
  Tag,
  Text,
} from "@/design-system";

const MARKER_WIDTH = 12;
const MARKER_HEIGHT = 32;
const MARKER_TIMING = {
  duration: Durations.transitionMs,
  easing: Easing.linear,
};

export function SignalMeter(reading: SignalReading) {
  const { t } = useTranslation();
  const { level, tone, markerPct, segments } = getSignalView(reading);
  const { rssi } = reading;

  return (
    <Card>
      <View style={styles.row}>
        <Text variant="label">{t("proximity.signal.label")}</Text>
        <Tag label={t(`proximity.signal.levels.${level}`)} tone={tone} />
      </View>
      <Metric
        value={rssi === null ? t("common.unknownValue") : formatRssi(rssi)}
        unit={rssi === null ? undefined : t("proximity.signal.unit")}
      />
      <View aria-hidden>
        <View style={styles.track}>
          {segments.map(({ color, widthPct }) => (
            <View
              key={color}
              style={[
                styles.segment,
                { flexGrow: widthPct, backgroundColor: Colors[color] },
              ]}
            />
          ))}
          {markerPct !== null && <Marker positionPct={markerPct} />}
        </View>
        <View style={styles.row}>
          <Text variant="mono">{t("proximity.signal.locks")}</Text>
          <Text variant="mono">{t("proximity.signal.unlocks")}</Text>
        </View>
      </View>
    </Card>
  );
}

function Marker({ positionPct }: { positionPct: number }) {
  const animatedPct = useDerivedValue(() =>
    withTiming(positionPct, MARKER_TIMING),
  );
  const positionStyle = useAnimatedStyle(() => ({
    left: `${animatedPct.get()}%`,
  }));
  return <Animated.View style={[styles.marker, positionStyle]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  track: {
    height: MARKER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginTop: Spacing.s,
  },
  segment: { height: 10, borderRadius: Radius.round },
  marker: {
    position: "absolute",
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 3,
    borderRadius: Radius.round,
    borderColor: Colors.card,
    backgroundColor: Colors.text,
  },
});
