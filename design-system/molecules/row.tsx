import type { ReactNode } from "react";
import {
  Pressable,
  type PressableStateCallbackType,
  StyleSheet,
  View,
} from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { IconTile } from "@/design-system/atoms/icon-tile";
import {
  SwitchIndicator,
  type SwitchState,
} from "@/design-system/atoms/switch-indicator";
import { Text } from "@/design-system/atoms/text";
import {
  Colors,
  type IconName,
  Sizes,
  Spacing,
  type Tone,
} from "@/design-system/tokens";

interface RowSummaryProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The tone of the icon tile. */
  tone?: Tone;
  /** A custom node in the position of the icon tile. */
  leading?: ReactNode;
}

type RowProps = RowSummaryProps & {
  value?: string;
  /** A control here requires a row without `onPress`: screen readers skip nested controls. */
  trailing?: ReactNode;
  /** Defaults to true when `onPress` is set. */
  chevron?: boolean;
  /** Makes the row one screen-reader element with this label. */
  accessibilityLabel?: string;
  onPress?: () => void;
};

export function Row({
  value,
  trailing,
  onPress,
  chevron = onPress !== undefined,
  accessibilityLabel,
  ...summaryProps
}: RowProps) {
  const content = (
    <>
      <RowSummary {...summaryProps} />
      {value ? (
        <Text variant="value" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-right" size={24} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={getPressableStyle}
    >
      {content}
    </Pressable>
  );
}

type SwitchRowProps = RowSummaryProps &
  SwitchState & { onChange: (value: boolean) => void };

export function SwitchRow({
  value,
  disabled,
  onChange,
  ...summaryProps
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={summaryProps.title}
      aria-checked={value}
      accessibilityHint={summaryProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={getPressableStyle}
    >
      <RowSummary {...summaryProps} />
      <SwitchIndicator value={value} disabled={disabled} />
    </Pressable>
  );
}

function RowSummary({ title, subtitle, icon, tone, leading }: RowSummaryProps) {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </>
  );
}

function getPressableStyle({ pressed }: PressableStateCallbackType) {
  return [styles.row, pressed && styles.pressed];
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.m,
    paddingHorizontal: Spacing.l,
    paddingVertical: Spacing.gap,
  },
  pressed: { backgroundColor: Colors.divider },
  texts: { flex: 1 },
  value: { maxWidth: "55%" },
});
