import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/design-system/atoms/icon-button";
import { Text } from "@/design-system/atoms/text";
import { Sizes, Spacing } from "@/design-system/tokens";

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.tabTitles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  backLabel: string;
  onBack: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  backLabel,
  onBack,
  trailing,
}: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={backLabel} onPress={onBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: Sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.s,
  },
  tabTitles: { flex: 1, gap: Spacing.xs },
  stackTitle: { flex: 1, marginLeft: Spacing.xs },
});
