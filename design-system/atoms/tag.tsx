import { StyleSheet, View } from "react-native";
import { Text } from "@/design-system/atoms/text";
import {
  MaxFontScales,
  Radius,
  Spacing,
  type Tone,
  Tones,
} from "@/design-system/tokens";

export function Tag({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: Tones[tone].tint }]}>
      <Text
        variant="tag"
        tone={tone}
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: Spacing.s,
    paddingVertical: 3,
    borderRadius: Radius.tag,
  },
});
