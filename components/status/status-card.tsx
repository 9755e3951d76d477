import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ReadingChart } from "@/components/charts/reading-chart";
import { TimeAxis } from "@/components/charts/time-axis";
import {
  type FormatContext,
  formatReading,
  getReadingLabel,
  summariseSeries,
} from "@/components/status/reading-text-view";
import { ReadingTime } from "@/components/status/reading-time";
import {
  formatCurrentReading,
  getChartColor,
  getLimitWarning,
  type VehicleStatus,
} from "@/components/status/status-card-view";
import { Card, Metric, Spacing, Tag, Text } from "@/design-system";
import {
  getReadingValue,
  isBooleanReading,
  type ReadingKind,
  type ReadingPoint,
  type ReadingSeries,
} from "@/domain/readings/Reading";

const CHART_HEIGHT = 62;
const COMPACT_CHART_HEIGHT = 26;

interface StatusCardProps {
  kind: ReadingKind;
  status: VehicleStatus;
  series: ReadingSeries | undefined;
  limit: number | null;
  now: number;
  context: FormatContext;
}

/** One reading with its chart. A touched point takes the position of the current value and its age. */
export function StatusCard({
  kind,
  status,
  series,
  limit,
  now,
  context,
}: StatusCardProps) {
  const { t } = context;
  const [selectedPoint, setSelectedPoint] = useState<ReadingPoint | null>(null);
  const summary = useMemo(
    () => series && summariseSeries(context, series, limit),
    [context, series, limit],
  );
  const isCompact = isBooleanReading(kind);
  const { text, unit, color } = selectedPoint
    ? formatReading(context, kind, selectedPoint.value)
    : formatCurrentReading(context, kind, status);

  const label = (
    <Text role="heading" variant="label">
      {getReadingLabel(context, kind)}
    </Text>
  );
  const time = (
    <ReadingTime
      selectedAt={selectedPoint?.at}
      staleSince={status.staleSince}
      now={now}
    />
  );
  const chart = (
    <ReadingChart
      series={series}
      limit={limit}
      height={isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT}
      color={getChartColor(kind, status)}
      summary={summary}
      selectedPoint={selectedPoint}
      onSelectPoint={setSelectedPoint}
    />
  );

  if (isCompact) {
    return (
      <Card style={[styles.card, styles.compactCard]}>
        <View style={styles.compactTexts}>
          {label}
          <Text variant="heading" color={color} style={styles.compactValue}>
            {text}
          </Text>
          {time}
        </View>
        {chart}
      </Card>
    );
  }

  const warning = getLimitWarning(t, kind, status, limit);
  const hasValue = getReadingValue(status, kind) !== null;
  const hasHistory = series !== undefined && series.points.length > 0;
  return (
    <Card style={[styles.card, styles.wideCard]}>
      <View style={styles.header}>
        {label}
        {time}
      </View>
      <View style={styles.value}>
        <Metric value={text} unit={unit} />
        {warning !== null && !selectedPoint && (
          <Tag label={warning} tone="danger" />
        )}
        {!hasValue && !selectedPoint && (
          <Text variant="caption" style={styles.note}>
            {t("status.notReported")}
          </Text>
        )}
      </View>
      {(hasValue || hasHistory) && (
        <>
          {chart}
          <TimeAxis fromAt={series?.fromAt} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: Spacing.m },
  compactCard: { flex: 1 },
  note: { flex: 1 },
  // The negative margin fits "15 min ago" and its tag on one line of a 360 pt screen.
  compactTexts: {
    flexGrow: 1,
    marginRight: -Spacing.m,
    marginBottom: Spacing.xs,
  },
  compactValue: { marginTop: Spacing.xs },
  wideCard: { paddingTop: Spacing.gap },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.s,
  },
  value: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.gap,
    marginBottom: Spacing.xs,
  },
});
