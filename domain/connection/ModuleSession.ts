import { SECOND_MS } from "@/core/durations";
import { encodeBase64 } from "@/core/encoding";
import {
  type ChannelOptions,
  type PersistSeq,
  RequestChannel,
  type RequestResult,
} from "@/domain/connection/RequestChannel";
import {
  decryptFrame,
  isFrame,
  parseChallenge,
} from "@/domain/protocol/frames";
import {
  type EventMessage,
  type ModuleMessage,
  type ModuleRequest,
  parseModuleMessage,
  type ReplyMessage,
  type StateMessage,
  type SyncReplyMessage,
} from "@/domain/protocol/messages";
import { Timer } from "@/domain/time/Timer";

export const SYNC_TIMEOUT_MS = 5 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FAILED_TAG_COUNT = 3;
const SYNC_ID_BYTES = 12;

export type SessionEndReason =
  /** The link dropped, a write failed or Bluetooth was turned off. */
  | "linkLost"
  /** The app let go of the car, to switch, pair, unpair or delete. */
  | "released"
  /** No challenge or no valid frame arrived in time. */
  | "idleTimeout"
  | "syncTimeout"
  /** The module's clock or `autoLock` differs from the phone's; a new `sync` sets both. */
  | "outOfSync"
  | "failedTags"
  | "unpaired";

interface SessionOptions extends ChannelOptions {
  persistCounters(): Promise<void>;
  shouldAutoLock(): boolean;
  onSync(): void;
  onReport(message: StateMessage | EventMessage): void;
  onAutoLockChange(isEnabled: boolean): void;
  onFailedTag(): void;
  onEnd(reason: SessionEndReason): void;
}

/** Authenticates one connection: runs `sync`, then passes on only verified, fresh messages. */
export class ModuleSession {
  hasSynced = false;
  /** True only while the module is certain to have `autoLock` on. */
  isAutoLockEnabled = false;
  private isAutoLockRequested = false;
  private autoLockUpdate = Promise.resolve();
  private hasEnded = false;
  private syncId: string | null = null;
  private failedTagCount = 0;
  private readonly channel: RequestChannel;
  private readonly watchdog: Timer;

  constructor(private readonly options: SessionOptions) {
    this.channel = new RequestChannel(options, () =>
      this.endSession("linkLost"),
    );
    this.watchdog = new Timer(options.clock);
  }

  startSession(): void {
    const { connection } = this.options;
    this.watchdog.scheduleTask(SYNC_TIMEOUT_MS, () =>
      this.endSession(this.syncId === null ? "idleTimeout" : "syncTimeout"),
    );
    connection.monitorCharacteristic("status", (value) =>
      this.handleValue(value),
    );
    connection.onDisconnect(() => this.endSession("linkLost"));
  }

