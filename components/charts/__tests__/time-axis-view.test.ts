import { describe, expect, it } from "vitest";
import { getTimeTicks } from "@/components/charts/time-axis-view";

describe("getTimeTicks in Europe/London", () => {
  it.each([
    [
      "an ordinary day",
      "2026-01-14T09:41:20Z",
      ["10:00", "16:00", "22:00", "04:00"],
    ],
    [
      "a start on the hour",
      "2026-01-14T09:00:00Z",
      ["09:00", "15:00", "21:00", "03:00"],
    ],
    [
      "the spring clock change",
      "2026-03-28T11:30:00Z",
      ["12:00", "18:00", "00:00", "07:00"],
    ],
    [
      "the autumn clock change",
      "2026-10-24T10:30:00Z",
      ["12:00", "18:00", "00:00", "05:00"],
    ],
    [
      "a start in the repeated hour",
      "2026-10-25T01:30:00Z",
      ["02:00", "08:00", "14:00", "20:00"],
    ],
  ])("labels %s in local time", (_title, fromTime, expectedLabels) => {
    const ticks = getTimeTicks(Date.parse(fromTime));

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it("spaces ticks by elapsed time across a clock change", () => {
    const ticks = getTimeTicks(Date.parse("2026-03-28T12:00:00Z"));

    expect(ticks.map(({ fraction }) => fraction)).toEqual([0, 0.25, 0.5, 0.75]);
  });
});
