import type { TFunction } from "i18next";
import type { ColorName } from "@/design-system/tokens";
import { type FuelType, hasReadyMode } from "@/domain/vehicles/Vehicle";
import {
  isSetToLockItself,
  type VehicleState,
} from "@/domain/vehicles/VehicleState";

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

/** Never says "Locked" of a lock that the module has not reported. */
export function getDoorsText(
  t: TFunction,
  state: Omit<VehicleState, "updatedAt">,
  isConnected: boolean,
): StateText {
  if (state.doorsOpen)
    return { text: t("vehicle.doors.open"), color: "danger" };
  if (state.locked) return { text: t("vehicle.doors.locked"), color: "text" };
  if (!isConnected && isSetToLockItself(state))
    return { text: t("vehicle.doors.setToLock"), color: "text" };
  return { text: t("vehicle.doors.unlocked"), color: "warning" };
}

export function getFuelLabel(t: TFunction, fuelType: FuelType): string {
  return t(fuelType === "electric" ? "vehicle.charge" : "vehicle.fuel");
}
