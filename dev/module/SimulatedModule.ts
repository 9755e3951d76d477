import { createStore, type StoreApi } from "zustand/vanilla";
import { encodeUtf8 } from "@/core/encoding";
import { CommandReceiver } from "@/dev/module/CommandReceiver";
import { GattServer } from "@/dev/module/GattServer";
import {
  type FrameVerdict,
  INITIAL_MODULE_ACTIVITY,
  type ModuleActivity,
} from "@/dev/module/ModuleActivity";
import {
  type CarState,
  INITIAL_MODULE_STATE,
  type ModuleState,
  replaceKey,
} from "@/dev/module/ModuleState";
import type { ModuleProfile } from "@/dev/module/moduleProfiles";
import { SecureSession } from "@/dev/module/SecureSession";
import { SimulatedCar } from "@/dev/module/SimulatedCar";
import type { Clock } from "@/domain/ports/Clock";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";

interface SimulatedModuleOptions extends ModuleProfile {
  clock: Clock;
  crypto: CryptoProvider;
  /** An earlier `store.getState()`. */
  persistedState?: ModuleState;
}

/** A car and its module: the module's whole side of the protocol, plus controls to inject faults. */
export class SimulatedModule {
  readonly id: string;
  readonly name: string;
  readonly code: string;
  readonly store: StoreApi<ModuleState>;
  readonly activityStore: StoreApi<ModuleActivity>;
  readonly gattServer: GattServer;
  private readonly simulatedCar: SimulatedCar;
  private readonly session: SecureSession;
  private readonly receiver: CommandReceiver;

  constructor({
    id,
    name,
    code,
    clock,
    crypto,
    persistedState = INITIAL_MODULE_STATE,
  }: SimulatedModuleOptions) {
    this.id = id;
    this.name = name;
    this.code = code;
    this.store = createStore(() => persistedState);
    this.activityStore = createStore(() => INITIAL_MODULE_ACTIVITY);

    const context = {
      clock,
      crypto,
      store: this.store,
      activityStore: this.activityStore,
    };
    this.simulatedCar = new SimulatedCar(context);
    this.session = new SecureSession(context, this.simulatedCar);
    this.receiver = new CommandReceiver(
      context,
      this.session,
      this.simulatedCar,
    );
    this.gattServer = new GattServer(
      context,
      code,
      this.session,
      this.receiver,
    );
  }

  get car(): CarState {
    return this.simulatedCar.state;
  }

  /** The names of the commands that passed the `seq` check, without `sync` and `setAutoLock`. */
  get receivedCommands(): string[] {
    return this.activityStore.getState().commandHistory.map(({ cmd }) => cmd);
  }

  /** Those of `receivedCommands` that the car carried out. */
  get executedCommands(): { cmd: string; seq: number }[] {
    const { commandHistory } = this.activityStore.getState();
    return commandHistory
      .filter(({ verdict }) => verdict === "executed")
      .map(({ cmd, seq }) => ({ cmd, seq }));
  }

  /** The phone sees `changes` in the next periodic state frame. */
  updateCar(changes: Partial<CarState>): void {
    this.simulatedCar.applyChanges(changes);
  }

  /** A silent module neither executes nor answers commands; `sync` and state frames continue. */
  setSilent(isSilent: boolean): void {
    this.activityStore.setState({ isSilent });
  }

  sendBadAuth(): void {
    this.session.reportEvent("bad_auth");
  }

  /** Makes the next frame that the module sends fail the phone's tag check. */
  corruptNextFrame(): void {
    this.activityStore.setState({ shouldCorruptNextFrame: true });
  }

  /** Sends `plaintext` (at most 153 bytes) unchanged in an authentic frame. */
  sendPlaintext(plaintext: string | Uint8Array): void {
    this.session.sendPlaintext(
      typeof plaintext === "string" ? encodeUtf8(plaintext) : plaintext,
    );
  }

  /** Has the effect of another pairing that produced `frameKey`. */
  installKey(frameKey: Uint8Array): void {
    replaceKey(this.store, frameKey);
    this.gattServer.endConnection();
  }

  resetModule(): void {
    replaceKey(this.store, null);
    this.gattServer.endConnection();
  }

  /** The module loses its clock and its connection, and keeps `store`. */
  cyclePower(): void {
    this.session.realTimeClock.clearTime();
    this.gattServer.endConnection();
  }

  /** Sends the module one of its `capturedFrames` again, whether or not a phone is connected. */
  replayFrame(frameId: number): FrameVerdict {
    const captured = this.activityStore
      .getState()
      .capturedFrames.find(({ id }) => id === frameId);
    if (!captured)
      throw new RangeError(`frameId ${frameId} is not in capturedFrames`);
    const replayVerdict = this.receiver.receiveFrame(captured.frame, "replay");
    this.activityStore.setState(({ capturedFrames }) => ({
      capturedFrames: capturedFrames.map((entry) =>
        entry === captured ? { ...entry, replayVerdict } : entry,
      ),
    }));
    return replayVerdict;
  }
}
