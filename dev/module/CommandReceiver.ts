import { shallow } from "zustand/vanilla/shallow";
import { decodeBase64 } from "@/core/encoding";
import { encodeJson } from "@/core/json";
import { executeCommand } from "@/dev/module/executeCommand";
import { type FrameVerdict, recordCommand } from "@/dev/module/ModuleActivity";
import type { ModuleContext } from "@/dev/module/ModuleContext";
import {
  type PhoneMessage,
  parsePhoneMessage,
} from "@/dev/module/parsePhoneMessage";
import type { SecureSession } from "@/dev/module/SecureSession";
import type { SimulatedCar } from "@/dev/module/SimulatedCar";
import { decryptFrame, isFrame } from "@/domain/protocol/frames";

const MAX_CLOCK_SKEW_SECONDS = 30;
/** 12 bytes in base64. */
const SYNC_ID_PATTERN = /^[A-Za-z0-9+/]{16}$/;
const BAD_AUTH_VERDICTS: readonly FrameVerdict[] = [
  "failedTag",
  "oldSeq",
  "wrongChallenge",
  "notSynced",
];

/** A replay comes from a third party, so the connected phone does not get its `UNPAIRED` reply. */
type FrameSource = "connection" | "replay";

/** Checks each value written to Command (tag, shape, `seq`, `ts`), then executes and answers it. */
export class CommandReceiver {
  constructor(
    private readonly context: ModuleContext,
    private readonly session: SecureSession,
    private readonly car: SimulatedCar,
  ) {}

  receiveFrame(frame: Uint8Array, source: FrameSource): FrameVerdict {
    const verdict = this.handleFrame(frame, source);
    if (BAD_AUTH_VERDICTS.includes(verdict))
      this.session.reportEvent("bad_auth");
    return verdict;
  }

  private handleFrame(frame: Uint8Array, source: FrameSource): FrameVerdict {
    if (!isFrame(frame)) return "malformed";
    const decrypted = this.decryptWithKnownKeys(frame);
    if (!decrypted) return "failedTag";
    const message = parsePhoneMessage(decrypted.plaintext);
    if (!message) return "malformed";

    const { store, activityStore } = this.context;
    const { cmd, seq } = message;
    if (decrypted.key !== store.getState().key) {
      if (source === "connection")
        this.sendRejection(seq, "UNPAIRED", decrypted.key);
      return "unpaired";
    }
    if (cmd === "sync") return this.handleSync(message);
    if (seq <= store.getState().rxCounter) return "oldSeq";
    store.setState({ rxCounter: seq });

    const verdict = this.handleCommand(message);
    if (cmd !== "setAutoLock")
      recordCommand(activityStore, { cmd, seq, verdict }, frame);
    return verdict;
  }

  private decryptWithKnownKeys(frame: Uint8Array) {
    const state = this.context.store.getState();
    for (const key of [state.key, ...state.retiredKeys]) {
      if (key === null) continue;
      const plaintext = decryptFrame(
        this.context.crypto,
        decodeBase64(key),
        frame,
      );
      if (plaintext) return { key, plaintext };
    }
    return null;
  }

  /** The challenge proves freshness, so `sync` is exempt from the `seq` and `ts` checks. */
  private handleSync({ seq, ts, args }: PhoneMessage): FrameVerdict {
    const { challenge, id, autoLock } = args;
    const isValid =
      typeof challenge === "string" &&
      typeof id === "string" &&
      SYNC_ID_PATTERN.test(id) &&
      typeof autoLock === "boolean";
    if (!isValid) return "malformed";
    if (!this.session.isCurrentChallenge(challenge)) return "wrongChallenge";

    const { rxCounter, txCounter: tx } = this.context.store.getState();
    const rx = Math.max(rxCounter, seq);
    this.context.store.setState({ rxCounter: rx, autoLock });
    this.session.realTimeClock.setTimeSeconds(ts);
    this.session.sendPlaintext(encodeJson({ seq, ok: true, id, rx, tx }));
    this.session.completeSync();
    return "executed";
  }

  private handleCommand(message: PhoneMessage): FrameVerdict {
    const { seq, ts } = message;
    const timeSeconds = this.session.realTimeClock.getTimeSeconds();
    if (!this.session.isSynced || timeSeconds === undefined) return "notSynced";
    if (this.context.activityStore.getState().isSilent) return "ignored";
    if (Math.abs(ts - timeSeconds) > MAX_CLOCK_SKEW_SECONDS) {
      this.sendRejection(seq, "STALE");
      return "stale";
    }

    const previousCar = this.car.state;
    const rejectionCode = executeCommand(message, this.car, this.context.store);
    if (rejectionCode) {
      this.sendRejection(seq, rejectionCode);
      return "rejected";
    }
    this.session.sendPlaintext(encodeJson({ seq, ok: true }));
    if (!shallow(previousCar, this.car.state)) this.session.sendState();
    return "executed";
  }

  private sendRejection(seq: number, err: string, key?: string): void {
    this.session.sendPlaintext(encodeJson({ seq, ok: false, err }), key);
  }
}
