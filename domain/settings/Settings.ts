import { boolean, type InferType, object, string } from "yup";
import { TEMPERATURE_UNITS } from "@/domain/settings/temperature";

const settingsSchema = object({
  hasCompletedOnboarding: boolean().default(false),
  notificationsEnabled: boolean().default(true),
  temperatureUnit: string().oneOf(TEMPERATURE_UNITS).default("celsius"),
  confirmEngineStart: boolean().default(false),
  shareDiagnostics: boolean().default(false),
});

export type Settings = InferType<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.validateSync({});

/** A missing field takes its default. Text that is not valid settings yields all the defaults. */
export function parseSettings(json: string): Settings {
  try {
    return settingsSchema.validateSync(JSON.parse(json));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
