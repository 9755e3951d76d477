import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StatusCard } from "@/components/status/status-card";
import { MINUTE_MS } from "@/core/durations";
import { Banner, EmptyState, Spacing, Text } from "@/design-system";
import type { ReadingKind } from "@/domain/readings/Reading";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";
import { useEnabledAlertLimit } from "@/screens/hooks/useEnabledAlertLimit";
import { useReadingSeries } from "@/screens/hooks/useReadingSeries";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";
import { useVehicleStatus } from "@/screens/hooks/useVehicleStatus";

export function StatusCards({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { fuelType } = vehicle;
  const unit = useTemperatureUnit();
  const context = useMemo(() => ({ t, fuelType, unit }), [t, fuelType, unit]);
  const status = useVehicleStatus();
  const now = useCurrentTime(status?.staleSince ? MINUTE_MS : null);
  const { seriesList, hasLoadFailed, loadSeries } = useReadingSeries(
    vehicle.id,
  );
  const batteryLimitV = useEnabledAlertLimit(vehicle, "lowBattery");
  const temperatureLimitC = useEnabledAlertLimit(vehicle, "highCabinTemp");

  if (status === null) {
    return (
      <EmptyState
        icon="chart-line"
        title={t("status.empty.title")}
        body={t("status.empty.body")}
      />
    );
  }

  const renderCard = (kind: ReadingKind, limit: number | null = null) => (
    <StatusCard
      kind={kind}
      status={status}
      series={seriesList.find((series) => series.kind === kind)}
      limit={limit}
      now={now}
      context={context}
    />
  );

  return (
    <>
      {hasLoadFailed && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t("status.loadFailed")}
          action={{
            label: t("common.retry"),
            onPress: () => void loadSeries(),
          }}
        />
      )}
      <View style={styles.row}>
        {renderCard("engineOn")}
        {renderCard("locked")}
      </View>
      {renderCard("batteryV", batteryLimitV)}
      {renderCard("interiorTempC", temperatureLimitC)}
      {renderCard("fuelPct")}
      <Text variant="caption" align="center" style={styles.hint}>
        {t("status.chartHint")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.gap },
  hint: { paddingHorizontal: Spacing.xl, paddingTop: Spacing.xs },
});
