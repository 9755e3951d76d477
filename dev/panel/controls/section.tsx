import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, RowGroup, SectionLabel, Spacing, Text } from "@/design-system";

interface SectionProps {
  title: string;
  /** Shown while there are no rows. */
  emptyText?: string;
  children: ReactNode;
}

export function Section({ title, emptyText, children }: SectionProps) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {Children.count(children) > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <Text variant="value">{emptyText}</Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: Spacing.gap } });
