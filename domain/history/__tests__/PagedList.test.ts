import { describe, expect, it, vi } from "vitest";
import { PagedList } from "@/domain/history/PagedList";
import type { PageCursor } from "@/domain/ports/Repositories";
import { RecordingCrashReporter } from "@/test/RecordingCrashReporter";

/** Pages of two over the row ids 5 to 1, with the first page loaded. */
async function createList() {
  const rowIds = [5, 4, 3, 2, 1];
  const loadPage = vi.fn(async (cursor: PageCursor | null) => {
    const items = rowIds
      .filter((rowId) => cursor === null || rowId < cursor.rowId)
      .slice(0, 2);
    return {
      items,
      nextCursor: items.length === 2 ? { at: 0, rowId: items[1] } : null,
    };
  });
  const list = new PagedList(loadPage, new RecordingCrashReporter());
  await list.reloadPages();
  loadPage.mockClear();
  const getItems = () =>
    list.store.getState().pages.flatMap(({ items }) => items);
  return { getItems, list, loadPage, rowIds };
}

describe("PagedList", () => {
  it("starts with one page", async () => {
    const { getItems } = await createList();

    expect(getItems()).toEqual([5, 4]);
  });

  it("appends one page for simultaneous requests", async () => {
    const { getItems, list } = await createList();

    await Promise.all([list.loadNextPage(), list.loadNextPage()]);

    expect(getItems()).toEqual([5, 4, 3, 2]);
  });

  it("stops querying after the last page", async () => {
    const { list, loadPage } = await createList();

    for (let index = 0; index < 5; index++) await list.loadNextPage();

    expect(loadPage).toHaveBeenCalledTimes(2);
  });

  it("publishes no update for a request after the last page", async () => {
    const { list } = await createList();
    await list.loadNextPage();
    await list.loadNextPage();
    const finalState = list.store.getState();

    await list.loadNextPage();

    expect(list.store.getState()).toBe(finalState);
  });

  it("replaces all loaded pages in one update", async () => {
    const { getItems, list, rowIds } = await createList();
    await list.loadNextPage();
    const updates: number[][] = [];
    list.store.subscribe(() => updates.push(getItems()));

    rowIds.unshift(6);
    await list.reloadPages();

    expect(updates).toEqual([[6, 5, 4, 3]]);
  });

  it("skips no row when the next page is requested during a reload", async () => {
    const { getItems, list, rowIds } = await createList();

    rowIds.unshift(6);
    await Promise.all([list.reloadPages(), list.loadNextPage()]);

    expect(getItems()).toEqual([6, 5, 4, 3]);
  });

  it("reloads once for a burst of changes", async () => {
    const { list, loadPage } = await createList();

    await Promise.all([
      list.reloadPages(),
      list.reloadPages(),
      list.reloadPages(),
    ]);

    expect(loadPage).toHaveBeenCalledOnce();
  });

  it("keeps its pages when a load fails", async () => {
    const { list, loadPage } = await createList();
    loadPage.mockRejectedValueOnce(new Error("disk I/O error"));

    await list.reloadPages();

    expect(list.store.getState()).toMatchObject({
      pages: [{ items: [5, 4] }],
      hasLoadFailed: true,
    });
  });

  it("includes a page that failed in the next reload", async () => {
    const { getItems, list, loadPage } = await createList();
    loadPage.mockRejectedValueOnce(new Error("disk I/O error"));
    await list.loadNextPage();

    await list.reloadPages();

    expect(getItems()).toEqual([5, 4, 3, 2]);
  });
});
