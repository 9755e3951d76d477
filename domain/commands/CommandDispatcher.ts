import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import type { JsonObject } from "@/core/json";
import type { ClimateSetting } from "@/domain/commands/ClimateSetting";
import type {
  Command,
  CommandLogEntry,
  CommandName,
  CommandOutcome,
  CommandResult,
  CommandSource,
} from "@/domain/commands/Command";
import type { CommandLog } from "@/domain/commands/CommandLog";
import type { StartConfirmation } from "@/domain/commands/StartConfirmation";
import { shouldRetryCommand } from "@/domain/commands/shouldRetryCommand";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ModuleSession } from "@/domain/connection/ModuleSession";
import type { RequestResult } from "@/domain/connection/RequestChannel";
import type { Clock } from "@/domain/ports/Clock";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

interface CommandEvents {
  commandStarted(command: Command): void;
  commandFinished(command: Command, outcome: CommandOutcome): void;
  climateAcknowledged(vehicleId: string, setting: ClimateSetting): void;
}

interface Dependencies {
  clock: Clock;
  commandLog: CommandLog;
  connection: ConnectionService;
  startConfirmation: StartConfirmation;
  vehicles: VehicleService;
}

/** The only route to the active car. One command is in flight, and nothing is queued. */
export class CommandDispatcher {
  readonly store = createStore<{ pendingCommand: CommandName | null }>(() => ({
    pendingCommand: null,
  }));
  readonly events = createNanoEvents<CommandEvents>();

  constructor(private readonly dependencies: Dependencies) {}

  sendCommand(
    name: Exclude<CommandName, "climate">,
    source: CommandSource = "manual",
  ): Promise<CommandResult> {
    return name === "start"
      ? this.sendConfirmedStart()
      : this.dispatchCommand(name, source, {});
  }

  async sendClimate({
    targetTempC,
    fanLevel,
    acOn,
  }: ClimateSetting): Promise<CommandResult> {
    const vehicle = this.dependencies.vehicles.getActiveVehicle();
    const result = await this.dispatchCommand("climate", "manual", {
      temp: targetTempC,
      fan: fanLevel,
      ac: acOn,
    });
    if (vehicle !== null && result.status === "ok") {
      this.events.emit("climateAcknowledged", vehicle.id, {
        targetTempC,
        fanLevel,
        acOn,
      });
    }
    return result;
  }

  isBusy(): boolean {
    return this.store.getState().pendingCommand !== null;
  }

  private async sendConfirmedStart(): Promise<CommandResult> {
    const { connection, startConfirmation } = this.dependencies;
    const session = connection.getSession();
    if (session !== null && !this.isBusy()) {
      const reason = await startConfirmation.confirmStart();
      if (reason !== null) return { status: "notSent", reason };
      // The prompt can outlast the connection for which it was shown.
      if (connection.getSession() !== session)
        return { status: "notSent", reason: "notConnected" };
    }
    return this.dispatchCommand("start", "manual", {});
  }

  private async dispatchCommand(
    name: CommandName,
    source: CommandSource,
    args: JsonObject,
  ): Promise<CommandResult> {
    const session = this.dependencies.connection.getSession();
    const vehicle = this.dependencies.vehicles.getActiveVehicle();
    if (session === null || vehicle === null)
      return { status: "notSent", reason: "notConnected" };
    if (this.isBusy()) return { status: "notSent", reason: "busy" };

    const command: Command = { vehicleId: vehicle.id, command: name, source };
    let outcome: CommandOutcome;
    try {
      this.store.setState({ pendingCommand: name });
      this.events.emit("commandStarted", command);
      outcome = await this.sendWithRetry(session, command, args);
    } finally {
      this.store.setState({ pendingCommand: null });
    }
    this.events.emit("commandFinished", command, outcome);
    return outcome;
  }

  private async sendWithRetry(
    session: ModuleSession,
    command: Command,
    args: JsonObject,
  ): Promise<CommandOutcome> {
    const { clock } = this.dependencies;
    const startMs = clock.getMonotonicTimeMs();
    for (let attemptCount = 1; ; attemptCount += 1) {
      const result = await this.sendAttempt(session, command, args);
      const ageMs = clock.getMonotonicTimeMs() - startMs;
      if (
        result.type !== "timeout" ||
        !shouldRetryCommand(command.command, attemptCount, ageMs)
      ) {
        return getOutcome(result);
      }
    }
  }

  private async sendAttempt(
    session: ModuleSession,
    command: Command,
    args: JsonObject,
  ): Promise<RequestResult> {
    const { commandLog } = this.dependencies;
    let entry: CommandLogEntry | undefined;
    const result = await session.sendRequest(
      { cmd: command.command, args },
      (seq) => {
        entry = commandLog.createEntry(command, seq);
        return commandLog.recordAttempt(entry);
      },
    );
    if (entry !== undefined)
      commandLog.recordOutcome(entry, getOutcome(result));
    return result;
  }
}

function getOutcome(result: RequestResult): CommandOutcome {
  if (result.type !== "reply") return { status: "timeout" };
  return result.ok
    ? { status: "ok" }
    : { status: "rejected", errorCode: result.err };
}
