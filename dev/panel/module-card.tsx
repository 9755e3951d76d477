import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Card, Spacing, StatusBadge, Text } from "@/design-system";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { formatCarState, getModuleBadge } from "@/dev/panel/module-view";

export interface ModuleProps {
  module: SimulatedModule;
}

/** The code printed on the module, and the car's true state. */
export function ModuleCard({ module }: ModuleProps) {
  const car = useStore(module.store, (state) => state.car);
  const isPaired = useStore(module.store, (state) => state.key !== null);
  const isSynced = useStore(module.activityStore, (state) => state.isSynced);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="rowTitle">{module.name}</Text>
        <StatusBadge {...getModuleBadge(isPaired, isSynced)} />
      </View>
      <View style={styles.row}>
        <Text variant="label">Pairing code</Text>
        <Text selectable variant="code" tone="accent" testID="pairing-code">
          {module.code.slice(0, 3)} {module.code.slice(3)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" testID="true-car-state">
        {formatCarState(car)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", gap: Spacing.s },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
