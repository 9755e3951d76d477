import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { ChartCursor, ChartPlot } from "@/components/charts/chart-plot";
import { findNearestPoint } from "@/components/charts/chart-series-view";
import { buildChartView, CHART_INSET } from "@/components/charts/chart-view";
import { useChartGesture } from "@/components/charts/useChartGesture";
import { type ColorName, Sizes } from "@/design-system";
import type { ReadingPoint, ReadingSeries } from "@/domain/readings/Reading";

interface ReadingChartProps {
  /** Undefined while it loads. The chart keeps its height. */
  series: ReadingSeries | undefined;
  limit: number | null;
  height: number;
  color: ColorName;
  /** For screen readers. */
  summary: string | undefined;
  selectedPoint: ReadingPoint | null;
  onSelectPoint: (point: ReadingPoint | null) => void;
}

export function ReadingChart({
  series,
  limit,
  height,
  color,
  summary,
  selectedPoint,
  onSelectPoint,
}: ReadingChartProps) {
  const [width, setWidth] = useState(0);
  const view = useMemo(
    () =>
      series && width > 0
        ? buildChartView(series, { width, height, limit })
        : null,
    [series, width, height, limit],
  );
  const selectPosition = useCallback(
    (x: number | null) =>
      onSelectPoint(
        series && view && x !== null
          ? findNearestPoint(series.points, view.xScale.invert(x))
          : null,
      ),
    [onSelectPoint, series, view],
  );
  const gesture = useChartGesture(selectPosition);
  // The touch target of a low chart extends over the text above it.
  const touchPadding = Math.max(Sizes.touchTarget - height, 0);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible={summary !== undefined}
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[
          styles.chart,
          { height: height + touchPadding, marginTop: -touchPadding },
        ]}
      >
        {view && (
          <Svg width={width} height={height}>
            <ChartPlot view={view} color={color} />
            {selectedPoint && <ChartCursor view={view} point={selectedPoint} />}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the ends of the line with the card's text.
  chart: { justifyContent: "flex-end", marginHorizontal: -CHART_INSET },
});
