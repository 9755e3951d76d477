import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Rings } from "@/design-system/atoms/rings";
import { Text } from "@/design-system/atoms/text";
import {
  type IconName,
  Spacing,
  type Tone,
  Tones,
} from "@/design-system/tokens";

interface EmptyStateProps {
  title: string;
  body?: string;
  /** Drawn inside Rings of `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** A custom node in the position of the rings. */
  illustration?: ReactNode;
  /** Actions below the text. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  body,
  icon,
  tone = "neutral",
  illustration,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? (
        <Rings tone={tone}>
          <Icon name={icon} size={52} color={Tones[tone].color} />
        </Rings>
      ) : (
        illustration
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {body ? <Text align="center">{body}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    gap: 28,
    paddingVertical: Spacing.l,
  },
  texts: { gap: Spacing.gap, paddingHorizontal: Spacing.m },
});
