import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type { Page, PageCursor } from "@/domain/ports/Repositories";

export type PageLoader<Item> = (
  cursor: PageCursor | null,
) => Promise<Page<Item>>;

interface PagedListState<Item> {
  /** Empty until the first page has loaded. */
  pages: Page<Item>[];
  /** Describes the most recent load. A failure keeps `pages`. */
  hasLoadFailed: boolean;
}

/** The newest pages of a stored list. Its methods never reject. */
export class PagedList<Item> {
  readonly store = createStore<PagedListState<Item>>(() => ({
    pages: [],
    hasLoadFailed: false,
  }));
  private readonly mutex = new Mutex();
  private requestedPageCount = 1;
  private isReloadQueued = false;

  constructor(
    private readonly loadPage: PageLoader<Item>,
    private readonly crashReporter: CrashReporter,
  ) {}

  /** Replaces all pages at once, so the list never shrinks under the scroll position. */
  async reloadPages(): Promise<void> {
    if (this.isReloadQueued) return;
    this.isReloadQueued = true;
    await this.mutex.runExclusive(() => {
      this.isReloadQueued = false;
      return this.loadPagesAfter([]);
    });
  }

  /** Publishes nothing after the last page: a list view reports its end again on each update. */
  async loadNextPage(): Promise<void> {
    const { pages } = this.store.getState();
    if (!pages.at(-1)?.nextCursor) return;
    this.requestedPageCount = pages.length + 1;
    await this.mutex.runExclusive(() =>
      this.loadPagesAfter(this.store.getState().pages),
    );
  }

  private async loadPagesAfter(loadedPages: Page<Item>[]): Promise<void> {
    const pages = [...loadedPages];
    try {
      while (pages.length < this.requestedPageCount) {
        const lastPage = pages.at(-1);
        if (lastPage?.nextCursor === null) break;
        pages.push(await this.loadPage(lastPage?.nextCursor ?? null));
      }
      this.store.setState({ pages, hasLoadFailed: false });
    } catch (error) {
      this.crashReporter.reportError(error);
      this.store.setState({ hasLoadFailed: true });
    }
  }
}
