import { StyleSheet, View } from "react-native";
import { IconButton } from "@/design-system/atoms/icon-button";
import { Text } from "@/design-system/atoms/text";
import { useTimeout } from "@/design-system/hooks/useTimeout";
import {
  getAdjustableProps,
  type RangeControlProps,
  stepValue,
} from "@/design-system/molecules/range-control";
import {
  type IconName,
  MaxFontScales,
  Sizes,
  Spacing,
} from "@/design-system/tokens";

type StepperProps = RangeControlProps & {
  decrementLabel: string;
  incrementLabel: string;
  /** `small` fits a Row. `large` fills a card and displays `label` above the value. */
  size?: "small" | "large";
};

const REPEAT_INTERVAL_MS = 110;
const BUTTON_SIZES = { small: Sizes.touchTarget, large: 64 };

export function Stepper({
  decrementLabel,
  incrementLabel,
  size = "small",
  ...range
}: StepperProps) {
  const isLarge = size === "large";

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={decrementLabel}
        size={BUTTON_SIZES[size]}
        disabled={range.value <= range.min}
        onStep={() => stepValue(range, -1)}
      />
      <View
        {...getAdjustableProps(range)}
        style={[styles.value, isLarge && styles.largeValue]}
      >
        {isLarge && (
          <Text variant="label" align="center">
            {range.label}
          </Text>
        )}
        <Text
          variant={isLarge ? "metricLarge" : "monoValue"}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit={isLarge}
          maxFontSizeMultiplier={
            isLarge ? MaxFontScales.none : MaxFontScales.compact
          }
        >
          {range.valueText}
        </Text>
      </View>
      <StepButton
        icon="plus"
        label={incrementLabel}
        size={BUTTON_SIZES[size]}
        disabled={range.value >= range.max}
        onStep={() => stepValue(range, 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  size: number;
  disabled: boolean;
  onStep: () => void;
}

function StepButton({ onStep, ...buttonProps }: StepButtonProps) {
  const repeatTimeout = useTimeout(repeatStep);

  function repeatStep() {
    if (buttonProps.disabled) return;
    onStep();
    repeatTimeout.startTimer(REPEAT_INTERVAL_MS);
  }

  return (
    <IconButton
      {...buttonProps}
      surface="card"
      onPress={onStep}
      onLongPress={repeatStep}
      onPressOut={repeatTimeout.cancelTimer}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
  value: {
    minWidth: 38,
    minHeight: Sizes.touchTarget,
    justifyContent: "center",
  },
  largeValue: { flex: 1 },
});
