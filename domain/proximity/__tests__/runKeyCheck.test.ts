import { describe, expect, it } from "vitest";
import type { LocationAccess } from "@/domain/ports/LocationProvider";
import {
  type KeyConditions,
  type KeyProblem,
  runKeyCheck,
} from "@/domain/proximity/runKeyCheck";

const FULL_ACCESS: LocationAccess = {
  foreground: "granted",
  background: "granted",
  isPrecise: true,
  isServiceEnabled: true,
};

const PASSING_CONDITIONS: KeyConditions = {
  bluetoothState: "on",
  location: FULL_ACCESS,
  notifications: "granted",
  notificationsEnabled: true,
  isBatteryOptimised: false,
  isKeyMissing: false,
};

describe("runKeyCheck", () => {
  it("finds no problem when everything is allowed", () => {
    expect(runKeyCheck(PASSING_CONDITIONS)).toEqual({
      hasBluetoothAndLocation: true,
      problems: [],
    });
  });

  it.each<[KeyProblem, Partial<KeyConditions>, boolean]>([
    ["bluetoothOff", { bluetoothState: "off" }, false],
    ["bluetoothRefused", { bluetoothState: "unauthorised" }, false],
    ["bluetoothUnsupported", { bluetoothState: "unsupported" }, false],
    ["keyMissing", { isKeyMissing: true }, true],
    ["batteryOptimised", { isBatteryOptimised: true }, true],
    ["notificationsRefused", { notifications: "undetermined" }, true],
    ["notificationsDisabled", { notificationsEnabled: false }, true],
  ])("finds %s", (problem, changes, hasBluetoothAndLocation) => {
    const result = runKeyCheck({ ...PASSING_CONDITIONS, ...changes });

    expect(result).toEqual({ hasBluetoothAndLocation, problems: [problem] });
  });

  it.each<[KeyProblem, Partial<LocationAccess>]>([
    ["locationOff", { isServiceEnabled: false }],
    [
      "locationRefused",
      { foreground: "blocked", background: "blocked", isPrecise: false },
    ],
    ["locationApproximate", { isPrecise: false }],
    ["backgroundLocationRefused", { background: "denied" }],
  ])("finds %s", (problem, changes) => {
    const location = { ...FULL_ACCESS, ...changes };

    const result = runKeyCheck({ ...PASSING_CONDITIONS, location });

    expect(result).toEqual({
      hasBluetoothAndLocation: false,
      problems: [problem],
    });
  });

  it("lists the most severe problem first", () => {
    const { problems } = runKeyCheck({
      ...PASSING_CONDITIONS,
      notifications: "blocked",
      bluetoothState: "off",
    });

    expect(problems).toEqual(["bluetoothOff", "notificationsRefused"]);
  });

  it("reports no problem for a condition that is not known yet", () => {
    const { problems } = runKeyCheck({
      ...PASSING_CONDITIONS,
      bluetoothState: null,
      location: null,
      notifications: null,
      isBatteryOptimised: null,
    });

    expect(problems).toEqual([]);
  });
});
