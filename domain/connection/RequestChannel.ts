import { Mutex } from "async-mutex";
import { SECOND_MS } from "@/core/durations";
import { encodeJson } from "@/core/json";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import type { ModuleConnection } from "@/domain/ports/ModuleLink";
import { encryptFrame } from "@/domain/protocol/frames";
import type { ModuleRequest, ReplyMessage } from "@/domain/protocol/messages";
import { waitUntilSettled } from "@/domain/time/waitUntilSettled";
import type { FrameCounters } from "@/domain/vehicles/Vehicle";

export const COMMAND_TIMEOUT_MS = 5 * SECOND_MS;
/** Storage slower than this counts as failed: the frame is sent, and the next `sync` recovers the counter. */
const PERSIST_TIMEOUT_MS = 100;

export type RequestResult =
  ReplyMessage | { type: "timeout" } | { type: "linkLost" };

/** Persists `seq` as the vehicle's `txCounter`. */
export type PersistSeq = (seq: number) => Promise<void>;

export interface ChannelOptions {
  clock: Clock;
  connection: ModuleConnection;
  /** Updated in place. */
  counters: FrameCounters;
  crypto: CryptoProvider;
  key: Uint8Array;
}

/** The outgoing half of a session: numbers, encrypts and writes one request at a time. */
export class RequestChannel {
  private readonly mutex = new Mutex();
  private inFlight: {
    seq: number;
    settleRequest(result: RequestResult): void;
  } | null = null;
  private isClosed = false;

  constructor(
    private readonly options: ChannelOptions,
    private readonly onWriteError: () => void,
  ) {}

  isBusy(): boolean {
    return this.mutex.isLocked();
  }

  sendRequest(
    request: ModuleRequest,
    persistSeq: PersistSeq,
  ): Promise<RequestResult> {
    const { clock, counters } = this.options;
    // Read before any wait, so that the module rejects a request that was suspended with the app.
    const ts = Math.floor(clock.getWallTimeMs() / SECOND_MS);
    return this.mutex.runExclusive<RequestResult>(async () => {
      if (this.isClosed) return { type: "linkLost" };
      counters.txCounter += 1;
      const seq = counters.txCounter;
      await waitUntilSettled(clock, persistSeq(seq), PERSIST_TIMEOUT_MS);
      return this.isClosed
        ? { type: "linkLost" }
        : this.writeRequest(seq, ts, request);
    });
  }

  /** Returns false unless `reply` is the first for the request in flight. */
  acceptReply(reply: ReplyMessage): boolean {
    if (this.inFlight?.seq !== reply.seq) return false;
    this.inFlight.settleRequest(reply);
    return true;
  }

  closeChannel(): void {
    this.isClosed = true;
    this.inFlight?.settleRequest({ type: "linkLost" });
  }

  private writeRequest(
    seq: number,
    ts: number,
    { cmd, args }: ModuleRequest,
  ): Promise<RequestResult> {
    const { clock, connection, crypto, key } = this.options;
    const frame = encryptFrame(crypto, key, encodeJson({ seq, cmd, args, ts }));
    return new Promise((resolve) => {
      const settleRequest = (result: RequestResult) => {
        cancelTimeout();
        this.inFlight = null;
        resolve(result);
      };
      const cancelTimeout = clock.scheduleTask(COMMAND_TIMEOUT_MS, () =>
        settleRequest({ type: "timeout" }),
      );
      this.inFlight = { seq, settleRequest };
      connection.writeCharacteristic("command", frame).catch(this.onWriteError);
    });
  }
}
