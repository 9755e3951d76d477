import type { Page, PageCursor } from "@/domain/ports/Repositories";

export const PAGE_SIZE = 50;

/** Sorts after every row, so the page that follows it is the newest. */
export const FIRST_PAGE_CURSOR: PageCursor = {
  at: Number.MAX_SAFE_INTEGER,
  rowId: 0,
};

/** `rows` is the result of a query with `LIMIT PAGE_SIZE` that also selects the cursor's columns. */
export function createPage<Row extends PageCursor, Item>(
  rows: Row[],
  parseRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(parseRow),
    nextCursor: lastRow ? { at: lastRow.at, rowId: lastRow.rowId } : null,
  };
}
