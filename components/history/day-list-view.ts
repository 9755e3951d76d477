import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";
import type { TFunction } from "i18next";

type DayListEntry<Item> =
  | { type: "heading"; key: string; dayStartAt: number }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Inserts a heading before each local calendar day. `items` must be sorted by time. */
export function groupItemsByDay<Item extends { id: string }>(
  items: Item[],
  getItemTime: (item: Item) => number,
): DayListEntry<Item>[] {
  const rows = items.map((item) => ({
    item,
    dayStartAt: startOfDay(getItemTime(item)).getTime(),
  }));
  return rows.flatMap(({ item, dayStartAt }, index): DayListEntry<Item>[] => {
    const isFirst = dayStartAt !== rows[index - 1]?.dayStartAt;
    const isLast = dayStartAt !== rows[index + 1]?.dayStartAt;
    const row = { type: "row", key: item.id, item, isFirst, isLast } as const;
    if (!isFirst) return [row];
    // The list anchors its scroll position by key. With a constant key at the top, a new day
    // is inserted in view and not above it.
    const key = index === 0 ? "newestDay" : String(dayStartAt);
    return [{ type: "heading", key, dayStartAt }, row];
  });
}

export function formatDayHeading(
  t: TFunction,
  at: number,
  now: number,
): string {
  const dayCount = differenceInCalendarDays(now, at);
  if (dayCount === 0) return t("activity.list.today");
  if (dayCount === 1) return t("activity.list.yesterday");
  return format(at, isSameYear(at, now) ? "EEEE d MMMM" : "d MMMM yyyy");
}
