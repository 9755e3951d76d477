import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getAlertIcon } from "@/components/alerts/alert-icon-view";
import { MaxFontScales, Row, Spacing, StatusDot, Text } from "@/design-system";
import type { Alert } from "@/domain/alerts/Alert";
import type { TemperatureUnit } from "@/domain/settings/temperature";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";
import { formatAlert } from "@/i18n/formatAlert";
import { formatClockTime } from "@/i18n/formatClockTime";

interface AlertRowProps {
  alert: Alert;
  vehicle: VehicleDetails;
  showsVehicleName: boolean;
  unit: TemperatureUnit;
  onPress: () => void;
}

export function AlertRow({
  alert,
  vehicle,
  showsVehicleName,
  unit,
  onPress,
}: AlertRowProps) {
  const { t } = useTranslation();
  const { icon, tone } = getAlertIcon(alert);
  const { title, detail } = formatAlert(t, alert, vehicle.fuelType, unit);
  const details = showsVehicleName ? [detail, vehicle.name] : [detail];
  const time = formatClockTime(alert.at);
  const label = [title, ...details, time].join(", ");
  // With larger text, a trailing time leaves too little width for the title's longest word.
  const isTimeTrailing =
    useWindowDimensions().fontScale <= MaxFontScales.compact;
  const subtitleLines = isTimeTrailing ? details : [...details, time];

  return (
    <Row
      icon={icon}
      tone={alert.read ? "neutral" : tone}
      title={title}
      subtitle={subtitleLines.join("\n")}
      accessibilityLabel={alert.read ? label : t("alerts.unread", { label })}
      chevron={false}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          {isTimeTrailing && <Text variant="mono">{time}</Text>}
          {!alert.read && <StatusDot tone="accent" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: Spacing.s },
});
