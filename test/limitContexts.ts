import type { LimitContext } from "@/domain/alerts/createAlertLimitSchema";

const DEFAULTS = { fuelType: "petrol", temperatureUnit: "celsius" } as const;

/** One context for each unit in which a limit is typed. */
export const LIMIT_CONTEXTS = {
  volts: { ...DEFAULTS, kind: "lowBattery" },
  celsius: { ...DEFAULTS, kind: "highCabinTemp" },
  fahrenheit: {
    ...DEFAULTS,
    kind: "highCabinTemp",
    temperatureUnit: "fahrenheit",
  },
  minutes: { ...DEFAULTS, kind: "engineRunningUnattended" },
} as const satisfies Record<string, LimitContext>;
