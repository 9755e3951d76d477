import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLastSeen } from "@/components/garage/vehicle-card-view";
import { MINUTE_MS } from "@/core/durations";
import { MaxFontScales, Spacing, Text } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { LinkBadge } from "@/screens/shared/link-badge";

/** The link badge of the active car, and the last-seen time of any car that is not connected. */
export function VehicleLinkStatus({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected() && vehicle.isActive;
  const now = useCurrentTime(isConnected ? null : MINUTE_MS);

  return (
    <View style={styles.status}>
      {vehicle.isActive && <LinkBadge />}
      {!isConnected && (
        <Text variant="mono" maxFontSizeMultiplier={MaxFontScales.compact}>
          {formatLastSeen(t, vehicle.lastSeenAt, now)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: Spacing.xs } });
