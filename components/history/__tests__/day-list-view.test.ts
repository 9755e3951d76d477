import { describe, expect, it } from "vitest";
import {
  formatDayHeading,
  groupItemsByDay,
} from "@/components/history/day-list-view";
import { translator } from "@/test/launchApp";

function groupTimes(times: string[]) {
  return groupItemsByDay(
    times.map((id) => ({ id })),
    ({ id }) => Date.parse(id),
  );
}

describe("groupItemsByDay", () => {
  it("starts a card at local midnight", () => {
    const entries = groupTimes([
      "2026-07-02T09:00+01:00",
      "2026-07-02T00:00+01:00",
      "2026-07-01T23:59+01:00",
    ]);

    expect(entries).toMatchObject([
      { type: "heading" },
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { type: "heading" },
      { isFirst: true, isLast: true },
    ]);
  });

  it("keeps the key of the first entry when a new day is prepended", () => {
    const [previousEntry] = groupTimes(["2026-01-14T12:00Z"]);

    const [entry] = groupTimes(["2026-01-15T12:00Z", "2026-01-14T12:00Z"]);

    expect(entry.key).toBe(previousEntry.key);
  });

  it("keeps a 25-hour day in one card", () => {
    const entries = groupTimes(["2026-10-25T23:50Z", "2026-10-25T00:10+01:00"]);

    expect(entries.map(({ type }) => type)).toEqual(["heading", "row", "row"]);
  });
});

describe("formatDayHeading", () => {
  it.each([
    ["2026-03-30T00:00+01:00", "Today"],
    ["2026-03-29T23:59+01:00", "Yesterday"],
    ["2026-03-28T23:59Z", "Saturday 28 March"],
    ["2025-12-31T12:00Z", "31 December 2025"],
  ])("calls %s %s", (time, expectedHeading) => {
    const now = Date.parse("2026-03-30T00:10+01:00");

    expect(formatDayHeading(translator.t, Date.parse(time), now)).toBe(
      expectedHeading,
    );
  });
});
