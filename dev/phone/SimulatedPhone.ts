import { createStore } from "zustand/vanilla";
import type { Adapters } from "@/composition/Adapters";
import { AppProcess } from "@/dev/phone/AppProcess";
import { createSimulatedLocation } from "@/dev/phone/createSimulatedLocation";
import {
  createSimulatedSystem,
  type SystemAdapters,
} from "@/dev/phone/createSimulatedSystem";
import {
  INITIAL_PHONE_STATE,
  type PermissionName,
  type PhoneState,
  type PhoneStore,
  type PromptAnswer,
} from "@/dev/phone/PhoneState";
import { setPermission } from "@/dev/phone/permissions";
import { SimulatedNotifier } from "@/dev/phone/SimulatedNotifier";
import type { Clock } from "@/domain/ports/Clock";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

/** The phone's OS, apart from Bluetooth and storage. Change it through `store.setState`. */
export class SimulatedPhone {
  readonly store: PhoneStore;
  readonly adapters: SystemAdapters & Pick<Adapters, "location" | "notifier">;
  private readonly appProcess = new AppProcess();
  private readonly notifier: SimulatedNotifier;

  /** Notifications that are scheduled in `initialState` are still delivered. */
  constructor(clock: Clock, initialState: Partial<PhoneState> = {}) {
    this.store = createStore<PhoneState>(() => ({
      ...INITIAL_PHONE_STATE,
      ...initialState,
      locationWatcherCount: 0,
    }));
    this.notifier = new SimulatedNotifier(this.store, clock, this.appProcess);
    this.adapters = {
      ...createSimulatedSystem(this.store, this.appProcess),
      location: createSimulatedLocation(this.store, clock, this.appProcess),
      notifier: this.notifier,
    };
  }

  /** Changes a permission without a prompt, as the system settings do. */
  setPermission(name: PermissionName, status: PermissionStatus): void {
    setPermission(this.store, name, status);
  }

  setPromptAnswer(name: PermissionName, answer: PromptAnswer): void {
    this.store.setState(({ promptAnswers }) => ({
      promptAnswers: { ...promptAnswers, [name]: answer },
    }));
  }

  /** Dismisses the notification and opens the app. With no listener, the next one receives the tap. */
  tapNotification(alertId: string): void {
    this.notifier.tapNotification(alertId);
  }

  /** Counts the app's listeners and watchers, for leak checks. */
  countSubscriptions(): number {
    return this.appProcess.countSubscriptions();
  }

  /** Ends every listener, watcher and the foreground service. Scheduled notifications remain. */
  killAppProcess(): void {
    this.appProcess.removeSubscriptions();
    this.store.setState({ isServiceRunning: false });
  }
}
