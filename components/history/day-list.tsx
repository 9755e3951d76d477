import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  formatDayHeading,
  groupItemsByDay,
} from "@/components/history/day-list-view";
import { RowGroupItem, SectionLabel, Sizes, Spacing } from "@/design-system";
import type { Page } from "@/domain/ports/Repositories";

export interface DayListProps<Item> {
  pages: Page<Item>[];
  now: number;
  paddingBottom: number;
  getItemTime: (item: Item) => number;
  renderRow: (item: Item) => ReactElement | null;
  onEndReached: () => void;
}

/** A new row scrolls into view at the top of the list, and moves nothing further down. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: Sizes.row };

/** A virtualised list with one card for each day. */
export function DayList<Item extends { id: string }>({
  pages,
  now,
  paddingBottom,
  getItemTime,
  renderRow,
  onEndReached,
}: DayListProps<Item>) {
  const { t } = useTranslation();
  const entries = useMemo(
    () =>
      groupItemsByDay(
        pages.flatMap(({ items }) => items),
        getItemTime,
      ),
    [pages, getItemTime],
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === "heading" ? (
          <SectionLabel>
            {formatDayHeading(t, entry.dayStartAt, now)}
          </SectionLabel>
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.item)}
          </RowGroupItem>
        )
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      indicatorStyle="white"
      contentContainerStyle={{
        paddingHorizontal: Spacing.gutter,
        paddingBottom,
      }}
    />
  );
}
