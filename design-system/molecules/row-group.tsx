import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors, Radius, Spacing } from "@/design-system/tokens";

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.surface, styles.group]}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualised list, where the rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  return (
    <View
      style={[styles.surface, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: "hidden", backgroundColor: Colors.card },
  group: { borderRadius: Radius.card },
  first: {
    marginTop: Spacing.gap,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
  },
  last: {
    marginBottom: Spacing.gap,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
  divider: {
    position: "absolute",
    top: 0,
    left: Spacing.l,
    right: Spacing.l,
    height: 1,
    backgroundColor: Colors.divider,
  },
});
