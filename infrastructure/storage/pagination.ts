import type { Page, PageCursor } from "@/domain/ports/Repositories";

export const PAGE_SIZE = 50;

/** Sorts after every row, so the page that follows it is the newest. */
export const FIRST_PAGE_CURSOR: PageCursor = {
  at: Number.MAX_SAFE_INTEGER,
  rowId: 0,
};

export function createPage<Item>(
  items: Item[],
  lastCursor: PageCursor | undefined,
): Page<Item> {
  return {
    items,
    nextCursor: items.length === PAGE_SIZE && lastCursor ? lastCursor : null,
  };
}
