import { createNanoEvents } from "nanoevents";
import type { Unsubscribe } from "@/core/Unsubscribe";
import { type BluetoothState, LinkError } from "@/domain/ports/ModuleLink";
import { waitForEvent } from "@/infrastructure/ble/abortable";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import type { NativeState } from "@/infrastructure/ble/BleManagerApi";

/** `Unknown` and `Resetting` are transient, and are not reported. */
const BLUETOOTH_STATES: Partial<Record<NativeState, BluetoothState>> = {
  PoweredOn: "on",
  PoweredOff: "off",
  Unauthorized: "unauthorised",
  Unsupported: "unsupported",
};

/** Combines the manager's state with the permissions, as Android never reports `Unauthorized`. */
export class BluetoothStateMonitor {
  private readonly emitter = createNanoEvents<{
    permissionResult: (isPermitted: boolean) => void;
  }>();

  constructor(private readonly context: BleContext) {}

  async requestPermission(): Promise<void> {
    const { permissions } = this.context;
    await permissions.requestPermissions();
    this.emitter.emit("permissionResult", await permissions.checkPermissions());
    // On iOS the state is Unknown until the prompt is answered.
    await this.waitForState(new AbortController().signal);
  }

  watchState(listener: (state: BluetoothState) => void): Unsubscribe {
    const { getManager, permissions, onNativeEvent } = this.context;
    let isWatching = true;
    let managerState: BluetoothState | undefined;
    let isPermitted: boolean | undefined;
    let reportedState: BluetoothState | undefined;

    function reportState() {
      if (!isWatching || !managerState || isPermitted === undefined) return;
      const state =
        isPermitted || managerState === "unsupported"
          ? managerState
          : "unauthorised";
      if (state === reportedState) return;
      reportedState = state;
      listener(state);
    }

    function handlePermissionResult(result: boolean) {
      isPermitted = result;
      reportState();
    }

    const subscription = getManager().onStateChange((nativeState) => {
      onNativeEvent();
      managerState = BLUETOOTH_STATES[nativeState];
      reportState();
    }, true);
    const removePermissionListener = this.emitter.on(
      "permissionResult",
      handlePermissionResult,
    );
    void permissions.checkPermissions().then(handlePermissionResult);

    return () => {
      isWatching = false;
      subscription.remove();
      removePermissionListener();
    };
  }

  /** Waits past a transient state, then rejects with `LinkError` unless Bluetooth is usable. */
  async requireBluetoothOn(signal: AbortSignal): Promise<void> {
    const state = await this.waitForState(signal);
    if (state === "off") throw new LinkError("bluetoothOff");
    if (state !== "on") throw new LinkError(state);
  }

  private waitForState(signal: AbortSignal): Promise<BluetoothState> {
    return waitForEvent(signal, (onState) => this.watchState(onState));
  }
}
