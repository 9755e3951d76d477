import { describe, expect, it } from "vitest";
import {
  formatLastSeen,
  formatVehicleDetails,
} from "@/components/garage/vehicle-card-view";
import { HOUR_MS } from "@/core/durations";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();

describe("formatVehicleDetails", () => {
  it.each([
    ["AB12 CDE", "Electric · AB12 CDE"],
    [null, "Electric"],
  ])("formats the plate %s as %s", (plate, expectedText) => {
    expect(
      formatVehicleDetails(t, { name: "Car", fuelType: "electric", plate }),
    ).toBe(expectedText);
  });
});

describe("formatLastSeen", () => {
  it("gives the time since the car was seen", () => {
    expect(formatLastSeen(t, HOUR_MS, 4 * HOUR_MS)).toBe("Seen 3 h ago");
  });

  it("has a text for a car that was never seen", () => {
    expect(formatLastSeen(t, null, HOUR_MS)).toBe("Not seen yet");
  });
});
