import { string } from "yup";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";
import {
  parseVehicleDetails,
  type VehicleDetailsInput,
  vehicleDetailsSchema,
} from "@/domain/vehicles/vehicleDetailsSchema";

export interface PairingFormInput extends VehicleDetailsInput {
  code: string;
}

/** Six ASCII digits. The spaces and hyphens of a pasted code are removed first. */
const codeSchema = string()
  .transform((code: string) => code.replace(/[\s-]/g, ""))
  .required()
  .matches(/^\d{6}$/);

export const pairingFormSchema = vehicleDetailsSchema.shape({
  code: codeSchema,
});

/** Throws yup's `ValidationError`. */
export function parsePairingForm({ code, ...details }: PairingFormInput): {
  code: string;
  details: VehicleDetails;
} {
  return {
    code: codeSchema.validateSync(code),
    details: parseVehicleDetails(details),
  };
}
