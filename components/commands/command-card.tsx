import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { CardContent } from "@/components/commands/command-card-view";
import {
  Colors,
  HoldPressable,
  Icon,
  MaxFontScales,
  Radius,
  ScalePressable,
  Sizes,
  Spacing,
  Spinner,
  Text,
} from "@/design-system";

interface CardFaceProps {
  content: CardContent;
  size: "large" | "small";
  disabled?: boolean;
  hint?: string;
}

interface CommandCardProps extends Omit<CardFaceProps, "hint"> {
  /** Defaults to the visible label. */
  accessibilityLabel?: string;
  onPress: () => void;
}

type HoldCommandCardProps = Omit<CardFaceProps, "size"> &
  Pick<
    ComponentProps<typeof HoldPressable>,
    | "actionLabel"
    | "onHoldStart"
    | "onHoldComplete"
    | "onQuickTap"
    | "accessibilityHint"
  >;

const ICON_SIZES = { large: 28, small: 26 };
/** Below this window width, "Unlocking" does not fit a large card in the `button` variant. */
const NARROW_WINDOW_WIDTH = 380;

export function CommandCard({
  accessibilityLabel,
  onPress,
  ...face
}: CommandCardProps) {
  return (
    <ScalePressable
      {...getPressableProps(face)}
      aria-label={accessibilityLabel ?? face.content.label}
      onPress={onPress}
    >
      <CardFace {...face} />
    </ScalePressable>
  );
}

export function HoldCommandCard({
  content,
  disabled,
  hint,
  ...holdProps
}: HoldCommandCardProps) {
  const face = { content, disabled, hint, size: "large" } as const;
  return (
    <HoldPressable
      {...getPressableProps(face)}
      {...holdProps}
      aria-label={content.label}
    >
      <CardFace {...face} />
    </HoldPressable>
  );
}

function getPressableProps({ content, size, disabled }: CardFaceProps) {
  return {
    "aria-busy": content.isPending,
    disabled: disabled || content.isPending,
    style: [styles.card, styles[size], disabled && styles.disabled],
  };
}

function CardFace({ content, size, disabled, hint }: CardFaceProps) {
  const color = disabled ? "textDisabled" : (content.color ?? "onInverse");
  const iconProps = { size: ICON_SIZES[size], color };
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const largeVariant = isNarrow ? "rowTitle" : "button";

  return (
    <>
      <View style={styles.iconRow}>
        {content.isPending ? (
          <Spinner {...iconProps} />
        ) : (
          <Icon name={content.icon} {...iconProps} />
        )}
        {hint !== undefined && (
          <Text
            variant="caption"
            color={disabled ? "textDisabled" : "onInverseMuted"}
            selectable={false}
            maxFontSizeMultiplier={MaxFontScales.compact}
            style={styles.hint}
          >
            {hint}
          </Text>
        )}
      </View>
      <Text
        variant={size === "large" ? largeVariant : "captionBold"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        selectable={false}
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {content.label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: Colors.inverse },
  large: {
    height: Sizes.commandCard,
    justifyContent: "space-between",
    paddingVertical: Spacing.m,
    paddingLeft: Spacing.section,
    paddingRight: 6,
    borderRadius: Radius.card,
  },
  small: {
    height: Sizes.commandCardSmall,
    alignItems: "center",
    justifyContent: "space-evenly",
    padding: Spacing.xs,
    borderRadius: 20,
  },
  disabled: { backgroundColor: Colors.raised },
  hint: { marginRight: Spacing.s },
  iconRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
