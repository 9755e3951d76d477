import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { AlertKind } from "@/domain/alerts/Alert";
import {
  type AlertRule,
  type ConfigurableAlertKind,
  findAlertRule,
  getDefaultThreshold,
  type ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import type { AlertRuleRepository } from "@/domain/ports/Repositories";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";
import type { VehicleService } from "@/domain/vehicles/VehicleService";

interface Dependencies {
  repository: AlertRuleRepository;
  storage: StorageMonitor;
  vehicles: VehicleService;
}

export class AlertRuleService {
  readonly store = createStore<{ rules: AlertRule[] }>(() => ({ rules: [] }));
  private readonly mutex = new Mutex();
  private hasLoadedRules = false;

  constructor(private readonly dependencies: Dependencies) {}

  async loadRules(): Promise<void> {
    this.store.setState({
      rules: await this.dependencies.repository.listRules(),
    });
    this.hasLoadedRules = true;
  }

  getRule(vehicleId: string, kind: AlertKind): AlertRule {
    return findAlertRule(this.store.getState().rules, vehicleId, kind);
  }

  getThreshold(vehicleId: string, kind: ThresholdAlertKind): number {
    const { fuelType } = this.dependencies.vehicles.requireVehicle(vehicleId);
    return (
      this.getRule(vehicleId, kind).threshold ??
      getDefaultThreshold(kind, fuelType)
    );
  }

  /** Rejects, and changes nothing, if the rule cannot be saved. */
  updateRule(
    vehicleId: string,
    kind: ConfigurableAlertKind,
    changes: Partial<Pick<AlertRule, "enabled" | "threshold">>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.dependencies.repository.saveRule({
        ...this.getRule(vehicleId, kind),
        ...changes,
      });
      this.patchRule(vehicleId, kind, changes);
    });
  }

  /** Takes effect before it is saved, so that a full disk does not repeat an alert. */
  setFired(vehicleId: string, kind: AlertKind, hasFired: boolean): void {
    if (this.getRule(vehicleId, kind).hasFired === hasFired) return;
    const { repository, storage } = this.dependencies;
    this.patchRule(vehicleId, kind, { hasFired });
    // After a failed load, `store` holds defaults that must not replace the owner's limits.
    if (!this.hasLoadedRules) return;
    void storage.trackWrite(
      this.mutex.runExclusive(() =>
        repository.saveRule(this.getRule(vehicleId, kind)),
      ),
    );
  }

  private patchRule(
    vehicleId: string,
    kind: AlertKind,
    changes: Partial<AlertRule>,
  ): void {
    const rule = this.getRule(vehicleId, kind);
    this.store.setState(({ rules }) => ({
      rules: [
        ...rules.filter((other) => other !== rule),
        { ...rule, ...changes },
      ],
    }));
  }
}
