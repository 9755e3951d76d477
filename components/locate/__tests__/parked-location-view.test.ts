import { describe, expect, it } from "vitest";
import {
  formatParkedCaption,
  formatShareText,
} from "@/components/locate/parked-location-view";
import { HOUR_MS } from "@/core/durations";
import { applyParkingFix } from "@/domain/parking/ParkedLocation";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();
const FIX = { lat: 51.50735, lng: -0.12776, accuracyM: 19.2, at: 0 };
const LOCATION = applyParkingFix(null, "vehicle-1", FIX, "engineOff");

describe("formatParkedCaption", () => {
  it("rounds the accuracy up", () => {
    expect(formatParkedCaption(t, FIX, 2 * HOUR_MS)).toBe(
      "Parked 2 h ago · within 20 m",
    );
  });
});

describe("formatShareText", () => {
  it("follows the coordinates with a link", () => {
    expect(formatShareText(t, "Blue hatch", LOCATION).split("\n")).toEqual([
      "Blue hatch is parked at 51.50735, -0.12776",
      "https://www.google.com/maps/search/?api=1&query=51.50735,-0.12776",
    ]);
  });

  it("includes the note", () => {
    expect(formatShareText(t, "Van", { ...LOCATION, note: "Row F" })).toContain(
      "\nRow F\n",
    );
  });

  it("warns that the car may have moved", () => {
    expect(
      formatShareText(t, "Van", { ...LOCATION, mayHaveMoved: true }),
    ).toContain("May have moved since");
  });
});
