import { MINUTE_MS } from "@/core/durations";
import {
  READING_INTERVAL_MS,
  type ReadingPoint,
} from "@/domain/readings/Reading";

/** Readings further apart than this have time out of range between them. */
const MAX_READING_SPACING_MS = 2.5 * READING_INTERVAL_MS;
/** About the width of the line on a 24 h chart. */
const BUCKET_DURATION_MS = 10 * MINUTE_MS;

/** Consecutive readings with no gap, oldest first. */
export interface Segment {
  first: ReadingPoint;
  last: ReadingPoint;
  points: ReadingPoint[];
}

export function splitAtGaps(points: ReadingPoint[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (const point of points) {
    if (!segment || point.at - segment.last.at > MAX_READING_SPACING_MS) {
      segment = { first: point, last: point, points: [] };
      segments.push(segment);
    }
    segment.points.push(point);
    segment.last = point;
  }
  return segments;
}

/** Keeps the ends, and the lowest and highest point of each bucket, so that a spike survives. */
export function downsampleSegment({
  first,
  last,
  points,
}: Segment): ReadingPoint[] {
  const keptPoints = new Set([first, last]);
  let lowest = first;
  let highest = first;
  for (const point of points) {
    if (getBucketIndex(point) !== getBucketIndex(lowest)) {
      keptPoints.add(lowest).add(highest);
      lowest = point;
      highest = point;
    }
    if (point.value < lowest.value) lowest = point;
    if (point.value > highest.value) highest = point;
  }
  keptPoints.add(lowest).add(highest);
  return [...keptPoints].sort((a, b) => a.at - b.at);
}

/** The lowest point, then the highest. Empty if `points` is. */
export function findExtremes(points: ReadingPoint[]): ReadingPoint[] {
  if (points.length === 0) return [];
  return [
    points.reduce((lowest, point) =>
      point.value < lowest.value ? point : lowest,
    ),
    points.reduce((highest, point) =>
      point.value > highest.value ? point : highest,
    ),
  ];
}

/** The points whose value differs from that of their predecessor. */
export function findChanges(points: ReadingPoint[]): ReadingPoint[] {
  return points.filter(
    ({ value }, index) => index > 0 && value !== points[index - 1]?.value,
  );
}

export function findNearestPoint(
  points: ReadingPoint[],
  at: number,
): ReadingPoint | null {
  if (points.length === 0) return null;
  return points.reduce((nearest, point) =>
    Math.abs(point.at - at) < Math.abs(nearest.at - at) ? point : nearest,
  );
}

/** Counted from the epoch, so that the line keeps its shape as the time window moves. */
function getBucketIndex({ at }: ReadingPoint): number {
  return Math.floor(at / BUCKET_DURATION_MS);
}
