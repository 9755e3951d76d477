import { type Ref, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { FieldError } from "@/design-system/atoms/field-error";
import { Text } from "@/design-system/atoms/text";
import {
  Colors,
  DISABLED_OPACITY,
  Radius,
  Spacing,
} from "@/design-system/tokens";

interface CodeFieldProps {
  /** For screen readers. */
  label: string;
  value: string;
  /** Receives at most six digits, without separators. */
  onChangeText: (digits: string) => void;
  error?: string;
  errorDetail?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

const DIGIT_COUNT = 6;
const DIGIT_INDEXES = Array.from({ length: DIGIT_COUNT }, (_, index) => index);

function extractDigits(text: string): string {
  return text.replace(/\D/g, "").slice(0, DIGIT_COUNT);
}

export function CodeField({
  label,
  value,
  onChangeText,
  error,
  errorDetail,
  disabled,
  ...inputProps
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex =
    isFocused && !disabled ? Math.min(value.length, DIGIT_COUNT - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, disabled && styles.disabled]}>
          {DIGIT_INDEXES.map((digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                Boolean(error) && styles.invalid,
                !error && digitIndex === activeIndex && styles.active,
              ]}
            >
              <Text variant="code">{value[digitIndex]}</Text>
            </View>
          ))}
        </View>
        {/* `maxLength` would truncate a pasted "123 456", and `caretHidden` disables Android's paste menu. */}
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-disabled={disabled}
          editable={!disabled}
          value={value}
          onChangeText={(text) => onChangeText(extractDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          keyboardAppearance="dark"
          autoComplete="off"
          selectionColor={Colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} detail={errorDetail} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.gap },
  boxes: { flexDirection: "row", gap: Spacing.s },
  box: {
    flex: 1,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: Colors.transparent,
    borderRadius: Radius.field,
    backgroundColor: Colors.card,
  },
  active: { borderColor: Colors.accent },
  invalid: { borderColor: Colors.danger },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    // iOS delivers no touches to a view with an opacity below 0.01.
    opacity: 0.02,
    color: Colors.transparent,
    // The text occupies almost no width, so a tap puts the cursor after the last digit.
    fontSize: 1,
  },
});
