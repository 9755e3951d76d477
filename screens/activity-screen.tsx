import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ActivityRow } from "@/components/activity/activity-row";
import { useServices } from "@/composition/ServicesProvider";
import { EmptyState, useSafeAreaPadding } from "@/design-system";
import type { CommandLogEntry } from "@/domain/commands/Command";
import type { PageCursor } from "@/domain/ports/Repositories";
import { HistoryLayout } from "@/screens/history/history-layout";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { BackHeader } from "@/screens/shared/back-header";

const getEntryTime = ({ sentAt }: CommandLogEntry) => sentAt;

export function ActivityScreen() {
  const { t } = useTranslation();
  const { commandLog } = useServices();
  const { id: vehicleId, fuelType } = useActiveVehicle();
  const padding = useSafeAreaPadding();
  const loadPage = useCallback(
    (cursor: PageCursor | null) => commandLog.listEntries(vehicleId, cursor),
    [commandLog, vehicleId],
  );

  return (
    <HistoryLayout
      header={<BackHeader title={t("activity.title")} />}
      emptyState={
        <EmptyState
          icon="history"
          title={t("activity.empty.title")}
          body={t("activity.empty.body")}
        />
      }
      loadPage={loadPage}
      events={commandLog.events}
      getItemTime={getEntryTime}
      renderRow={(entry) => <ActivityRow entry={entry} fuelType={fuelType} />}
      paddingBottom={padding.bottom}
    />
  );
}
