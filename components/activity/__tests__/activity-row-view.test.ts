import { describe, expect, it } from "vitest";
import { getActivityRowView } from "@/components/activity/activity-row-view";
import type { CommandLogEntry } from "@/domain/commands/Command";
import type { FuelType } from "@/domain/vehicles/Vehicle";
import { translator } from "@/test/launchApp";

const ENTRY: CommandLogEntry = {
  id: "entry",
  vehicleId: "car",
  command: "lock",
  source: "manual",
  seq: 1,
  status: "ok",
  errorCode: null,
  sentAt: 1000,
  ackAt: 1240,
};

function getView(
  changes: Partial<CommandLogEntry>,
  fuelType: FuelType = "petrol",
) {
  return getActivityRowView(translator.t, { ...ENTRY, ...changes }, fuelType);
}

describe("getActivityRowView", () => {
  it.each<[Partial<CommandLogEntry>, string, string]>([
    [{ command: "start" }, "Engine started", "By you · 0.2 s"],
    [{ status: "pending", ackAt: null }, "Locking", "By you"],
    [{ source: "proximity", ackAt: null }, "Locked", "As you walked away"],
    [
      { source: "proximity", command: "unlock" },
      "Unlocked",
      "As you walked up · 0.2 s",
    ],
    [
      { command: "lightsFlash", status: "timeout", ackAt: null },
      "Lights timed out",
      "Your car didn’t answer",
    ],
    [
      { source: "proximity", status: "timeout", ackAt: null },
      "Auto-lock timed out",
      "Your car didn’t answer",
    ],
  ])("describes %o as %s", (changes, title, subtitle) => {
    expect(getView(changes)).toMatchObject({ title, subtitle });
  });

  it.each([
    ["DOOR_OPEN", "A door was open"],
    ["NOT_PARKED", "Your car wasn’t in park"],
    ["ENGINE_OFF", "Your car was switched off"],
    ["BAD_ARGS", "That setting wasn’t accepted"],
    ["STALE", "Your car’s clock was out of step"],
    ["UNPAIRED", "This phone was no longer paired"],
    ["BONNET_OPEN", "Your car couldn’t do that"],
  ])("explains the rejection %s", (errorCode, expectedReason) => {
    const view = getView({ status: "rejected", errorCode });

    expect(view).toMatchObject({
      title: "Lock refused",
      subtitle: `${expectedReason} · 0.2 s`,
      tone: "danger",
    });
  });

  it.each(["electric", "hybrid"] as const)(
    "says ready mode for the fuel type %s",
    (fuelType) => {
      expect(getView({ command: "start" }, fuelType).title).toBe(
        "Ready mode on",
      );
    },
  );

  it("shows a response time of at least 0.1 s", () => {
    expect(getView({ ackAt: ENTRY.sentAt + 20 }).subtitle).toBe(
      "By you · 0.1 s",
    );
  });
});
