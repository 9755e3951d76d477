import { describe, expect, it } from "vitest";
import { findNearestPoint } from "@/components/charts/chart-series-view";
import { buildChartView, CHART_INSET } from "@/components/charts/chart-view";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/durations";
import type { ReadingKind, ReadingPoint } from "@/domain/readings/Reading";

/** The plot spans x 4 to 244, at 10 an hour, and y 4 to 104. */
function buildChart(
  points: ReadingPoint[],
  kind: ReadingKind = "fuelPct",
  limit: number | null = null,
) {
  return buildChartView(
    { kind, fromAt: 0, toAt: DAY_MS, points },
    { width: 240 + 2 * CHART_INSET, height: 100 + 2 * CHART_INSET, limit },
  );
}

/** One point a minute, with both hours included. */
function createPoints(
  fromHour: number,
  toHour: number,
  value: number,
): ReadingPoint[] {
  return Array.from({ length: (toHour - fromHour) * 60 + 1 }, (_, index) => ({
    at: fromHour * HOUR_MS + index * MINUTE_MS,
    value,
  }));
}

function parseYCoordinates(path: string): number[] {
  return [...path.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
}

describe("buildChartView", () => {
  it("draws no line for no points", () => {
    const view = buildChart([]);

    expect(view).toMatchObject({
      linePath: "",
      areaPath: "",
      isolatedPoints: [],
    });
  });

  it("draws a day without points as one gap", () => {
    const view = buildChart([]);

    expect(view.gapPath).toBe("M4,54L244,54");
  });

  it("draws one point as a dot", () => {
    const point = { at: DAY_MS, value: 50 };

    const view = buildChart([point]);

    expect(view.isolatedPoints).toEqual([point]);
  });

  it("draws the time before the first point as a gap", () => {
    const view = buildChart(createPoints(23, 24, 25));

    expect(view.gapPath).toBe("M4,79L234,79");
  });

  it("draws a constant value as a level line inside the plot", () => {
    const view = buildChart(createPoints(0, 24, 12.5), "batteryV");

    expect(new Set(parseYCoordinates(view.linePath))).toEqual(new Set([54]));
  });

  it("breaks the line for time out of range", () => {
    const points = [...createPoints(0, 10, 75), ...createPoints(14, 24, 50)];

    const view = buildChart(points);

    expect(view.linePath).toContain("L104,29M144,54");
    expect(view.gapPath).toBe("M104,29L144,54");
  });

  it.each([
    [100, 4],
    [0, 104],
  ])("keeps a one-minute spike to %d", (value, expectedY) => {
    const points = createPoints(0, 24, 50);
    points[603].value = value;

    const view = buildChart(points);

    expect(view.linePath).toContain(`L104.5,${expectedY}L`);
  });

  it("draws a noisy day with fewer than 300 vertices", () => {
    const points = createPoints(0, 24, 0).map(({ at }, index) => ({
      at,
      value: (index * 37) % 100,
    }));

    const view = buildChart(points);

    expect(parseYCoordinates(view.linePath).length).toBeLessThan(300);
  });

  it.each([
    ["batteryV", 12.4, 11.8, 104],
    ["interiorTempC", 22, 45, 4],
  ] as const)(
    "extends the %s axis to the alert limit",
    (kind, value, limit, expectedY) => {
      const view = buildChart(createPoints(0, 1, value), kind, limit);

      expect(view.limitY).toBe(expectedY);
    },
  );

  it.each([
    ["engineOn", 0, 1],
    ["locked", 1, 0],
  ] as const)(
    "draws a minute of changed %s as a raised step",
    (kind, restingValue, changedValue) => {
      const points = createPoints(0, 24, restingValue);
      points[600].value = changedValue;

      const view = buildChart(points, kind);

      expect(view.linePath).toContain("L104,104L104,4L104.2,4L104.2,104");
    },
  );
});

describe("findNearestPoint", () => {
  it("selects the nearer end of a gap", () => {
    const points = [...createPoints(0, 1, 75), ...createPoints(5, 6, 50)];

    expect(findNearestPoint(points, 4 * HOUR_MS)).toEqual({
      at: 5 * HOUR_MS,
      value: 50,
    });
  });

  it("returns null for no points", () => {
    expect(findNearestPoint([], 0)).toBeNull();
  });
});
