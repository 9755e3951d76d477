import { MINUTE_MS } from "@/core/durations";
import { decodeBase64, encodeBase64 } from "@/core/encoding";
import { encodeJson } from "@/core/json";
import { roundToTenth } from "@/core/math";
import { corruptValue } from "@/dev/module/corruptValue";
import type { ModuleContext, NotifyValue } from "@/dev/module/ModuleContext";
import type { ModuleEvent } from "@/dev/module/ModuleState";
import { RealTimeClock } from "@/dev/module/RealTimeClock";
import { repeatTask } from "@/dev/module/repeatTask";
import type { SimulatedCar } from "@/dev/module/SimulatedCar";
import type { CancelTask } from "@/domain/ports/Clock";
import {
  CHALLENGE_BYTES,
  CHALLENGE_PREFIX,
  encryptFrame,
} from "@/domain/protocol/frames";

export const STATE_INTERVAL_MS = 2000;
export const AUTO_LOCK_DELAY_MS = 10_000;
const CHALLENGE_INTERVAL_MS = 500;
const WAKE_UP_BYTE = 0x02;
const WAKE_UP_INTERVAL_MS = 200;
const WAKE_UP_DURATION_MS = 2 * MINUTE_MS;

/** The session's life cycle, and everything that the module notifies on Status. */
export class SecureSession {
  readonly realTimeClock: RealTimeClock;
  private notifyValue?: NotifyValue;
  /** Base64; undefined once a `sync` has used it. */
  private challenge?: string;
  private taskCancellers: CancelTask[] = [];
  private cancelAutoLock?: CancelTask;

  constructor(
    private readonly context: ModuleContext,
    private readonly car: SimulatedCar,
  ) {
    this.realTimeClock = new RealTimeClock(context.clock);
  }

  get isSynced(): boolean {
    return this.context.activityStore.getState().isSynced;
  }

  openSession(notifyValue: NotifyValue): void {
    this.closeSession();
    const { clock, crypto } = this.context;
    const challenge = crypto.generateRandomBytes(CHALLENGE_BYTES);
    const sendChallenge = () =>
      notifyValue(Uint8Array.of(CHALLENGE_PREFIX, ...challenge));
    this.notifyValue = notifyValue;
    this.challenge = encodeBase64(challenge);
    this.replaceTasks([
      repeatTask(clock, CHALLENGE_INTERVAL_MS, sendChallenge),
    ]);
    sendChallenge();
  }

  isCurrentChallenge(challenge: string): boolean {
    return challenge === this.challenge;
  }

  completeSync(): void {
    const { clock, store, activityStore } = this.context;
    this.challenge = undefined;
    this.cancelAutoLock?.();
    const cancelWakeUps = repeatTask(clock, WAKE_UP_INTERVAL_MS, () =>
      this.sendWakeUp(),
    );
    this.replaceTasks([
      repeatTask(clock, STATE_INTERVAL_MS, () => this.sendState()),
      cancelWakeUps,
      clock.scheduleTask(WAKE_UP_DURATION_MS, cancelWakeUps),
    ]);
    activityStore.setState({ isSynced: true });

    this.sendState();
    for (const event of store.getState().storedEvents) {
      this.sendSequenced({ t: "event", ...event });
    }
    store.setState({ storedEvents: [] });
  }

  closeSession(): void {
    this.replaceTasks([]);
    this.notifyValue = undefined;
    this.challenge = undefined;
    if (!this.isSynced) return;
    this.context.activityStore.setState({ isSynced: false });
    if (this.context.store.getState().autoLock) {
      this.cancelAutoLock = this.context.clock.scheduleTask(
        AUTO_LOCK_DELAY_MS,
        () => this.runAutoLock(),
      );
    }
  }

  sendState(): void {
    const car = this.car.state;
    this.sendSequenced({
      t: "state",
      locked: car.locked,
      engine: car.engineOn,
      lights: car.lightsOn,
      bv: roundToTenth(car.batteryV),
      cabin: roundToTenth(car.interiorTempC),
      fuel:
        car.fuelOrChargePct === null
          ? undefined
          : Math.round(car.fuelOrChargePct),
      doors: car.doorsOpen,
    });
  }

  /** Sends the event, or stores it as the latest of its type while no phone is synced. */
  reportEvent(e: ModuleEvent["e"]): void {
    const event = { e, ts: this.realTimeClock.getTimeSeconds() };
    if (this.isSynced) {
      this.sendSequenced({ t: "event", ...event });
      return;
    }
    this.context.store.setState(({ storedEvents }) => ({
      storedEvents: [...storedEvents.filter((stored) => stored.e !== e), event],
    }));
  }

  /** Does nothing without a subscriber or a `key` (base64). */
  sendPlaintext(
    plaintext: Uint8Array,
    key = this.context.store.getState().key,
  ): void {
    if (!this.notifyValue || key === null) return;
    const { crypto, activityStore } = this.context;
    const frame = encryptFrame(crypto, decodeBase64(key), plaintext);
    if (activityStore.getState().shouldCorruptNextFrame) {
      activityStore.setState({ shouldCorruptNextFrame: false });
      this.notifyValue(corruptValue(frame));
    } else {
      this.notifyValue(frame);
    }
  }

  private sendSequenced(message: object): void {
    const seq = this.context.store.getState().txCounter + 1;
    this.context.store.setState({ txCounter: seq });
    this.sendPlaintext(encodeJson({ ...message, seq }));
  }

  private sendWakeUp(): void {
    const { autoLock, car } = this.context.store.getState();
    if (autoLock && car.locked) this.notifyValue?.(Uint8Array.of(WAKE_UP_BYTE));
  }

  private runAutoLock(): void {
    const { autoLock, car } = this.context.store.getState();
    if (!autoLock || car.locked || car.engineOn || car.doorsOpen) return;
    this.car.applyChanges({ locked: true });
    this.reportEvent("auto_lock");
  }

  private replaceTasks(taskCancellers: CancelTask[]): void {
    for (const cancelTask of this.taskCancellers) cancelTask();
    this.taskCancellers = taskCancellers;
  }
}
