import {
  MAX_TARGET_TEMP_C,
  MIN_TARGET_TEMP_C,
} from "@/domain/commands/ClimateSetting";
import {
  convertFromCelsius,
  convertToCelsius,
  type TemperatureUnit,
} from "@/domain/settings/temperature";

const STEPS: Record<TemperatureUnit, number> = { celsius: 0.5, fahrenheit: 1 };

/** The control's value and limits in the displayed unit. */
export function getTargetRange(targetTempC: number, unit: TemperatureUnit) {
  const step = STEPS[unit];
  const convertToDegrees = (tempC: number) =>
    roundToStep(convertFromCelsius(tempC, unit), step);
  return {
    value: convertToDegrees(targetTempC),
    min: convertToDegrees(MIN_TARGET_TEMP_C),
    max: convertToDegrees(MAX_TARGET_TEMP_C),
    step,
  };
}

/** The nearest temperature that the module accepts. */
export function convertToTargetTempC(
  degrees: number,
  unit: TemperatureUnit,
): number {
  return roundToStep(convertToCelsius(degrees, unit), STEPS.celsius);
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
