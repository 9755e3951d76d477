import { HOUR_MS } from "@/core/durations";
import type { Clock } from "@/domain/ports/Clock";
import type { ReadingRepository } from "@/domain/ports/Repositories";
import {
  READING_RETENTION_MS,
  type ReadingKind,
  type ReadingPoint,
} from "@/domain/readings/Reading";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";

export const PRUNE_INTERVAL_MS = HOUR_MS;

interface Dependencies {
  clock: Clock;
  repository: ReadingRepository;
  storage: StorageMonitor;
}

/** The stored readings of the last seven days. */
export class ReadingHistory {
  constructor(private readonly dependencies: Dependencies) {}

  listReadings(
    vehicleId: string,
    kind: ReadingKind,
    fromAt: number,
    toAt: number,
  ): Promise<ReadingPoint[]> {
    return this.dependencies.repository.listReadings(
      vehicleId,
      kind,
      fromAt,
      toAt,
    );
  }

  /** Prunes now, then periodically for as long as the app runs. */
  startPruning(): void {
    const { clock, repository, storage } = this.dependencies;
    void storage.trackWrite(
      repository.deleteReadingsBefore(
        clock.getWallTimeMs() - READING_RETENTION_MS,
      ),
    );
    clock.scheduleTask(PRUNE_INTERVAL_MS, () => this.startPruning());
  }
}
