import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { TextButton } from "@/design-system/atoms/text-button";
import { useAnnouncement } from "@/design-system/hooks/useAnnouncement";
import {
  type IconName,
  Radius,
  Spacing,
  type Tone,
  Tones,
} from "@/design-system/tokens";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, body, action }: BannerProps) {
  const { color, tint, border } = Tones[tone];
  useAnnouncement(title, body);

  return (
    <View
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon} size={24} color={color} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="control">{title}</Text>
        {body ? (
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        ) : null}
      </View>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 60,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.m,
    borderWidth: 1,
    borderRadius: Radius.button,
  },
  texts: { flex: 1, paddingVertical: Spacing.gap },
});
