import { describe, expect, it } from "vitest";
import {
  findBannerReason,
  getCodeError,
  getInitialValues,
  getSubmitLabel,
} from "@/components/pairing/pairing-form-view";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();

describe("getInitialValues", () => {
  it("starts a new car as an unnamed petrol car", () => {
    expect(getInitialValues(null)).toEqual({
      code: "",
      name: "",
      fuelType: "petrol",
      plate: "",
    });
  });

  it("takes the details of a saved car", () => {
    const details = {
      name: "Estate",
      fuelType: "hybrid",
      plate: "AB12",
    } as const;

    expect(getInitialValues(details)).toEqual({ ...details, code: "" });
  });
});

describe("getCodeError", () => {
  it.each([
    [2, "2 tries left"],
    [1, "1 try left"],
    [null, undefined],
  ])(
    "describes remainingAttempts %s as %s",
    (remainingAttempts, errorDetail) => {
      expect(
        getCodeError(t, false, { reason: "wrongCode", remainingAttempts }),
      ).toEqual({ error: "Code incorrect", errorDetail });
    },
  );

  it("does not blame the code for another failure", () => {
    expect(getCodeError(t, false, { reason: "timeout" })).toEqual({});
  });
});

describe("findBannerReason", () => {
  it("shows a lockout that began on an earlier visit", () => {
    expect(findBannerReason(null, true)).toBe("lockedOut");
  });

  it("hides a lockout that has ended", () => {
    expect(
      findBannerReason({ reason: "lockedOut", retryAfterMs: 60_000 }, false),
    ).toBeNull();
  });

  it("leaves a wrong code to its field", () => {
    expect(
      findBannerReason({ reason: "wrongCode", remainingAttempts: 2 }, false),
    ).toBeNull();
  });
});

describe("getSubmitLabel", () => {
  it.each([
    [60_000, "Try again in 1:00"],
    [57_200, "Try again in 0:58"],
    [1, "Try again in 0:01"],
    [0, "Pair car"],
  ])("labels a lockout of %i ms as %s", (lockoutRemainingMs, expectedLabel) => {
    expect(getSubmitLabel(t, false, lockoutRemainingMs)).toBe(expectedLabel);
  });
});
