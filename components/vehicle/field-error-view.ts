import type { TFunction } from "i18next";
import {
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  VEHICLE_DETAILS_ERRORS,
} from "@/domain/vehicles/vehicleDetailsSchema";

/** Translates an error code of `vehicleDetailsSchema`. */
export function getVehicleFieldError(
  t: TFunction,
  errorCode: string | undefined,
): string | undefined {
  const knownCode = VEHICLE_DETAILS_ERRORS.find((code) => code === errorCode);
  return (
    knownCode &&
    t(`vehicle.fieldErrors.${knownCode}`, {
      maxNameLength: MAX_NAME_LENGTH,
      maxPlateLength: MAX_PLATE_LENGTH,
    })
  );
}
