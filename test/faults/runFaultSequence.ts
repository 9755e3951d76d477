import { SECOND_MS } from "@/core/durations";
import type { CommandResult } from "@/domain/commands/Command";
import { addVehicle } from "@/test/createConnectedApp";
import type { CommandFrame, TracedRequest } from "@/test/faults/CommandTrace";
import { FaultScenario } from "@/test/faults/FaultScenario";
import type { FaultSequence } from "@/test/faults/faultSequenceArbitrary";
import { killApp, launchApp, SETTLE_MS } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";
import type { SqlJsDriver } from "@/test/SqlJsDriver";

/** Covers one unanswered `sync` followed by the longest backoff. */
const RECOVERY_MS = 36 * SECOND_MS;

export interface FaultSequenceResult {
  requests: TracedRequest[];
  writtenFrames: CommandFrame[];
  executedFrames: CommandFrame[];
  pendingRowCount: number;
  finalUnlockResult: CommandResult;
}

async function createScenario(proximityEnabled: boolean) {
  const app = await launchApp();
  for (const simulatedModule of [app.secondModule, app.simulatedModule]) {
    const vehicleId = await addVehicle(app, simulatedModule);
    await app.services.vehicles.updateVehicle(vehicleId, { proximityEnabled });
  }
  await app.clock.advanceTime(SETTLE_MS);
  return new FaultScenario(app);
}

async function tapUnlock(scenario: FaultScenario): Promise<CommandResult> {
  const { clock, services } = scenario.app;
  await clock.advanceTime(SETTLE_MS);
  // A tap during an action of proximity mode would be ignored.
  if (services.commands.isBusy()) await clock.advanceTime(SETTLE_MS);
  return runUntilSettled(clock, scenario.sendCommand("unlock"));
}

/** The phone learns of a clock change from a `STALE` reply, so that one case takes a second tap. */
async function unlockCar(scenario: FaultScenario): Promise<CommandResult> {
  const result = await tapUnlock(scenario);
  const isStale = result.status === "rejected" && result.errorCode === "STALE";
  return isStale ? tapUnlock(scenario) : result;
}

async function countPendingRows(sqlDriver: SqlJsDriver): Promise<number> {
  const connection = await sqlDriver.openConnection();
  const rows = await connection.getAllAsync(
    "SELECT id FROM commandLog WHERE status = 'pending'",
    [],
  );
  await connection.closeAsync();
  return rows.length;
}

/** Runs `sequence` through the real services, then stops the faults and unlocks the active car. */
export async function runFaultSequence(
  sequence: FaultSequence,
): Promise<FaultSequenceResult> {
  const scenario = await createScenario(sequence.isProximityOn);
  const { clock, sqlDriver } = scenario.app;
  for (const { action, pauseMs } of sequence.steps) {
    await scenario.applyAction(action);
    await clock.advanceTime(pauseMs);
  }
  scenario.stopFaults();
  await clock.advanceTime(RECOVERY_MS);
  const finalUnlockResult = await unlockCar(scenario);
  await clock.advanceTime(SETTLE_MS);
  killApp(scenario.app);

  return {
    requests: scenario.trace.requests,
    writtenFrames: scenario.trace.frames,
    executedFrames: scenario.modules.flatMap(({ id, executedCommands }) =>
      executedCommands.map((command) => ({ moduleId: id, ...command })),
    ),
    pendingRowCount: await countPendingRows(sqlDriver),
    finalUnlockResult,
  };
}
