import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/design-system";

/** Lays out each Column side by side where they fit, and stacks them otherwise. */
export function Columns({ children }: PropsWithChildren) {
  return <View style={styles.columns}>{children}</View>;
}

export function Column({ children }: PropsWithChildren) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.gap },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: Spacing.gap },
});
