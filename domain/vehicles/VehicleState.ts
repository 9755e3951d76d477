import {
  type ClimateSetting,
  DEFAULT_CLIMATE_SETTING,
} from "@/domain/commands/ClimateSetting";
import type { StateMessage } from "@/domain/protocol/messages";

/** What the module last reported or acknowledged. */
export interface VehicleState extends ClimateSetting {
  vehicleId: string;
  locked: boolean;
  engineOn: boolean;
  lightsOn: boolean;
  doorsOpen: boolean;
  climateOn: boolean;
  batteryV: number;
  interiorTempC: number;
  fuelOrChargePct: number | null;
  /** Whether the module locks the car after link loss. */
  autoLockEnabled: boolean;
  updatedAt: number;
}

export interface StateReport {
  vehicleId: string;
  message: StateMessage;
  autoLockEnabled: boolean;
  at: number;
}

/** State frames have no climate fields, so those carry over from `previous`. */
export function applyStateReport(
  previous: VehicleState | null,
  { vehicleId, message, autoLockEnabled, at }: StateReport,
): VehicleState {
  const { targetTempC, fanLevel, acOn } = previous ?? DEFAULT_CLIMATE_SETTING;
  return {
    vehicleId,
    locked: message.locked,
    engineOn: message.engine,
    lightsOn: message.lights,
    doorsOpen: message.doors,
    climateOn: message.engine && previous?.climateOn === true,
    targetTempC,
    fanLevel,
    acOn,
    batteryV: message.bv,
    interiorTempC: message.cabin,
    fuelOrChargePct: message.fuel ?? null,
    autoLockEnabled,
    updatedAt: at,
  };
}

export type AutoLockBlocker = "doorOpen" | "engineOn";

export function getAutoLockBlocker(
  state: Pick<VehicleState, "doorsOpen" | "engineOn">,
): AutoLockBlocker | null {
  if (state.doorsOpen) return "doorOpen";
  return state.engineOn ? "engineOn" : null;
}

export type LockFields = Pick<
  VehicleState,
  "locked" | "doorsOpen" | "engineOn" | "autoLockEnabled"
>;

/** `setToLock`: the module should have locked the car after link loss, but has not reported it. */
export function getLockState(
  state: LockFields,
  isConnected: boolean,
): "locked" | "unlocked" | "setToLock" {
  if (state.locked) return "locked";
  const isSetToLock =
    !isConnected && state.autoLockEnabled && getAutoLockBlocker(state) === null;
  return isSetToLock ? "setToLock" : "unlocked";
}
