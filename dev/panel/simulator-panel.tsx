import { StyleSheet, View } from "react-native";
import {
  IconButton,
  Screen,
  SegmentedControl,
  Spacing,
  TabHeader,
} from "@/design-system";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { Column, Columns } from "@/dev/panel/controls/columns";
import { ModuleCard } from "@/dev/panel/module-card";
import { PAGE_NAMES, type PageName, PanelPage } from "@/dev/panel/panel-page";
import { ResetButtons } from "@/dev/panel/reset-buttons";
import { useSimulator } from "@/dev/preview/simulator-context";

export interface PanelSelection {
  module: SimulatedModule;
  page: PageName;
}

interface SimulatorPanelProps {
  selection: PanelSelection;
  onSelect: (selection: PanelSelection) => void;
  onClose?: () => void;
}

const PAGE_OPTIONS = PAGE_NAMES.map((name) => ({ value: name, label: name }));

export function SimulatorPanel({
  selection,
  onSelect,
  onClose,
}: SimulatorPanelProps) {
  const { modules } = useSimulator();
  const { module, page } = selection;

  return (
    <Screen
      scroll
      header={
        <TabHeader
          title="Simulator"
          actions={
            onClose && (
              <IconButton
                icon="close"
                label="Close simulator"
                onPress={onClose}
              />
            )
          }
        />
      }
    >
      <Columns>
        <Column>
          <ModuleCard module={module} />
        </Column>
        <Column>
          <SegmentedControl
            label="Module"
            options={modules.map(({ name }, index) => ({
              value: index,
              label: name,
            }))}
            value={modules.indexOf(module)}
            onChange={(index) =>
              onSelect({ page, module: modules[index] ?? module })
            }
          />
          <ResetButtons />
        </Column>
      </Columns>
      <View style={styles.pages}>
        <SegmentedControl
          label="Page"
          options={PAGE_OPTIONS}
          value={page}
          onChange={(nextPage) => onSelect({ module, page: nextPage })}
        />
      </View>
      <PanelPage name={page} module={module} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pages: { paddingTop: Spacing.gap } });
