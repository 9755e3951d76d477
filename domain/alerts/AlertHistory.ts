import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import type { Alert } from "@/domain/alerts/Alert";
import type { AlertService } from "@/domain/alerts/AlertService";
import type {
  AlertRepository,
  Page,
  PageCursor,
} from "@/domain/ports/Repositories";
import type { StorageMonitor } from "@/domain/storage/StorageMonitor";

/** Counting stops here, so that it takes constant time. */
export const MAX_UNREAD_COUNT = 100;

interface Dependencies {
  alerts: AlertService;
  repository: AlertRepository;
  storage: StorageMonitor;
}

/** The stored alerts of all vehicles and their read state. */
export class AlertHistory {
  readonly store = createStore(() => ({ unreadCount: 0 }));
  readonly events = createNanoEvents<{ changed(): void }>();

  constructor(private readonly dependencies: Dependencies) {
    const { alerts, storage } = dependencies;
    alerts.events.on(
      "alertRaised",
      (alert) => void storage.trackWrite(this.saveAlert(alert)),
    );
    alerts.events.on(
      "alertsDeleted",
      () => void storage.trackWrite(this.publishChange()),
    );
  }

  async loadUnreadCount(): Promise<void> {
    this.store.setState({
      unreadCount:
        await this.dependencies.repository.countUnreadAlerts(MAX_UNREAD_COUNT),
    });
  }

  listAlerts(cursor: PageCursor | null = null): Promise<Page<Alert>> {
    return this.dependencies.repository.listAlerts(cursor);
  }

  async markAlertRead(alertId: string): Promise<void> {
    await this.dependencies.repository.markAlertRead(alertId);
    await this.publishChange();
  }

  async markAllAlertsRead(): Promise<void> {
    await this.dependencies.repository.markAllAlertsRead();
    await this.publishChange();
  }

  private async saveAlert(alert: Alert): Promise<void> {
    await this.dependencies.repository.saveAlert(alert);
    await this.publishChange();
  }

  private async publishChange(): Promise<void> {
    await this.loadUnreadCount();
    this.events.emit("changed");
  }
}
