import type { StoreApi } from "zustand/vanilla";

export const MAX_CAPTURED_FRAME_COUNT = 20;
export const MAX_COMMAND_HISTORY_LENGTH = 2000;

/** What the module did with a value written to Command. */
export type FrameVerdict =
  | "executed"
  /** Authentic and fresh, but answered with an error such as `DOOR_OPEN`. */
  | "rejected"
  /** Received while the module was silent. */
  | "ignored"
  | "stale"
  | "unpaired"
  | "malformed"
  | "failedTag"
  | "oldSeq"
  | "wrongChallenge"
  | "notSynced";

export interface CommandRecord {
  cmd: string;
  seq: number;
  verdict: FrameVerdict;
}

export interface CapturedFrame extends CommandRecord {
  id: number;
  frame: Uint8Array;
  /** The verdict on the latest replay, or null before the first. */
  replayVerdict: FrameVerdict | null;
}

/** Volatile state, for the simulator panel and for tests. Lists are oldest first. */
export interface ModuleActivity {
  isConnected: boolean;
  isSynced: boolean;
  isSilent: boolean;
  shouldCorruptNextFrame: boolean;
  commandHistory: readonly CommandRecord[];
  capturedFrames: readonly CapturedFrame[];
}

export const INITIAL_MODULE_ACTIVITY: ModuleActivity = {
  isConnected: false,
  isSynced: false,
  isSilent: false,
  shouldCorruptNextFrame: false,
  commandHistory: [],
  capturedFrames: [],
};

export function recordCommand(
  activityStore: StoreApi<ModuleActivity>,
  record: CommandRecord,
  frame: Uint8Array,
): void {
  activityStore.setState(({ commandHistory, capturedFrames }) => {
    const id = (capturedFrames.at(-1)?.id ?? 0) + 1;
    const capturedFrame = { ...record, id, frame, replayVerdict: null };
    return {
      commandHistory: [...commandHistory, record].slice(
        -MAX_COMMAND_HISTORY_LENGTH,
      ),
      capturedFrames: [...capturedFrames, capturedFrame].slice(
        -MAX_CAPTURED_FRAME_COUNT,
      ),
    };
  });
}
