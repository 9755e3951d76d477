import { describe, expect, it } from "vitest";
import {
  parseVehicleDetails,
  vehicleDetailsSchema,
} from "@/domain/vehicles/vehicleDetailsSchema";

const INPUT = { name: "Blue hatch", fuelType: "petrol", plate: "" } as const;

describe("vehicleDetailsSchema", () => {
  it("trims the texts", () => {
    const input = { ...INPUT, name: "  Blue hatch ", plate: " AB12 CDE " };

    expect(parseVehicleDetails(input)).toMatchObject({
      name: "Blue hatch",
      plate: "AB12 CDE",
    });
  });

  it.each(["X", "青い車", "سيارتي", "Машина", "मेरी गाड़ी"])(
    "accepts the name %s",
    (name) => {
      expect(parseVehicleDetails({ ...INPUT, name }).name).toBe(name);
    },
  );

  it("measures a name in code points", () => {
    const name = "🚗".repeat(30);

    expect(parseVehicleDetails({ ...INPUT, name }).name).toBe(name);
  });

  it("measures a name after trimming it", () => {
    const name = ` ${"a".repeat(30)} `;

    expect(parseVehicleDetails({ ...INPUT, name }).name).toHaveLength(30);
  });

  it("turns a blank plate into null", () => {
    expect(parseVehicleDetails({ ...INPUT, plate: " " }).plate).toBeNull();
  });

  it.each([
    [{ name: "" }, "nameRequired"],
    [{ name: " \u3000" }, "nameRequired"],
    [{ name: "a".repeat(31) }, "nameTooLong"],
    [{ plate: "A".repeat(16) }, "plateTooLong"],
  ])("rejects %j with %s", (changes, errorCode) => {
    expect(() => parseVehicleDetails({ ...INPUT, ...changes })).toThrow(
      errorCode,
    );
  });

  it("rejects an unknown fuel type", () => {
    expect(
      vehicleDetailsSchema.isValidSync({ ...INPUT, fuelType: "steam" }),
    ).toBe(false);
  });
});
