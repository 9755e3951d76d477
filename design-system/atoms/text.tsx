import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  type ColorName,
  Colors,
  MaxFontScales,
  TextStyles,
  type TextVariant,
  type Tone,
  Tones,
} from "@/design-system/tokens";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: "center" | "right";
};

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: "textSecondary",
  value: "textMuted",
  caption: "textMuted",
  label: "textMuted",
  mono: "textMuted",
};

export function Text({
  variant = "body",
  color = DEFAULT_COLORS[variant] ?? "text",
  tone,
  align,
  style,
  ...textProps
}: TextProps) {
  const isLarge = TextStyles[variant].fontSize >= TextStyles.heading.fontSize;
  const colorName = tone ? Tones[tone].color : color;

  return (
    <NativeText
      maxFontSizeMultiplier={
        isLarge ? MaxFontScales.compact : MaxFontScales.default
      }
      style={[
        TextStyles[variant],
        { color: Colors[colorName], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
