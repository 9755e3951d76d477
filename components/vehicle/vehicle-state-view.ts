import type { TFunction } from "i18next";
import type { ColorName } from "@/design-system/tokens";
import { type FuelType, hasReadyMode } from "@/domain/vehicles/Vehicle";
import { getLockState, type LockFields } from "@/domain/vehicles/VehicleState";

export interface StateText {
  text: string;
  color: ColorName;
}

export function getEngineText(
  t: TFunction,
  isEngineOn: boolean,
  fuelType: FuelType,
): StateText {
  if (!isEngineOn) return { text: t("common.off"), color: "text" };
  return {
    text: t(
      hasReadyMode(fuelType)
        ? "vehicle.engine.ready"
        : "vehicle.engine.running",
    ),
    color: "success",
  };
}

export function getDoorsText(
  t: TFunction,
  state: LockFields,
  isConnected: boolean,
): StateText {
  if (state.doorsOpen)
    return { text: t("vehicle.doors.open"), color: "danger" };
  const lockState = getLockState(state, isConnected);
  return {
    text: t(`vehicle.doors.${lockState}`),
    color: lockState === "unlocked" ? "warning" : "text",
  };
}

export function getFuelLabel(t: TFunction, fuelType: FuelType): string {
  return t(fuelType === "electric" ? "vehicle.charge" : "vehicle.fuel");
}
