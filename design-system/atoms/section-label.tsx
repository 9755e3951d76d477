import { StyleSheet } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { Spacing } from "@/design-system/tokens";

interface LabelProps {
  children: string;
}

export function SectionLabel({ children }: LabelProps) {
  return (
    <Text role="heading" variant="label" style={styles.label}>
      {children}
    </Text>
  );
}

/** Drawn like SectionLabel, without the heading role. */
export function FieldLabel({ children }: LabelProps) {
  return (
    <Text variant="label" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: Spacing.gap, paddingHorizontal: Spacing.xs },
});
