import type { ViewProps } from "react-native";
import { clampValue } from "@/core/math";

/** The props that Stepper and Slider share. */
export interface RangeControlProps {
  label: string;
  value: number;
  /** `value` as it is displayed and announced. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** Enough for any `step`, while removing floating-point error such as 11.799999999. */
const FRACTION_DIGITS = 6;

/** Calls `onChange` with the in-range step nearest to `target`, unless that equals `value`. */
export function selectNearestValue(
  { value, min, max, step, onChange }: RangeControlProps,
  target: number,
): void {
  const snappedValue = min + Math.round((target - min) / step) * step;
  const nextValue = clampValue(
    Number(snappedValue.toFixed(FRACTION_DIGITS)),
    min,
    max,
  );
  if (nextValue !== value) onChange(nextValue);
}

export function stepValue(range: RangeControlProps, direction: 1 | -1): void {
  selectNearestValue(range, range.value + direction * range.step);
}

export function getAdjustableProps(range: RangeControlProps): ViewProps {
  const { label, value, valueText, min, max, step } = range;

  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: "adjustable",
    "aria-label": label,
    // The native range is integral, so it holds step indexes.
    "aria-valuemin": 0,
    "aria-valuemax": Math.round((max - min) / step),
    "aria-valuenow": Math.round((value - min) / step),
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      stepValue(range, nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
