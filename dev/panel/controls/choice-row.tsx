import { StyleSheet, View } from "react-native";
import {
  SegmentedControl,
  type SegmentOption,
  Spacing,
  Text,
} from "@/design-system";

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string | number>({
  title,
  subtitle,
  ...choice
}: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <SegmentedControl {...choice} label={title} surface="card" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: Spacing.s,
    paddingHorizontal: Spacing.l,
    paddingVertical: Spacing.section,
  },
});
