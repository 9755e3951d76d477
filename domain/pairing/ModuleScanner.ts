import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { Clock } from "@/domain/ports/Clock";
import type {
  Advertisement,
  LinkErrorCode,
  ModuleLink,
} from "@/domain/ports/ModuleLink";
import { Timer } from "@/domain/time/Timer";

export const SCAN_DURATION_MS = 30 * SECOND_MS;
/** The weight of a new advertisement. Smoothing keeps rows from swapping under the owner's thumb. */
const RSSI_SMOOTHING_FACTOR = 0.2;

export interface ScanState {
  status: "idle" | "scanning" | "finished" | "failed";
  /** Strongest signal first. */
  modules: Advertisement[];
  errorCode: LinkErrorCode | null;
}

const IDLE_STATE: ScanState = { status: "idle", modules: [], errorCode: null };

export class ModuleScanner {
  readonly store = createStore(() => IDLE_STATE);
  private readonly timer: Timer;
  private unsubscribe: Unsubscribe | null = null;
  private scanEndMs = 0;

  constructor(
    private readonly link: ModuleLink,
    private readonly clock: Clock,
  ) {
    this.timer = new Timer(clock);
  }

  startScan(): void {
    this.endScan({ ...IDLE_STATE, status: "scanning" });
    this.scanEndMs = this.clock.getMonotonicTimeMs() + SCAN_DURATION_MS;
    this.timer.scheduleTask(SCAN_DURATION_MS, () =>
      this.endScan({ status: "finished" }),
    );
    this.unsubscribe = this.link.scanModules(
      (advertisement) => this.addAdvertisement(advertisement),
      (error) => this.endScan({ status: "failed", errorCode: error.code }),
    );
  }

  /** Keeps the modules found so far, and the outcome of a scan that has already ended. */
  stopScan(): void {
    if (this.store.getState().status === "scanning")
      this.endScan({ status: "idle" });
  }

  getRemainingMs(): number {
    return Math.max(this.scanEndMs - this.clock.getMonotonicTimeMs(), 0);
  }

  private endScan(nextState: Partial<ScanState>): void {
    this.timer.cancelTask();
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.store.setState(nextState);
  }

  private addAdvertisement({ moduleId, name, rssi }: Advertisement): void {
    const { modules } = this.store.getState();
    const known = modules.find((module) => module.moduleId === moduleId) ?? {
      moduleId,
      name,
      rssi,
    };
    const updated = {
      moduleId,
      name: name ?? known.name,
      rssi: known.rssi + (rssi - known.rssi) * RSSI_SMOOTHING_FACTOR,
    };
    const merged = modules.includes(known)
      ? modules.map((module) => (module === known ? updated : module))
      : [...modules, updated];
    this.store.setState({
      modules: merged.sort((left, right) => right.rssi - left.rssi),
    });
  }
}
