import { Pressable, type PressableProps, StyleSheet } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import {
  Colors,
  type IconName,
  Radius,
  Sizes,
  type Surface,
} from "@/design-system/tokens";

type IconButtonProps = Pick<
  PressableProps,
  "disabled" | "onLongPress" | "onPressOut"
> & {
  icon: IconName;
  /** For screen readers. */
  label: string;
  size?: number;
  surface?: Surface;
  onPress: () => void;
};

export function IconButton({
  icon,
  label,
  size = Sizes.touchTarget,
  surface = "background",
  onPress,
  ...pressableProps
}: IconButtonProps) {
  const backgroundColor = surface === "card" ? Colors.raised : Colors.card;

  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor },
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={pressableProps.disabled ? "textDisabled" : "text"}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: Radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { backgroundColor: Colors.track },
});
