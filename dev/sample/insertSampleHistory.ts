import { MINUTE_MS } from "@/core/durations";
import { createSampleReadings } from "@/dev/sample/createSampleReadings";
import { CAR_POSITION } from "@/dev/sample/positions";
import {
  LAST_DRIVE,
  SAMPLE_ALERTS,
  SAMPLE_COMMANDS,
} from "@/dev/sample/sampleTimeline";
import { createRepositories } from "@/infrastructure/storage/createRepositories";
import type { Database } from "@/infrastructure/storage/Database";
import { sql } from "@/infrastructure/storage/sql";

/** Stores the sample timeline as the readings, alerts, commands and parked position of `vehicleId`. */
export async function insertSampleHistory(
  database: Database,
  vehicleId: string,
  now: number,
): Promise<void> {
  const { alerts, commandLog, parkedLocations } = createRepositories(database);
  const getTime = (ageMin: number) => now - ageMin * MINUTE_MS;

  // One statement, because a statement for each of 6,000 rows takes seconds.
  await database.executeStatement(sql`
    INSERT INTO readings (vehicleId, kind, value, at)
    SELECT ${vehicleId}, value ->> 'kind', value ->> 'value', value ->> 'at'
    FROM json_each(${JSON.stringify(createSampleReadings(now))})`);

  for (const [index, { ageMin, ...alert }] of SAMPLE_ALERTS.entries()) {
    await alerts.saveAlert({
      id: `sample-alert-${index}`,
      vehicleId,
      value: null,
      threshold: null,
      cause: null,
      at: getTime(ageMin),
      read: true,
      ...alert,
    });
  }

  for (const [index, sample] of SAMPLE_COMMANDS.entries()) {
    const { ageMin, latencyMs, ...entry } = sample;
    await commandLog.saveEntry({
      id: `sample-command-${index}`,
      vehicleId,
      source: "manual",
      seq: index + 1,
      status: "ok",
      errorCode: null,
      sentAt: getTime(ageMin),
      ackAt: latencyMs === undefined ? null : getTime(ageMin) + latencyMs,
      ...entry,
    });
  }

  await parkedLocations.saveLocation({
    ...CAR_POSITION,
    vehicleId,
    accuracyM: 20,
    at: getTime(LAST_DRIVE.endAgeMin),
    trigger: "engineOff",
    mayHaveMoved: false,
    note: "Level 2, row F",
    isNoteOutdated: false,
  });
}
