import type { Alert } from "@/domain/alerts/Alert";
import type { CommandLogEntry } from "@/domain/commands/Command";

// The active sample car's recent past. An age is the number of minutes before the data is loaded.

export interface Period {
  startAgeMin: number;
  endAgeMin: number;
}

const FIRST_DRIVE: Period = { startAgeMin: 1035, endAgeMin: 915 };
export const LAST_DRIVE: Period = { startAgeMin: 225, endAgeMin: 140 };
export const DRIVES = [FIRST_DRIVE, LAST_DRIVE];
export const OUT_OF_RANGE: Period = { startAgeMin: 840, endAgeMin: 625 };
export const BATTERY_DRAIN: Period = { startAgeMin: 270, endAgeMin: 230 };
export const DRAINED_BATTERY_V = 11.6;

type SampleAlert = Pick<Alert, "kind"> & Partial<Alert> & { ageMin: number };

export const SAMPLE_ALERTS: SampleAlert[] = [
  { ageMin: 1870, kind: "engineRunningUnattended", value: 20, threshold: 20 },
  { ageMin: 1803, kind: "autoLockBlocked", cause: "doorOpen" },
  { ageMin: 1478, kind: "highCabinTemp", value: 47, threshold: 45 },
  { ageMin: 555, kind: "unauthorisedAttempt", cause: "badAuth", read: false },
  {
    ageMin: BATTERY_DRAIN.endAgeMin,
    kind: "lowBattery",
    value: DRAINED_BATTERY_V,
    threshold: 11.8,
    read: false,
  },
];

type SampleCommand = Pick<CommandLogEntry, "command"> &
  Partial<CommandLogEntry> & { ageMin: number; latencyMs?: number };

export const SAMPLE_COMMANDS: SampleCommand[] = [
  { ageMin: 1520, command: "lightsFlash", status: "timeout" },
  {
    ageMin: 1482,
    command: "lock",
    status: "rejected",
    errorCode: "DOOR_OPEN",
    latencyMs: 140,
  },
  { ageMin: 1481, command: "lock", latencyMs: 120 },
  ...DRIVES.flatMap(({ startAgeMin, endAgeMin }): SampleCommand[] => [
    {
      ageMin: startAgeMin + 1,
      command: "unlock",
      source: "proximity",
      latencyMs: 160,
    },
    { ageMin: startAgeMin, command: "start", latencyMs: 310 },
    { ageMin: startAgeMin - 1, command: "climate", latencyMs: 220 },
    {
      ageMin: endAgeMin - 1,
      command: "lock",
      source: "proximity",
      latencyMs: 180,
    },
  ]),
];
