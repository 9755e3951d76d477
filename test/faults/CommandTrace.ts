import type { Clock } from "@/domain/ports/Clock";

export interface CommandFrame {
  moduleId: string;
  cmd: string;
  seq: number;
}

/** One tap by the owner, or one action of proximity mode. */
export interface TracedRequest {
  moduleId: string;
  cmd: string;
  startMs: number;
  /** When it got its result, or its process was killed. */
  endMs: number | null;
  frames: CommandFrame[];
}

/** Attributes each written frame to the open request for the same command and car, if there is one. */
export class CommandTrace {
  readonly requests: TracedRequest[] = [];
  readonly frames: CommandFrame[] = [];

  constructor(private readonly clock: Clock) {}

  openRequest(moduleId: string, cmd: string): TracedRequest {
    const startMs = this.clock.getMonotonicTimeMs();
    const request = { moduleId, cmd, startMs, endMs: null, frames: [] };
    this.requests.push(request);
    return request;
  }

  closeRequest(request: TracedRequest): void {
    request.endMs ??= this.clock.getMonotonicTimeMs();
  }

  recordFrame(frame: CommandFrame): void {
    this.frames.push(frame);
    this.requests
      .find(
        ({ moduleId, cmd, endMs }) =>
          endMs === null && moduleId === frame.moduleId && cmd === frame.cmd,
      )
      ?.frames.push(frame);
  }
}
