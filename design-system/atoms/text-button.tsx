import { Pressable, StyleSheet } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { MaxFontScales, Sizes, type Tone } from "@/design-system/tokens";

interface TextButtonProps {
  label: string;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  tone?: Tone;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  tone = "accent",
  onPress,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: Sizes.touchTarget,
    minHeight: Sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
});
