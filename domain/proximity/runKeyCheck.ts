import {
  findLocationProblem,
  type LocationProblem,
} from "@/domain/permissions/findLocationProblem";
import type { PermissionState } from "@/domain/permissions/PermissionService";
import type { LocationAccess } from "@/domain/ports/LocationProvider";
import type { BluetoothState } from "@/domain/ports/ModuleLink";

const BLUETOOTH_PROBLEMS = {
  on: null,
  off: "bluetoothOff",
  unauthorised: "bluetoothRefused",
  unsupported: "bluetoothUnsupported",
} as const;

const POSITION_PROBLEMS = {
  serviceOff: "locationOff",
  refused: "locationRefused",
  approximate: "locationApproximate",
} as const;

type PositionProblem = (typeof POSITION_PROBLEMS)[LocationProblem];

export type KeyProblem =
  | NonNullable<(typeof BLUETOOTH_PROBLEMS)[BluetoothState]>
  | PositionProblem
  | "backgroundLocationRefused"
  | "keyMissing"
  | "notificationsRefused"
  | "notificationsDisabled"
  | "batteryOptimised";

/** A null field is not known yet, and is reported as no problem. */
export interface KeyConditions extends PermissionState {
  bluetoothState: BluetoothState | null;
  isKeyMissing: boolean;
  /** The app's own setting. */
  notificationsEnabled: boolean;
}

interface KeyCheckResult {
  hasBluetoothAndLocation: boolean;
  /** Most severe first. */
  problems: KeyProblem[];
}

/** Finds whatever would stop the key, or its alerts, while the app is in the background. */
export function runKeyCheck(conditions: KeyConditions): KeyCheckResult {
  const { bluetoothState, location, isKeyMissing, isBatteryOptimised } =
    conditions;
  const accessProblems = [
    bluetoothState && BLUETOOTH_PROBLEMS[bluetoothState],
    findPositionProblem(location),
    findBackgroundLocationProblem(location),
  ];
  const problems: (KeyProblem | null)[] = [
    isKeyMissing ? "keyMissing" : null,
    ...accessProblems,
    isBatteryOptimised ? "batteryOptimised" : null,
    findNotificationProblem(conditions),
  ];
  return {
    hasBluetoothAndLocation: accessProblems.every(
      (problem) => problem === null,
    ),
    problems: problems.filter((problem) => problem !== null),
  };
}

/** The first thing to fix before the visible app can get a precise position. */
export function findPositionProblem(
  access: LocationAccess | null,
): PositionProblem | null {
  const problem = findLocationProblem(access);
  return problem && POSITION_PROBLEMS[problem];
}

/** The OS offers background access only after foreground access. */
function findBackgroundLocationProblem(
  access: LocationAccess | null,
): KeyProblem | null {
  return access?.foreground === "granted" && access.background !== "granted"
    ? "backgroundLocationRefused"
    : null;
}

function findNotificationProblem({
  notifications,
  notificationsEnabled,
}: KeyConditions): KeyProblem | null {
  if (notifications !== null && notifications !== "granted")
    return "notificationsRefused";
  return notificationsEnabled ? null : "notificationsDisabled";
}
