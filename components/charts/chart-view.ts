import { type ScaleLinear, scaleLinear } from "d3-scale";
import { curveLinear, curveStepAfter, line } from "d3-shape";
import {
  downsampleSegment,
  findChanges,
  findExtremes,
  type Segment,
  splitAtGaps,
} from "@/components/charts/chart-series-view";
import { computeMean, roundToTenth } from "@/core/math";
import {
  isBooleanReading,
  type ReadingKind,
  type ReadingPoint,
  type ReadingSeries,
} from "@/domain/readings/Reading";

/** Keeps the line and its dots inside the SVG. */
export const CHART_INSET = 4;
/** A narrower segment would be invisible as a line. */
const MIN_SEGMENT_WIDTH = 2;

/** The value axis covers at least this range, so that noise and a constant value draw flat. */
const MIN_VALUE_RANGES: Record<ReadingKind, [number, number]> = {
  batteryV: [12, 13],
  interiorTempC: [15, 25],
  fuelPct: [0, 100],
  engineOn: [0, 1],
  locked: [0, 1],
};

interface ChartOptions {
  width: number;
  height: number;
  /** The alert limit, in the unit of the readings. */
  limit: number | null;
}

export interface ChartView {
  linePath: string;
  areaPath: string;
  /** The dotted line across time with no readings. */
  gapPath: string;
  /** One point for each segment that is too short to draw. */
  isolatedPoints: ReadingPoint[];
  limitY: number | null;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

export function buildChartView(
  series: ReadingSeries,
  options: ChartOptions,
): ChartView {
  const { width, height, limit } = options;
  const isStepped = isBooleanReading(series.kind);
  const xScale = scaleLinear(
    [series.fromAt, series.toAt],
    [CHART_INSET, width - CHART_INSET],
  );
  const yScale = createValueScale(series, options);
  const getX = ({ at }: ReadingPoint) => roundToTenth(xScale(at));
  const getY = ({ value }: ReadingPoint) => roundToTenth(yScale(value));
  const drawLine = line(getX, getY).curve(
    isStepped ? curveStepAfter : curveLinear,
  );
  const baselineY = isStepped ? height - CHART_INSET : height;

  const segments = splitAtGaps(series.points).map((segment) => ({
    ...segment,
    path: drawLine(
      isStepped
        ? [segment.first, ...findChanges(segment.points), segment.last]
        : downsampleSegment(segment),
    ),
  }));
  const gaps = [
    ...findOuterGaps(series),
    ...(isStepped ? [] : findInnerGaps(segments)),
  ].filter(([start, end]) => getX(end) - getX(start) >= MIN_SEGMENT_WIDTH);

  return {
    linePath: segments.map(({ path }) => path).join(""),
    areaPath: segments
      .map(({ path, first }) => `${path}V${baselineY}H${getX(first)}Z`)
      .join(""),
    gapPath: gaps.map(drawLine).join(""),
    isolatedPoints: segments
      .filter(({ first, last }) => getX(last) - getX(first) < MIN_SEGMENT_WIDTH)
      .map(({ last }) => last),
    limitY: limit === null ? null : yScale(limit),
    xScale,
    yScale,
  };
}

function createValueScale(
  { kind, points }: ReadingSeries,
  { height, limit }: ChartOptions,
) {
  const values = [
    ...MIN_VALUE_RANGES[kind],
    ...findExtremes(points).map(({ value }) => value),
    ...(limit === null ? [] : [limit]),
  ];
  const domain = [Math.min(...values), Math.max(...values)];
  // Locked is the resting state, so time unlocked is what rises from the baseline.
  if (kind === "locked") domain.reverse();
  return scaleLinear(domain, [height - CHART_INSET, CHART_INSET]);
}

type Gap = [start: ReadingPoint, end: ReadingPoint];

/** Level lines from the edges of the time window to the first and last reading. */
function findOuterGaps({ kind, points, fromAt, toAt }: ReadingSeries): Gap[] {
  // With no readings, the whole window is one gap through the middle of the axis.
  const first = points[0] ?? {
    at: toAt,
    value: computeMean(MIN_VALUE_RANGES[kind]),
  };
  const last = points.at(-1) ?? first;
  return [
    [{ ...first, at: fromAt }, first],
    [last, { ...last, at: toAt }],
  ];
}

function findInnerGaps(segments: Segment[]): Gap[] {
  return segments.flatMap(({ last }, index): Gap[] => {
    const nextSegment = segments[index + 1];
    return nextSegment ? [[last, nextSegment.first]] : [];
  });
}
