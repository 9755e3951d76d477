import type { Unsubscribe } from "@/core/Unsubscribe";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Unix time of the measurement in ms. */
  at: number;
}

export interface LocationAccess {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  /** The system-wide location switch. */
  isServiceEnabled: boolean;
}

/** Without permission or hardware, a watcher delivers nothing and does not throw. */
export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Precise fixes while the app is visible. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Precise fixes that continue with the phone locked. One listener at a time. */
  watchPositionInBackground(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Degrees clockwise from north. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
  /** The OS's cached fix, or null if there is none this recent. Never rejects. */
  getLastKnownFix(maxAgeMs: number): Promise<LocationFix | null>;
}
