import { StyleSheet, View } from "react-native";
import {
  IconButton,
  Screen,
  SegmentedControl,
  Spacing,
  TabHeader,
  Text,
} from "@/design-system";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { PAGE_NAMES, type PageName, PanelPage } from "@/dev/panel/panel-page";
import { ResetButtons } from "@/dev/panel/reset-buttons";
import { CommandLogSection } from "@/dev/panel/sections/command-log-section";
import { ExternalAppSection } from "@/dev/panel/sections/external-app-section";
import { ModuleSection } from "@/dev/panel/sections/module-section";
import { NotificationSection } from "@/dev/panel/sections/notification-section";
import { StorageSection } from "@/dev/panel/sections/storage-section";

export interface PanelSelection {
  module: SimulatedModule;
  page: PageName;
}

interface SimulatorPanelProps {
  selection: PanelSelection;
  onSelect: (selection: PanelSelection) => void;
  /** Set while the panel covers the app. */
  onClose?: () => void;
}

const PAGE_OPTIONS = PAGE_NAMES.map((name) => ({ value: name, label: name }));

export function SimulatorPanel({
  selection: { module, page },
  onSelect,
  onClose,
}: SimulatorPanelProps) {
  const header = (
    <TabHeader
      title="Simulator"
      subtitle={
        <Text variant="caption">
          Plays your cars and the rest of your phone.
        </Text>
      }
      actions={
        onClose && (
          <IconButton icon="close" label="Close simulator" onPress={onClose} />
        )
      }
    />
  );

  return (
    <Screen scroll header={header}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <ModuleSection
            selectedModule={module}
            onSelect={(nextModule) => onSelect({ module: nextModule, page })}
          />
          <ResetButtons />
          <SegmentedControl
            label="Page"
            options={PAGE_OPTIONS}
            value={page}
            onChange={(nextPage) => onSelect({ module, page: nextPage })}
          />
          <PanelPage name={page} module={module} />
        </View>
        <View style={styles.column}>
          <StorageSection />
          <NotificationSection />
          <ExternalAppSection />
          <CommandLogSection module={module} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The columns are side by side where both fit, and stacked otherwise.
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: Spacing.gap,
    columnGap: Spacing.gutter,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: Spacing.gap },
});
