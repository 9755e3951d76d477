import { type PropsWithChildren, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Colors, Radius, Spacing } from "@/design-system";
import {
  type PanelSelection,
  SimulatorPanel,
} from "@/dev/panel/simulator-panel";
import { PanelHandle } from "@/dev/preview/panel-handle";
import { PHONE_HEIGHT, PhoneFrame } from "@/dev/preview/phone-frame";
import { useSimulator } from "@/dev/preview/SimulatorContext";
import { SystemLayer } from "@/dev/preview/system-layer";

const MIN_WIDE_WINDOW_WIDTH = 840;
const MIN_TWO_COLUMN_WINDOW_WIDTH = 1200;
const MAX_PANEL_WIDTH = 860;

/** `children` keep their position in the tree at every width, so a resize does not remount them. */
export function PreviewLayout({ children }: PropsWithChildren) {
  const { modules } = useSimulator();
  const { width } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setPanelOpen] = useState(false);
  const [selection, setSelection] = useState<PanelSelection>({
    module: modules[0],
    page: "Link",
  });
  const isAppCovered = isPanelOpen && !isWide;

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <PhoneFrame isFramed={isWide} isCovered={isAppCovered}>
        <SystemLayer>{children}</SystemLayer>
      </PhoneFrame>
      {isWide || isPanelOpen ? (
        <View
          role="complementary"
          aria-label="Simulator"
          style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}
        >
          <SimulatorPanel
            selection={selection}
            hasTwoColumns={width >= MIN_TWO_COLUMN_WINDOW_WIDTH}
            onSelect={setSelection}
            onClose={isWide ? undefined : () => setPanelOpen(false)}
          />
        </View>
      ) : (
        <PanelHandle onPress={() => setPanelOpen(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row", overflow: "hidden" },
  wideWindow: {
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.xl,
    padding: Spacing.xl,
    backgroundColor: Colors.raised,
  },
  sidePanel: {
    flex: 1,
    maxWidth: MAX_PANEL_WIDTH,
    height: "100%",
    maxHeight: PHONE_HEIGHT,
    borderRadius: Radius.sheet,
    overflow: "hidden",
  },
});
