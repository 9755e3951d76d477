import { describe, expect, it } from "vitest";
import {
  DEFAULT_SETTINGS,
  parseSettings,
  type Settings,
} from "@/domain/settings/Settings";

const EDITED_SETTINGS: Settings = {
  hasCompletedOnboarding: true,
  notificationsEnabled: false,
  temperatureUnit: "fahrenheit",
  confirmEngineStart: true,
  shareDiagnostics: true,
};

describe("parseSettings", () => {
  it("returns every stored field", () => {
    const json = JSON.stringify(EDITED_SETTINGS);

    expect(parseSettings(json)).toEqual(EDITED_SETTINGS);
  });

  it("gives each missing field its default", () => {
    expect(parseSettings("{}")).toEqual({
      hasCompletedOnboarding: false,
      notificationsEnabled: true,
      temperatureUnit: "celsius",
      confirmEngineStart: false,
      shareDiagnostics: false,
    });
  });

  it.each([
    ["temperatureUnit", "kelvin"],
    ["notificationsEnabled", null],
    ["hasCompletedOnboarding", {}],
    ["shareDiagnostics", "true"],
    ["shareDiagnostics", 1],
  ] as const)("resets only %s when its value is %j", (name, value) => {
    const json = JSON.stringify({ ...EDITED_SETTINGS, [name]: value });

    const settings = parseSettings(json);

    expect(settings).toEqual({
      ...EDITED_SETTINGS,
      [name]: DEFAULT_SETTINGS[name],
    });
  });

  it.each(["loadStatus", "constructor"])(
    "drops the unknown field %s",
    (name) => {
      const json = JSON.stringify({ ...EDITED_SETTINGS, [name]: "failed" });

      expect(parseSettings(json)).toEqual(EDITED_SETTINGS);
    },
  );

  it.each(["", '{"temperatureUnit":', "null", "[]", "7"])(
    "returns the defaults for %j",
    (json) => {
      expect(parseSettings(json)).toEqual(DEFAULT_SETTINGS);
    },
  );
});
