import { StyleSheet, View } from "react-native";
import {
  IconButton,
  Screen,
  SegmentedControl,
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
  /** Gives the controls their own column, so that the logs stay in view. */
  hasTwoColumns: boolean;
  onSelect: (selection: PanelSelection) => void;
  /** Set while the panel covers the app. */
  onClose?: () => void;
}

const PAGE_OPTIONS = PAGE_NAMES.map((name) => ({ value: name, label: name }));

export function SimulatorPanel({
  selection: { module, page },
  hasTwoColumns,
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
  const pageSelector = (
    <SegmentedControl
      label="Page"
      options={PAGE_OPTIONS}
      value={page}
      onChange={(nextPage) => onSelect({ module, page: nextPage })}
    />
  );
  const controls = <PanelPage name={page} module={module} />;

  return (
    <View style={styles.columns}>
      <Screen scroll header={header}>
        <ModuleSection
          selectedModule={module}
          onSelect={(nextModule) => onSelect({ module: nextModule, page })}
        />
        <ResetButtons />
        {!hasTwoColumns && pageSelector}
        {!hasTwoColumns && controls}
        <CommandLogSection module={module} />
        <NotificationSection />
        <ExternalAppSection />
        <StorageSection />
      </Screen>
      {hasTwoColumns && (
        <Screen scroll header={pageSelector}>
          {controls}
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: StyleSheet.hairlineWidth },
});
