import { HOUR_MS } from "@/core/durations";
import type { Clock } from "@/domain/ports/Clock";
import type { ReadingRepository } from "@/domain/ports/Repositories";
import {
  READING_KINDS,
  READING_RETENTION_MS,
  type ReadingSeries,
  SERIES_DURATION_MS,
} from "@/domain/readings/Reading";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";

const PRUNE_INTERVAL_MS = HOUR_MS;

interface Dependencies {
  clock: Clock;
  repository: ReadingRepository;
  storage: StorageMonitor;
}

/** The stored readings of the last seven days. */
export class ReadingHistory {
  constructor(private readonly dependencies: Dependencies) {}

  /** The last 24 hours, as one series for each kind. */
  listRecentSeries(vehicleId: string): Promise<ReadingSeries[]> {
    const { clock, repository } = this.dependencies;
    const toAt = clock.getWallTimeMs();
    const fromAt = toAt - SERIES_DURATION_MS;
    return Promise.all(
      READING_KINDS.map(async (kind) => ({
        kind,
        fromAt,
        toAt,
        points: await repository.listReadings(vehicleId, kind, fromAt, toAt),
      })),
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
