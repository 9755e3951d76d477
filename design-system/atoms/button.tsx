import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
  type ButtonState,
  type ButtonView,
  getButtonView,
} from "@/design-system/atoms/button-view";
import {
  HoldPressable,
  type HoldProps,
} from "@/design-system/atoms/hold-pressable";
import { Icon } from "@/design-system/atoms/icon";
import { ScalePressable } from "@/design-system/atoms/scale-pressable";
import { Spinner } from "@/design-system/atoms/spinner";
import { Text } from "@/design-system/atoms/text";
import { MaxFontScales, Radius, Sizes, Spacing } from "@/design-system/tokens";

type ButtonProps = ButtonState & {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, style, ...state }: ButtonProps) {
  const view = getButtonView(state);

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={view.isPending}
      disabled={state.disabled || view.isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        state.variant === "ghost" && styles.ghost,
        { backgroundColor: view.backgroundColor },
        style,
      ]}
    >
      <ButtonContent label={label} view={view} />
    </ScalePressable>
  );
}

type HoldButtonProps = Omit<ButtonState, "variant"> &
  HoldProps & { label: string };

export function HoldButton({
  label,
  icon,
  status,
  disabled,
  ...holdProps
}: HoldButtonProps) {
  const view = getButtonView({ icon, status, disabled });

  return (
    <HoldPressable
      {...holdProps}
      aria-label={label}
      aria-busy={view.isPending}
      disabled={disabled || view.isPending}
      style={[styles.button, { backgroundColor: view.backgroundColor }]}
    >
      <ButtonContent label={label} view={view} />
    </HoldPressable>
  );
}

function ButtonContent({ label, view }: { label: string; view: ButtonView }) {
  const { color, icon, textVariant, isPending } = view;

  return (
    <>
      {isPending && <Spinner color={color} />}
      {!isPending && icon && <Icon name={icon} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        align="center"
        selectable={false}
        maxFontSizeMultiplier={MaxFontScales.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.s,
    padding: Spacing.s,
    borderRadius: Radius.button,
  },
  ghost: { minHeight: Sizes.touchTarget },
  label: { flexShrink: 1 },
});
