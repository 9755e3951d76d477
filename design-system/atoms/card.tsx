import { StyleSheet, View, type ViewProps } from "react-native";
import { Colors, Radius, Spacing } from "@/design-system/tokens";

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: Spacing.gutter,
    paddingVertical: Spacing.section,
    borderRadius: Radius.card,
    backgroundColor: Colors.card,
  },
});
