import { createNanoEvents } from "nanoevents";
import type {
  Command,
  CommandLogEntry,
  CommandOutcome,
} from "@/domain/commands/Command";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import type { ModuleEvent } from "@/domain/connection/ConnectionState";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type {
  CommandLogRepository,
  Page,
  PageCursor,
} from "@/domain/ports/Repositories";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";

interface Dependencies {
  clock: Clock;
  connection: ConnectionService;
  crypto: CryptoProvider;
  repository: CommandLogRepository;
  storage: StorageMonitor;
}

/** Records each attempt. Its writes never reject, so a storage failure stops no command. */
export class CommandLog {
  readonly events = createNanoEvents<{ changed(): void }>();

  constructor(private readonly dependencies: Dependencies) {
    dependencies.connection.events.on("eventReported", (event) => {
      if (event.name === "auto_lock") this.recordModuleLock(event);
    });
  }

  listEntries(
    vehicleId: string,
    cursor: PageCursor | null = null,
  ): Promise<Page<CommandLogEntry>> {
    return this.dependencies.repository.listEntries(vehicleId, cursor);
  }

  /** For app start: a row that is still pending belongs to a process that has ended. */
  expirePendingEntries(): Promise<void> {
    return this.trackWrite(
      this.dependencies.repository.markPendingEntriesTimedOut(),
    );
  }

  createEntry(command: Command, seq: number): CommandLogEntry {
    const { clock, crypto } = this.dependencies;
    return {
      ...command,
      id: crypto.generateUuid(),
      seq,
      status: "pending",
      errorCode: null,
      sentAt: clock.getWallTimeMs(),
      ackAt: null,
    };
  }

  recordAttempt(entry: CommandLogEntry): Promise<void> {
    return this.trackWrite(
      this.dependencies.repository.insertPendingEntry(entry),
    );
  }

  recordOutcome(entry: CommandLogEntry, outcome: CommandOutcome): void {
    this.saveEntry({
      ...entry,
      status: outcome.status,
      errorCode: outcome.status === "rejected" ? outcome.errorCode : null,
      ackAt:
        outcome.status === "timeout"
          ? null
          : this.dependencies.clock.getWallTimeMs(),
    });
  }

  private recordModuleLock({ vehicleId, seq, at }: ModuleEvent): void {
    const entry = this.createEntry(
      { vehicleId, command: "lock", source: "proximity" },
      seq ?? 0,
    );
    this.saveEntry({ ...entry, status: "ok", sentAt: at });
  }

  private saveEntry(entry: CommandLogEntry): void {
    void this.trackWrite(this.dependencies.repository.saveEntry(entry));
  }

  private async trackWrite(write: Promise<void>): Promise<void> {
    await this.dependencies.storage.trackWrite(write);
    this.events.emit("changed");
  }
}
