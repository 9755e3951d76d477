import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DayList, type DayListProps } from "@/components/history/day-list";
import { useServices } from "@/composition/ServicesProvider";
import { MINUTE_MS } from "@/core/durations";
import { Banner, Button, EmptyState, Screen, Spacing } from "@/design-system";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";
import { type PageSource, usePagedList } from "@/screens/hooks/usePagedList";

interface HistoryLayoutProps<Item>
  extends PageSource<Item>,
    Pick<DayListProps<Item>, "getItemTime" | "paddingBottom" | "renderRow"> {
  header: ReactNode;
  emptyState: ReactElement;
}

/** The screen that Alerts and Activity share: a paged list by day, with its empty and error states. */
export function HistoryLayout<Item extends { id: string }>({
  header,
  emptyState,
  loadPage,
  events,
  ...listProps
}: HistoryLayoutProps<Item>) {
  const { t } = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const list = usePagedList({ loadPage, events });
  const { pages, hasLoadFailed } = useStore(list.store);
  const hasItems = pages.some(({ items }) => items.length > 0);
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void list.reloadPages(),
  };

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.header}>
        {header}
        <WriteFailureBanner />
        {hasItems && hasLoadFailed && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t("activity.list.updateFailed")}
            action={retryAction}
          />
        )}
      </View>
      {hasItems ? (
        <DayList
          {...listProps}
          pages={pages}
          now={now}
          onEndReached={() => void list.loadNextPage()}
        />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.message}
        >
          {hasLoadFailed ? (
            <EmptyState
              icon="database-alert"
              tone="danger"
              title={t("activity.list.loadFailed.title")}
              body={t("activity.list.loadFailed.body")}
            >
              <Button {...retryAction} />
            </EmptyState>
          ) : (
            // The first page takes about one frame, so a spinner would only flicker.
            pages.length > 0 && emptyState
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

function WriteFailureBanner() {
  const { t } = useTranslation();
  const { hasWriteFailed } = useStore(useServices().storage.store);
  if (!hasWriteFailed) return null;
  return (
    <Banner
      tone="warning"
      icon="content-save-alert"
      title={t("activity.list.writeFailed.title")}
      body={t("activity.list.writeFailed.body")}
    />
  );
}

const styles = StyleSheet.create({
  // The list has its own padding, so that it scrolls to the edges of the screen.
  content: { paddingHorizontal: 0, paddingBottom: 0, gap: Spacing.section },
  header: { paddingHorizontal: Spacing.gutter, gap: Spacing.section },
  message: {
    flexGrow: 1,
    paddingHorizontal: Spacing.gutter,
    paddingBottom: Spacing.xxl,
  },
});
