import type { Clock } from "@/domain/ports/Clock";
import type { BleManagerApi } from "@/infrastructure/ble/BleManagerApi";
import type { BluetoothPermissions } from "@/infrastructure/ble/createBluetoothPermissions";

/** The dependencies that the parts of the ble-plx adapter share. */
export interface BleContext {
  /** The first call creates the manager, which shows the permission prompt on iOS. */
  getManager: () => BleManagerApi;
  permissions: BluetoothPermissions;
  clock: Clock;
  /**
   * Called before each native event or result is handled. It runs overdue tasks, which can abort
   * an attempt or close a connection, so a handler reads its own state only afterwards.
   */
  onNativeEvent: () => void;
}
