import type { TFunction } from "i18next";
import type { IconName, SegmentOption } from "@/design-system";
import { FUEL_TYPES, type FuelType } from "@/domain/vehicles/Vehicle";

const FUEL_TYPE_ICONS: Record<FuelType, IconName> = {
  petrol: "gas-station",
  electric: "lightning-bolt",
  hybrid: "leaf",
};

export function getFuelTypeOptions(t: TFunction): SegmentOption<FuelType>[] {
  return FUEL_TYPES.map((value) => ({
    value,
    label: t(`vehicle.fuelTypes.${value}`),
    icon: FUEL_TYPE_ICONS[value],
  }));
}