  endSession(reason: SessionEndReason): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.watchdog.cancelTask();
    this.channel.closeChannel();
    this.options.connection.closeConnection();
    this.options.onEnd(reason);
  }

  sendRequest(
    request: ModuleRequest,
    persistSeq: PersistSeq,
  ): Promise<RequestResult> {
    return this.channel.sendRequest(request, persistSeq);
  }

  readRssi(): Promise<number | null> {
    return this.options.connection.readRssi();
  }

  /** Sends `setAutoLock` if `shouldAutoLock` has changed. Resolves once the latest one has a result. */
  updateAutoLock(): Promise<void> {
    const autoLock = this.options.shouldAutoLock();
    if (this.hasSynced && autoLock !== this.isAutoLockRequested)
      this.autoLockUpdate = this.requestAutoLock(autoLock);
    return this.autoLockUpdate;
  }

  private async requestAutoLock(autoLock: boolean): Promise<void> {
    this.isAutoLockRequested = autoLock;
    // The module can execute a request whose reply is lost.
    if (!autoLock) this.publishAutoLock(false);
    const result = await this.sendRequest(
      { cmd: "setAutoLock", args: { autoLock } },
      this.options.persistCounters,
    );
    if (result.type !== "reply" || !result.ok) this.endSession("outOfSync");
    else if (autoLock && this.isAutoLockRequested) this.publishAutoLock(true);
  }

  private publishAutoLock(isEnabled: boolean): void {
    this.isAutoLockEnabled = isEnabled;
    this.options.onAutoLockChange(isEnabled);
  }

  private handleValue(value: Uint8Array): void {
    if (this.hasEnded) return;
    const challenge = parseChallenge(value);
    if (challenge !== null) this.answerChallenge(challenge);
    else if (isFrame(value)) this.handleFrame(value);
  }

  private answerChallenge(challenge: Uint8Array): void {
    if (this.syncId !== null) return;
    const { crypto, persistCounters, shouldAutoLock } = this.options;
    this.syncId = encodeBase64(crypto.generateRandomBytes(SYNC_ID_BYTES));
    this.isAutoLockRequested = shouldAutoLock();
    const args = {
      challenge: encodeBase64(challenge),
      id: this.syncId,
      autoLock: this.isAutoLockRequested,
    };
    // `handleSyncReply` takes the reply, because the next value can arrive before a promise resolves.
    void this.sendRequest({ cmd: "sync", args }, persistCounters);
  }

  private handleFrame(frame: Uint8Array): void {
    const plaintext = decryptFrame(
      this.options.crypto,
      this.options.key,
      frame,
    );
    if (plaintext === null) {
      this.handleFailedTag();
      return;
    }
    const message = parseModuleMessage(plaintext);
    if (message !== null) this.handleMessage(message);
  }

  private handleFailedTag(): void {
    this.failedTagCount += 1;
    this.options.onFailedTag();
    if (this.failedTagCount >= MAX_FAILED_TAG_COUNT)
      this.endSession("failedTags");
  }

  private handleMessage(message: ModuleMessage): void {
    if (message.type === "syncReply") this.handleSyncReply(message);
    else if (message.type === "reply") this.handleReply(message);
    else this.handleReport(message);
  }

  private handleSyncReply({ seq, id, rx, tx }: SyncReplyMessage): void {
    if (this.hasSynced || id !== this.syncId) return;
    if (!this.channel.acceptReply({ type: "reply", seq, ok: true })) return;
    const { counters } = this.options;
    counters.txCounter = Math.max(counters.txCounter, rx);
    counters.rxCounter = Math.max(counters.rxCounter, tx);
    this.hasSynced = true;
    this.isAutoLockEnabled = this.isAutoLockRequested;
    this.recordValidFrame();
    this.options.onSync();
    void this.updateAutoLock();
  }

  private handleReply(reply: ReplyMessage): void {
    const errorCode = reply.ok ? null : reply.err;
    // Before `sync` the phone's counter can be behind, so any other reply could be a replay.
    if (!this.hasSynced && errorCode !== "UNPAIRED") return;
    if (!this.channel.acceptReply(reply)) return;
    this.recordValidFrame();
    if (errorCode === "UNPAIRED") this.endSession("unpaired");
    if (errorCode === "STALE") this.endSession("outOfSync");
  }

  private handleReport(message: StateMessage | EventMessage): void {
    if (!this.hasSynced) return;
    const { counters } = this.options;
    if (message.seq !== undefined) {
      if (message.seq <= counters.rxCounter) return;
      counters.rxCounter = message.seq;
    }
    this.recordValidFrame();
    this.options.onReport(message);
  }

  private recordValidFrame(): void {
    this.failedTagCount = 0;
    this.watchdog.scheduleTask(IDLE_TIMEOUT_MS, () => this.endIdleSession());
  }

  private endIdleSession(): void {
    if (this.channel.isBusy())
      this.watchdog.scheduleTask(SECOND_MS, () => this.endIdleSession());
    else this.endSession("idleTimeout");
  }
}
