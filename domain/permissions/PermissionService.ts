import { createStore } from "zustand/vanilla";
import type { BluetoothMonitor } from "@/domain/connection/BluetoothMonitor";
import { findLocationProblem } from "@/domain/permissions/findLocationProblem";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import type {
  LocationAccess,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import type { Notifier } from "@/domain/ports/Notifier";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";
import type { SystemSettings } from "@/domain/ports/SystemSettings";

export type PermissionKind =
  "location" | "backgroundLocation" | "notifications";

/** A field is null until the OS has answered once. */
export interface PermissionState {
  location: LocationAccess | null;
  notifications: PermissionStatus | null;
  isBatteryOptimised: boolean | null;
}

interface Dependencies {
  bluetooth: BluetoothMonitor;
  crashReporter: CrashReporter;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  notifier: Notifier;
  systemSettings: SystemSettings;
}

export function isLocationAvailable({ location }: PermissionState): boolean {
  return location?.foreground === "granted" && location.isServiceEnabled;
}

/** What the OS allows the app, re-read whenever the owner may have changed it. */
export class PermissionService {
  readonly store = createStore<PermissionState>(() => ({
    location: null,
    notifications: null,
    isBatteryOptimised: null,
  }));

  constructor(private readonly dependencies: Dependencies) {
    dependencies.lifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void this.refreshPermissions();
    });
  }

  /** Never rejects: after a failure the previous state stays. */
  async refreshPermissions(): Promise<void> {
    const { crashReporter, location, notifier, systemSettings } =
      this.dependencies;
    try {
      const [access, notifications, isBatteryOptimised] = await Promise.all([
        location.getAccess(),
        notifier.getPermission(),
        systemSettings.isBatteryOptimised(),
      ]);
      this.store.setState({
        location: access,
        notifications,
        isBatteryOptimised,
      });
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  /** Shows the system prompt and resolves with whether the permission is granted. Never rejects. */
  async requestPermission(kind: PermissionKind): Promise<boolean> {
    const { crashReporter, location, notifier } = this.dependencies;
    const requests: Record<PermissionKind, () => Promise<void>> = {
      location: () => location.requestForegroundPermission(),
      backgroundLocation: () => location.requestBackgroundPermission(),
      notifications: () => notifier.requestPermission(),
    };
    await requests[kind]().catch((error) => crashReporter.reportError(error));
    await this.refreshPermissions();
    return this.getStatus(kind) === "granted";
  }

  /** For a "Fix" button: prompts where the OS still allows it, and opens the settings otherwise. */
  async fixPermission(kind: PermissionKind): Promise<void> {
    const { lifecycle, systemSettings } = this.dependencies;
    // A prompt takes the app out of the foreground. iOS can also refuse "Always" without showing one.
    let wasPromptShown = false;
    const unsubscribe = lifecycle.onForegroundChange(() => {
      wasPromptShown = true;
    });
    if (this.getStatus(kind) !== "blocked") await this.requestPermission(kind);
    unsubscribe();
    if (this.getStatus(kind) === "blocked" && !wasPromptShown)
      await systemSettings.openSettings("app");
  }

  /** For a "Fix" button shown while location is refused, approximate or switched off. */
  async fixLocation(): Promise<void> {
    // Android's quick settings change the location switch without a foreground event.
    await this.refreshPermissions();
    const { systemSettings } = this.dependencies;
    const problem = findLocationProblem(this.store.getState().location);
    if (problem === "serviceOff") await systemSettings.openSettings("location");
    if (problem === "refused") await this.fixPermission("location");
    if (problem === "approximate") await systemSettings.openSettings("app");
  }

  /** For a "Fix" button shown while Bluetooth is off or unauthorised. */
  async fixBluetooth(): Promise<void> {
    const { bluetooth, systemSettings } = this.dependencies;
    const bluetoothState = await bluetooth.requestPermission();
    if (bluetoothState === "off")
      await systemSettings.openSettings("bluetooth");
    if (bluetoothState === "unauthorised")
      await systemSettings.openSettings("app");
  }

  private getStatus(kind: PermissionKind): PermissionStatus | null {
    const { location, notifications } = this.store.getState();
    if (kind === "notifications") return notifications;
    if (location === null) return null;
    return kind === "location" ? location.foreground : location.background;
  }
}
