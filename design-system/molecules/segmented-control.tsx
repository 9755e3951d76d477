import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import {
  Colors,
  DISABLED_OPACITY,
  FieldColors,
  type IconName,
  MaxFontScales,
  Radius,
  Sizes,
  Spacing,
  type Surface,
} from "@/design-system/tokens";

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  surface?: Surface;
  disabled?: boolean;
  /** In a horizontal parent, set `width` or `flex` here. */
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  surface = "background",
  disabled,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        { backgroundColor: FieldColors[surface] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onInverse" : "textSecondary";
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text
              variant="control"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MaxFontScales.compact}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    padding: Spacing.xs,
    borderRadius: Radius.field,
  },
  segment: {
    flex: 1,
    minHeight: Sizes.field - 2 * Spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: Radius.field - Spacing.xs,
  },
  pressed: { backgroundColor: Colors.raised },
  selected: { backgroundColor: Colors.inverse },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
