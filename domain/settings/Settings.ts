import { boolean, type InferType, object, string } from "yup";
import { encodeUtf8 } from "@/core/encoding";
import { parseJsonObject } from "@/core/json";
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

/** A missing or invalid field takes its default without affecting the others. */
export function parseSettings(json: string): Settings {
  const storedFields = Object.entries(parseJsonObject(encodeUtf8(json)) ?? {});
  const validFields = storedFields.filter(
    ([name, value]) =>
      Object.keys(DEFAULT_SETTINGS).includes(name) &&
      settingsSchema.isValidSync({ [name]: value }, { strict: true }),
  );
  return settingsSchema.validateSync(Object.fromEntries(validFields));
}
