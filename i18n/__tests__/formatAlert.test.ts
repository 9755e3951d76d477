import { describe, expect, it } from "vitest";
import type { Alert } from "@/domain/alerts/Alert";
import { formatAlert } from "@/i18n/formatAlert";
import { translator } from "@/test/launchApp";

const { t } = translator;
const ALERT: Alert = {
  id: "alert",
  vehicleId: "car",
  kind: "highCabinTemp",
  value: 47,
  threshold: 45,
  cause: null,
  at: 0,
  read: false,
};

describe("formatAlert", () => {
  it.each<[Partial<Alert>, string, string]>([
    [
      { kind: "lowBattery", value: 11, threshold: 11.8 },
      "Battery is low",
      "11.0 V, below your 11.8 V limit",
    ],
    [
      { kind: "highCabinTemp" },
      "Interior is hot",
      "47.0 °C, above your 45 °C limit",
    ],
    [
      { kind: "doorOpenWhileLocked" },
      "Door open while locked",
      "Check on your car",
    ],
    [
      { kind: "unauthorisedAttempt", cause: "badAuth" },
      "Unauthorised attempt",
      "Your car refused a command",
    ],
    [
      { kind: "unauthorisedAttempt", cause: "failedTag" },
      "Unauthorised attempt",
      "A message couldn’t be verified",
    ],
    [
      { kind: "engineRunningUnattended", value: 20 },
      "Engine left running",
      "20 min with nobody nearby",
    ],
    [
      { kind: "autoLockBlocked", cause: "doorOpen" },
      "Door left open",
      "Your car couldn’t lock",
    ],
    [
      { kind: "autoLockBlocked", cause: "engineOn" },
      "Engine left running",
      "Your car couldn’t lock",
    ],
    [
      { kind: "unlockedUnattended", cause: "autoLockFailed" },
      "Car left unlocked",
      "Your car couldn’t lock",
    ],
    [
      { kind: "unlockedUnattended", cause: "linkLost" },
      "Car left unlocked",
      "It was unlocked when last seen",
    ],
  ])("describes %o", (changes, title, detail) => {
    const text = formatAlert(t, { ...ALERT, ...changes }, "petrol", "celsius");

    expect(text).toEqual({ title, detail });
  });

  it("says ready mode for an electric car", () => {
    const alert: Alert = { ...ALERT, kind: "engineRunningUnattended" };

    expect(formatAlert(t, alert, "electric", "celsius").title).toBe(
      "Car left in ready mode",
    );
  });

  it("omits a voltage limit that the value rounds to", () => {
    const alert: Alert = {
      ...ALERT,
      kind: "lowBattery",
      value: 11.78,
      threshold: 11.8,
    };

    const text = formatAlert(t, alert, "petrol", "celsius");

    expect(text.detail).toBe("11.8 V, just below your limit");
  });

  it("omits a °F limit that the value rounds to", () => {
    const text = formatAlert(
      t,
      { ...ALERT, value: 45.1 },
      "petrol",
      "fahrenheit",
    );

    expect(text.detail).toBe("113 °F, just above your limit");
  });
});
