import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import {
  MaxFontScales,
  Screen,
  Spacing,
  TabHeader,
  Text,
} from "@/design-system";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { LinkBadge } from "@/screens/shared/link-badge";
import { StatusCards } from "@/screens/status/status-cards";

export function StatusScreen() {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const hasSeveralVehicles = useStore(
    useServices().vehicles.store,
    ({ vehicles }) => vehicles.length > 1,
  );

  const subtitle = (
    <View style={styles.subtitle}>
      <LinkBadge />
      {hasSeveralVehicles && (
        <Text
          variant="mono"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={MaxFontScales.compact}
          style={styles.name}
        >
          {vehicle.name}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      scroll
      aboveTabBar
      header={<TabHeader title={t("status.title")} subtitle={subtitle} />}
    >
      <StatusCards key={vehicle.id} vehicle={vehicle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: "row", gap: Spacing.l },
  name: { flex: 1 },
});
