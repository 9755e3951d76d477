import type { IconName } from "@/design-system/tokens";
import type { ConnectionProblem } from "@/domain/connection/reconnectPolicy";
import type { BluetoothState } from "@/domain/ports/ModuleLink";

export type BannerAction = "pairAgain" | "fixBluetooth" | "retry";

export const HOME_BANNERS = {
  keyMissing: { icon: "key-remove", action: "pairAgain" },
  keyRejected: { icon: "key-alert", action: "pairAgain" },
  keyUnreadable: { icon: "key-alert", action: "retry" },
  off: { icon: "bluetooth-off", action: "fixBluetooth" },
  unauthorised: { icon: "bluetooth-off", action: "fixBluetooth" },
  unsupported: { icon: "cellphone-remove", action: null },
  storageFailed: { icon: "database-alert", action: null },
} as const satisfies Record<
  string,
  { icon: IconName; action: BannerAction | null }
>;

interface KeyHealth {
  isKeyMissing: boolean;
  bluetoothState: BluetoothState | null;
  problem: ConnectionProblem | null;
  hasWriteFailed: boolean;
}

/** Home has room for one banner: the problem that the owner has to solve first. */
export function selectHomeBanner({
  isKeyMissing,
  bluetoothState,
  problem,
  hasWriteFailed,
}: KeyHealth): keyof typeof HOME_BANNERS | null {
  if (bluetoothState !== null && bluetoothState !== "on") return bluetoothState;
  if (isKeyMissing) return "keyMissing";
  if (problem === "unsupportedLink") return "unsupported";
  return problem ?? (hasWriteFailed ? "storageFailed" : null);
}
