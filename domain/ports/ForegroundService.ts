/** Android's foreground service, which keeps the process running. iOS needs none. */
export interface ForegroundService {
  /** Idempotent. Rejects if the app is in the background or has no location permission. */
  startService(): Promise<void>;
  /** Idempotent. */
  stopService(): Promise<void>;
}
