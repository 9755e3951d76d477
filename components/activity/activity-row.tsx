import { useTranslation } from "react-i18next";
import { getActivityRowView } from "@/components/activity/activity-row-view";
import { Row, Text } from "@/design-system";
import type { CommandLogEntry } from "@/domain/commands/Command";
import type { FuelType } from "@/domain/vehicles/Vehicle";
import { formatClockTime } from "@/i18n/formatClockTime";

interface ActivityRowProps {
  entry: CommandLogEntry;
  fuelType: FuelType;
}

export function ActivityRow({ entry, fuelType }: ActivityRowProps) {
  const { t } = useTranslation();
  const view = getActivityRowView(t, entry, fuelType);
  const time = formatClockTime(entry.sentAt);

  return (
    <Row
      {...view}
      accessibilityLabel={[view.title, view.subtitle, time].join(", ")}
      trailing={<Text variant="mono">{time}</Text>}
    />
  );
}
