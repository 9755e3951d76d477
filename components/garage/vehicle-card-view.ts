import type { TFunction } from "i18next";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";
import { formatAge } from "@/i18n/formatAge";

export function formatVehicleDetails(
  t: TFunction,
  { fuelType, plate }: VehicleDetails,
): string {
  const fuelTypeLabel = t(`vehicle.fuelTypes.${fuelType}`);
  return plate === null
    ? fuelTypeLabel
    : t("garage.fuelTypeAndPlate", { fuelType: fuelTypeLabel, plate });
}

export function formatLastSeen(
  t: TFunction,
  lastSeenAt: number | null,
  now: number,
): string {
  return lastSeenAt === null
    ? t("garage.neverSeen")
    : t("garage.lastSeen", { age: formatAge(t, now - lastSeenAt) });
}
