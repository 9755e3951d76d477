import { describe, expect, it } from "vitest";
import { getCommandError } from "@/components/commands/command-error-view";
import { translator } from "@/test/launchApp";

const { t } = translator;

function getRejectionSentence(errorCode: string) {
  return getCommandError(t, "lock", { status: "rejected", errorCode })?.body;
}

describe("getCommandError", () => {
  it("has a different sentence for each rejection code", () => {
    const codes = [
      "DOOR_OPEN",
      "NOT_PARKED",
      "ENGINE_OFF",
      "BAD_ARGS",
      "STALE",
      "UNPAIRED",
      "OTHER",
    ];

    const sentences = new Set(codes.map(getRejectionSentence));

    expect(sentences.size).toBe(codes.length);
  });

  it("has a general sentence for an unknown code", () => {
    expect(getRejectionSentence("constructor")).toBe(
      "Your car refused. Try again in a moment.",
    );
  });

  it.each(["busy", "cancelled"] as const)(
    "reports no error for a command that was not sent because %s",
    (reason) => {
      expect(
        getCommandError(t, "start", { status: "notSent", reason }),
      ).toBeNull();
    },
  );

  it("explains a failed confirmation", () => {
    const error = getCommandError(t, "start", {
      status: "notSent",
      reason: "confirmationFailed",
    });

    expect(error?.body).toBe("Your phone couldn’t confirm it’s you.");
  });
});
