import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AlertRow } from "@/components/alerts/alert-row";
import { useServices } from "@/composition/ServicesProvider";
import { EmptyState, Spacing, TabHeader } from "@/design-system";
import type { Alert } from "@/domain/alerts/Alert";
import type { PageCursor } from "@/domain/ports/Repositories";
import { MarkAllReadButton } from "@/screens/alerts/mark-all-read-button";
import { NotificationsNotice } from "@/screens/alerts/notifications-notice";
import { HistoryLayout } from "@/screens/history/history-layout";
import { useOpenAlert } from "@/screens/hooks/useOpenAlert";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";

const getAlertTime = ({ at }: Alert) => at;

export function AlertsScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { alertHistory } = services;
  const vehicles = useStore(services.vehicles.store, (state) => state.vehicles);
  const unit = useTemperatureUnit();
  const openAlert = useOpenAlert();
  const loadPage = useCallback(
    (cursor: PageCursor | null) => alertHistory.listAlerts(cursor),
    [alertHistory],
  );

  function renderRow(alert: Alert) {
    const vehicle = vehicles.find(({ id }) => id === alert.vehicleId);
    // A deleted car's alerts stay in the list until it reloads.
    if (vehicle === undefined) return null;
    return (
      <AlertRow
        alert={alert}
        vehicle={vehicle}
        showsVehicleName={vehicles.length > 1}
        unit={unit}
        onPress={() =>
          void openAlert({ alertId: alert.id, vehicleId: vehicle.id })
        }
      />
    );
  }

  return (
    <HistoryLayout
      header={
        <>
          <TabHeader
            title={t("alerts.title")}
            actions={<MarkAllReadButton />}
          />
          <NotificationsNotice />
        </>
      }
      emptyState={
        <EmptyState
          icon="bell-check"
          title={t("alerts.empty.title")}
          body={t("alerts.empty.body")}
        />
      }
      loadPage={loadPage}
      events={alertHistory.events}
      getItemTime={getAlertTime}
      renderRow={renderRow}
      paddingBottom={Spacing.xs}
    />
  );
}
