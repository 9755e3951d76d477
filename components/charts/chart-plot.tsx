import { memo, useId } from "react";
import {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { CHART_INSET, type ChartView } from "@/components/charts/chart-view";
import { type ColorName, Colors } from "@/design-system";
import type { ReadingPoint } from "@/domain/readings/Reading";

const LINE_WIDTH = 2;
const DOT_RADIUS = 3;

/** Memoised, so that a moving cursor does not redraw the paths. */
export const ChartPlot = memo(function ChartPlot({
  view,
  color,
}: {
  view: ChartView;
  color: ColorName;
}) {
  const gradientId = useId();
  const [startX, endX] = view.xScale.range();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={Colors[color]} stopOpacity={0.3} />
          <Stop offset={1} stopColor={Colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={view.areaPath} fill={`url(#${gradientId})`} />
      {view.limitY !== null && (
        <Line
          x1={startX}
          x2={endX}
          y1={view.limitY}
          y2={view.limitY}
          stroke={Colors.danger}
          strokeOpacity={0.55}
          strokeDasharray="3 4"
        />
      )}
      <Path
        d={view.gapPath}
        fill="none"
        stroke={Colors.textDisabled}
        strokeWidth={LINE_WIDTH}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <Path
        d={view.linePath}
        fill="none"
        stroke={Colors[color]}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {view.isolatedPoints.map(({ at, value }) => (
        <Circle
          key={at}
          cx={view.xScale(at)}
          cy={view.yScale(value)}
          r={DOT_RADIUS}
          fill={Colors[color]}
        />
      ))}
    </>
  );
});

export function ChartCursor({
  view,
  point,
}: {
  view: ChartView;
  point: ReadingPoint;
}) {
  const x = view.xScale(point.at);
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2="100%" stroke={Colors.outlineStrong} />
      <Circle
        cx={x}
        cy={view.yScale(point.value)}
        r={CHART_INSET}
        fill={Colors.text}
      />
    </>
  );
}
