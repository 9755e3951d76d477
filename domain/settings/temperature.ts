export const TEMPERATURE_UNITS = ["celsius", "fahrenheit"] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = {
  celsius: "°C",
  fahrenheit: "°F",
};

export function convertFromCelsius(
  tempC: number,
  unit: TemperatureUnit,
): number {
  return unit === "celsius" ? tempC : (tempC * 9) / 5 + 32;
}

export function convertToCelsius(
  degrees: number,
  unit: TemperatureUnit,
): number {
  return unit === "celsius" ? degrees : ((degrees - 32) * 5) / 9;
}

/** "22.5" in °C, "73" in °F. */
export function formatTemperatureValue(
  tempC: number,
  unit: TemperatureUnit,
): string {
  const degrees = convertFromCelsius(tempC, unit);
  const magnitude = Math.abs(degrees).toFixed(unit === "celsius" ? 1 : 0);
  return degrees < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

/** "22.5°", for where the unit is evident. */
export function formatDegrees(tempC: number, unit: TemperatureUnit): string {
  return `${formatTemperatureValue(tempC, unit)}°`;
}

/** "47.0 °C" or "117 °F". */
export function formatTemperature(
  tempC: number,
  unit: TemperatureUnit,
): string {
  return `${formatTemperatureValue(tempC, unit)} ${TEMPERATURE_SYMBOLS[unit]}`;
}

/** "45 °C": a limit has no decimal unless it needs one. */
export function formatTemperatureLimit(
  tempC: number,
  unit: TemperatureUnit,
): string {
  return formatTemperature(tempC, unit).replace(".0 ", " ");
}
