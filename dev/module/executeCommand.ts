import { isFiniteNumber, isUint32, type JsonObject } from "@/core/json";
import type { ModuleContext } from "@/dev/module/ModuleContext";
import type { SimulatedCar } from "@/dev/module/SimulatedCar";
import type { ModuleRequest } from "@/domain/protocol/messages";

const MIN_TARGET_TEMP_C = 16;
const MAX_TARGET_TEMP_C = 30;
const TARGET_TEMP_STEP_C = 0.5;
const MAX_FAN_LEVEL = 5;

type RejectionCode =
  "DOOR_OPEN" | "NOT_PARKED" | "ENGINE_OFF" | "BAD_ARGS" | "UNKNOWN_COMMAND";

/** Returns null if the command was executed. */
export function executeCommand(
  { cmd, args }: ModuleRequest,
  car: SimulatedCar,
  store: ModuleContext["store"],
): RejectionCode | null {
  switch (cmd) {
    case "lock":
      if (car.state.doorsOpen) return "DOOR_OPEN";
      car.applyChanges({ locked: true });
      return null;
    case "unlock":
      car.applyChanges({ locked: false });
      return null;
    case "start":
    case "stop":
      if (!car.state.parked) return "NOT_PARKED";
      car.applyChanges({ engineOn: cmd === "start" });
      return null;
    case "climate":
      return setClimate(args, car);
    case "lightsFlash":
      car.flashLights();
      return null;
    case "setAutoLock":
      if (typeof args.autoLock !== "boolean") return "BAD_ARGS";
      store.setState({ autoLock: args.autoLock });
      return null;
    default:
      return "UNKNOWN_COMMAND";
  }
}

function setClimate(
  { temp, fan, ac }: JsonObject,
  car: SimulatedCar,
): RejectionCode | null {
  if (!car.state.engineOn) return "ENGINE_OFF";
  const isValid =
    isFiniteNumber(temp) &&
    temp >= MIN_TARGET_TEMP_C &&
    temp <= MAX_TARGET_TEMP_C &&
    temp % TARGET_TEMP_STEP_C === 0 &&
    isUint32(fan) &&
    fan <= MAX_FAN_LEVEL &&
    typeof ac === "boolean";
  if (!isValid) return "BAD_ARGS";
  car.applyChanges({
    climate: fan === 0 ? null : { targetTempC: temp, fanLevel: fan, acOn: ac },
  });
  return null;
}
