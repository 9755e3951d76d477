import { describe, expect, it } from "vitest";
import {
  pairingFormSchema,
  parsePairingForm,
} from "@/domain/pairing/pairingFormSchema";

const INPUT = {
  code: "012345",
  name: "Blue hatch",
  fuelType: "petrol",
  plate: "",
} as const;

describe("pairingFormSchema", () => {
  it("separates the code from the car's details", () => {
    expect(parsePairingForm(INPUT)).toEqual({
      code: "012345",
      details: { name: "Blue hatch", fuelType: "petrol", plate: null },
    });
  });

  it.each(["123 456", "123-456", " 123456\n"])(
    "accepts the pasted code %j",
    (code) => {
      expect(parsePairingForm({ ...INPUT, code }).code).toBe("123456");
    },
  );

  it.each(["", "12345", "1234567", "12345a", "١٢٣٤٥٦", undefined])(
    "rejects the code %j",
    (code) => {
      expect(pairingFormSchema.isValidSync({ ...INPUT, code })).toBe(false);
    },
  );

  it("applies the rules for the car's details", () => {
    expect(pairingFormSchema.isValidSync({ ...INPUT, name: "" })).toBe(false);
  });
});
