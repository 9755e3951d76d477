import type { StoreApi } from "zustand/vanilla";
import type { AuthenticationResult } from "@/domain/ports/Authenticator";
import type { Coordinates } from "@/domain/ports/LocationProvider";
import type { AlertNotification } from "@/domain/ports/Notifier";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";
import type { SettingsPage } from "@/domain/ports/SystemSettings";

export type PermissionName =
  "location" | "backgroundLocation" | "notifications";

export type PromptAnswer = "allow" | "refuse";

export interface ScheduledNotification {
  notification: AlertNotification;
  /** Unix time in ms. */
  deliverAt: number;
}

/** Plain JSON, so that the simulator can persist it. */
export interface PhoneState {
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  promptAnswers: Record<PermissionName, PromptAnswer>;
  isPreciseLocation: boolean;
  isLocationServiceEnabled: boolean;
  position: Coordinates;
  /** Null: no fix, as in an underground car park. */
  accuracyM: number | null;
  headingDeg: number;
  locationWatcherCount: number;
  isOnline: boolean;
  isBatteryOptimised: boolean;
  authenticationResult: AuthenticationResult;
  isServiceRunning: boolean;
  deliveredNotifications: AlertNotification[];
  scheduledNotifications: ScheduledNotification[];
  openedUrls: string[];
  sharedTexts: string[];
  openedSettingsPages: SettingsPage[];
}

export type PhoneStore = StoreApi<PhoneState>;

export const INITIAL_PHONE_STATE: PhoneState = {
  isForeground: true,
  permissions: {
    location: "undetermined",
    backgroundLocation: "undetermined",
    notifications: "undetermined",
  },
  promptAnswers: {
    location: "allow",
    backgroundLocation: "allow",
    notifications: "allow",
  },
  isPreciseLocation: true,
  isLocationServiceEnabled: true,
  position: { lat: 51.50735, lng: -0.12776 },
  accuracyM: 20,
  headingDeg: 0,
  locationWatcherCount: 0,
  isOnline: true,
  isBatteryOptimised: false,
  authenticationResult: "confirmed",
  isServiceRunning: false,
  deliveredNotifications: [],
  scheduledNotifications: [],
  openedUrls: [],
  sharedTexts: [],
  openedSettingsPages: [],
};
