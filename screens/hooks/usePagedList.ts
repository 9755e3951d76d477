import type { Emitter } from "nanoevents";
import { useEffect, useMemo } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { PagedList, type PageLoader } from "@/domain/history/PagedList";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

export interface PageSource<Item> {
  /** A different function starts a new list. */
  loadPage: PageLoader<Item>;
  events: Emitter<{ changed(): void }>;
}

/** A list that follows its source while the screen is visible. */
export function usePagedList<Item>({
  loadPage,
  events,
}: PageSource<Item>): PagedList<Item> {
  const { crashReporter } = useServices();
  const isVisible = useIsScreenVisible();
  const list = useMemo(
    () => new PagedList(loadPage, crashReporter),
    [loadPage, crashReporter],
  );

  useEffect(() => {
    if (!isVisible) return;
    void list.reloadPages();
    return events.on("changed", () => void list.reloadPages());
  }, [events, isVisible, list]);

  return list;
}
