import { StyleSheet, View } from "react-native";
import { Text } from "@/design-system/atoms/text";
import {
  Colors,
  MaxFontScales,
  Radius,
  type Tone,
  Tones,
} from "@/design-system/tokens";

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  detail?: string;
}

export function StatusBadge({ label, tone, detail }: StatusBadgeProps) {
  return (
    <View style={styles.badge}>
      <StatusDot tone={tone} />
      <Text
        variant="mono"
        maxFontSizeMultiplier={MaxFontScales.compact}
        style={styles.text}
      >
        <Text
          variant="monoBold"
          tone={tone}
          maxFontSizeMultiplier={MaxFontScales.compact}
        >
          {label}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </View>
  );
}

export function StatusDot({ tone }: { tone: Tone }) {
  return (
    <View
      style={[styles.dot, { backgroundColor: Colors[Tones[tone].color] }]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 7 },
  dot: { width: 8, height: 8, borderRadius: Radius.round },
  text: { flexShrink: 1 },
});
