import { object, string } from "yup";
import { countCodePoints } from "@/core/countCodePoints";
import {
  FUEL_TYPES,
  type FuelType,
  type VehicleDetails,
} from "@/domain/vehicles/Vehicle";

export const MAX_NAME_LENGTH = 30;
export const MAX_PLATE_LENGTH = 15;

/** The schema's error messages, which are codes that the UI translates. */
export const VEHICLE_DETAILS_ERRORS = [
  "nameRequired",
  "nameTooLong",
  "plateTooLong",
] as const;

export interface VehicleDetailsInput {
  name: string;
  fuelType: FuelType;
  plate: string;
}

export const vehicleDetailsSchema = object({
  name: string()
    .trim()
    .required("nameRequired")
    .test(
      "length",
      "nameTooLong",
      (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
    ),
  fuelType: string().oneOf(FUEL_TYPES).required(),
  plate: string()
    .trim()
    .test(
      "length",
      "plateTooLong",
      (plate) => countCodePoints(plate) <= MAX_PLATE_LENGTH,
    ),
});

/** Trims the texts and turns an empty plate into null. Throws yup's `ValidationError`. */
export function parseVehicleDetails(
  input: VehicleDetailsInput,
): VehicleDetails {
  const { name, fuelType, plate } = vehicleDetailsSchema.validateSync(input);
  return { name, fuelType, plate: plate || null };
}
