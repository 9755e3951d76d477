import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { FieldError } from "@/design-system/atoms/field-error";
import { Icon } from "@/design-system/atoms/icon";
import { FieldLabel } from "@/design-system/atoms/section-label";
import {
  Colors,
  FieldColors,
  FontFamilies,
  type IconName,
  MaxFontScales,
  Radius,
  Sizes,
  Spacing,
  type Surface,
} from "@/design-system/tokens";

type TextFieldProps = Omit<TextInputProps, "style" | "defaultValue"> & {
  label: string;
  /** Leaves `label` to screen readers only. */
  labelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  icon?: IconName;
  surface?: Surface;
  ref?: Ref<TextInput>;
};

const ICON_SIZE = 18;

/**
 * A local copy of `value` that follows its changes. Inside a Sheet, `value` arrives one commit
 * after the keystroke, and a TextInput with a stale value reverts its text and moves the cursor.
 */
function useLocalText(value: string) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText] as const;
}

export function TextField({
  label,
  labelHidden,
  value,
  onChangeText,
  onFocus,
  onBlur,
  error,
  icon,
  surface = "background",
  ...inputProps
}: TextFieldProps) {
  const [text, setText] = useLocalText(value);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!labelHidden && <FieldLabel>{label}</FieldLabel>}
      <View style={styles.inputContainer}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={Colors.textMuted}
          cursorColor={Colors.accent}
          maxFontSizeMultiplier={MaxFontScales.default}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { backgroundColor: FieldColors[surface] },
            icon && styles.inputWithIcon,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={ICON_SIZE} color="textMuted" />
          </View>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.gap },
  inputContainer: { justifyContent: "center" },
  input: {
    minHeight: Sizes.field,
    paddingHorizontal: Spacing.l,
    paddingVertical: Spacing.m,
    borderWidth: 1,
    borderColor: Colors.transparent,
    borderRadius: Radius.field,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: Colors.text,
    fontFamily: FontFamilies.regular,
    fontSize: 17,
  },
  inputWithIcon: { paddingLeft: Spacing.l + ICON_SIZE + Spacing.s },
  focused: { borderColor: Colors.accent },
  invalid: { borderColor: Colors.danger },
  icon: { position: "absolute", left: Spacing.l, pointerEvents: "none" },
});
