import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";
import type { BluetoothState, ModuleLink } from "@/domain/ports/ModuleLink";

export class BluetoothMonitor {
  /** `bluetoothState` is null until monitoring has started and the radio has answered. */
  readonly store = createStore<{ bluetoothState: BluetoothState | null }>(
    () => ({ bluetoothState: null }),
  );
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly link: ModuleLink,
    lifecycle: AppLifecycle,
  ) {
    // Android reports no event when the permission is granted in the system settings.
    lifecycle.onForegroundChange((isForeground) => {
      if (isForeground && this.unsubscribe !== null) this.subscribeToState();
    });
  }

  /** Idempotent. On iOS this prompts for the permission, so it must not precede onboarding. */
  startMonitoring(): void {
    if (this.unsubscribe === null) this.subscribeToState();
  }

  /** Resolves with the state that follows the owner's answer. */
  async requestPermission(): Promise<BluetoothState> {
    await this.link.requestPermission();
    const bluetoothState = await this.readState();
    this.store.setState({ bluetoothState });
    this.subscribeToState();
    return bluetoothState;
  }

  private async readState(): Promise<BluetoothState> {
    let unsubscribe: Unsubscribe | undefined;
    const bluetoothState = await new Promise<BluetoothState>((resolve) => {
      unsubscribe = this.link.watchBluetoothState(resolve);
    });
    unsubscribe?.();
    return bluetoothState;
  }

  private subscribeToState(): void {
    this.unsubscribe?.();
    this.unsubscribe = this.link.watchBluetoothState((bluetoothState) => {
      if (bluetoothState !== this.store.getState().bluetoothState)
        this.store.setState({ bluetoothState });
    });
  }
}
