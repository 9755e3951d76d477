import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Colors, Icon, Spacing, StatusBadge, Text } from "@/design-system";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";
import { formatCarState, getModuleBadge } from "@/dev/panel/module-view";
import { useSimulator } from "@/dev/preview/SimulatorContext";

interface ModuleSectionProps {
  selectedModule: SimulatedModule;
  onSelect: (module: SimulatedModule) => void;
}

/** Each module's pairing code and its car's true state. The selected one receives the controls. */
export function ModuleSection({
  selectedModule,
  onSelect,
}: ModuleSectionProps) {
  const { modules } = useSimulator();

  return (
    <Section title="Modules and pairing codes">
      {modules.map((module) => (
        <ModuleRow
          key={module.id}
          module={module}
          isSelected={module === selectedModule}
          onPress={() => onSelect(module)}
        />
      ))}
    </Section>
  );
}

interface ModuleRowProps extends ModuleProps {
  isSelected: boolean;
  onPress: () => void;
}

function ModuleRow({ module, isSelected, onPress }: ModuleRowProps) {
  const car = useStore(module.store, (state) => state.car);
  const isPaired = useStore(module.store, (state) => state.key !== null);
  const isSynced = useStore(module.activityStore, (state) => state.isSynced);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "text" : "textMuted"}
      />
      <View style={styles.summary}>
        <View style={styles.heading}>
          <View>
            <Text variant="rowTitle">{module.name}</Text>
            <StatusBadge {...getModuleBadge(isPaired, isSynced)} />
          </View>
          <Text
            selectable
            variant="code"
            color={isSelected ? "accent" : "textSecondary"}
          >
            {module.code.slice(0, 3)} {module.code.slice(3)}
          </Text>
        </View>
        <Text variant="caption">{formatCarState(car)}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.m,
    paddingHorizontal: Spacing.l,
    paddingVertical: Spacing.m,
  },
  pressed: { backgroundColor: Colors.divider },
  summary: { flex: 1, gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
