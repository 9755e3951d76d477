export type CancelTask = () => void;

export interface Clock {
  /** Unix time, for timestamps. It jumps when the phone's clock is changed. */
  getWallTimeMs(): number;
  /** Time from an arbitrary origin, for durations. It never decreases and includes sleep. */
  getMonotonicTimeMs(): number;
  /** Runs `task` once, no earlier than `delayMs` from now, and later if timers are suspended. */
  scheduleTask(delayMs: number, task: () => void): CancelTask;
}
