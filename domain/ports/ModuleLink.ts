import type { Unsubscribe } from "@/core/Unsubscribe";

export type BluetoothState = "on" | "off" | "unauthorised" | "unsupported";

export interface Advertisement {
  moduleId: string;
  name: string | null;
  rssi: number;
}

/**
 * - `direct`: connects quickly; can fail or wait indefinitely, so the caller sets the timeout.
 * - `pairing`: `direct` with high connection priority.
 * - `pending`: the OS waits for the module indefinitely, also while the app is suspended.
 */
export type ConnectMode = "direct" | "pairing" | "pending";

export type LinkErrorCode =
  | "cancelled"
  | "bluetoothOff"
  | "unauthorised"
  /** No Bluetooth LE, or an MTU below `MIN_MTU`. */
  | "unsupported"
  /** Android 11 and older scan only with location permitted and switched on. */
  | "locationRequired"
  | "scanFailed"
  | "connectionFailed"
  | "disconnected"
  | "wrongModule"
  | "writeFailed";

export class LinkError extends Error {
  override readonly name = "LinkError";

  constructor(
    readonly code: LinkErrorCode,
    options?: ErrorOptions,
  ) {
    super(`module link failed with code ${code}`, options);
  }
}

/** One GATT connection, with services discovered and the MTU verified. */
export interface ModuleConnection {
  /** True if iOS kept this connection, or the request for it, while the app was terminated. */
  readonly isRestored: boolean;
  /** Delivers notified values in order until the connection ends. Takes effect asynchronously. */
  monitorCharacteristic(
    characteristic: "status" | "pair",
    listener: (value: Uint8Array) => void,
  ): void;
  /** Writes with response. Rejects with `LinkError`. */
  writeCharacteristic(
    characteristic: "command" | "pair",
    value: Uint8Array,
  ): Promise<void>;
  /** Resolves with dBm, or with null if unavailable or a read is in flight. Never rejects. */
  readRssi(): Promise<number | null>;
  /** Calls `listener` once when the link is lost, or was already; never after `closeConnection`. */
  onDisconnect(listener: () => void): void;
  /** Idempotent. A later `connectModule` waits until the teardown has finished. */
  closeConnection(): void;
}

/** The transport: it carries bytes and knows nothing of keys or messages. */
export interface ModuleLink {
  /** Resolves once the system prompt is answered. `watchBluetoothState` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Reports the current state once known, then each change. On iOS the first call prompts. */
  watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  scanModules(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe;
  /** Rejects with `LinkError`; with `cancelled` as soon as `signal` aborts an unsettled attempt. */
  connectModule(
    moduleId: string,
    mode: ConnectMode,
    signal: AbortSignal,
  ): Promise<ModuleConnection>;
}
