import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { Colors, Icon, Radius, Spacing, Text } from "@/design-system";

export const PHONE_HEIGHT = 844;
const PHONE_WIDTH = 390;
const FRAME_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };

interface PhoneFrameProps {
  /** False fills the window and keeps its real insets. */
  isFramed: boolean;
  isCovered: boolean;
  children: ReactNode;
}

export function PhoneFrame({ isFramed, isCovered, children }: PhoneFrameProps) {
  const windowInsets = useSafeAreaInsets();

  return (
    <View
      role="main"
      collapsable={false}
      aria-hidden={isCovered}
      style={isFramed ? styles.frame : styles.fill}
    >
      <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : windowInsets}>
        {children}
      </SafeAreaInsetsContext>
      {isFramed && <SystemBars />}
    </View>
  );
}

function SystemBars() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.systemBars]}>
      <View style={styles.statusBar}>
        <Text variant="rowTitle" style={styles.fill}>
          9:41
        </Text>
        <Icon name="signal-cellular-3" size={17} />
        <Icon name="battery-high" size={17} />
      </View>
      <View style={styles.homeBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    width: PHONE_WIDTH,
    height: "100%",
    maxHeight: PHONE_HEIGHT,
    borderRadius: 48,
    overflow: "hidden",
    backgroundColor: Colors.background,
  },
  systemBars: { justifyContent: "space-between", pointerEvents: "none" },
  statusBar: {
    height: FRAME_INSETS.top,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.xs,
    paddingLeft: 46,
    paddingRight: 30,
  },
  homeBar: {
    alignSelf: "center",
    width: 134,
    height: 5,
    marginBottom: Spacing.s,
    borderRadius: Radius.round,
    backgroundColor: Colors.inverse,
  },
});
