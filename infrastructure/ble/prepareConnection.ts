import { type ConnectMode, LinkError } from "@/domain/ports/ModuleLink";
import {
  CHARACTERISTIC_UUIDS,
  MIN_MTU,
  SERVICE_UUID,
} from "@/domain/protocol/gatt";
import { runAbortable } from "@/infrastructure/ble/abortable";
import type { BleContext } from "@/infrastructure/ble/BleContext";
import { REQUESTED_MTU } from "@/infrastructure/ble/ConnectionRequest";

/** `ConnectionPriority.High`. Each connection starts as `Balanced`, and iOS ignores the request. */
const HIGH_CONNECTION_PRIORITY = 1;

/** Discovers the services of a connected module, then verifies its characteristics and the MTU. */
export async function prepareConnection(
  { getManager, onNativeEvent }: BleContext,
  moduleId: string,
  mode: ConnectMode,
  signal: AbortSignal,
): Promise<void> {
  const manager = getManager();
  const callNative = <T>(startCall: () => Promise<T>) =>
    runAbortable(signal, () => startCall().finally(onNativeEvent));

  if (mode === "pairing") {
    // Pairing also works at the default priority, so a refusal is not an error.
    await callNative(() =>
      manager
        .requestConnectionPriorityForDevice(moduleId, HIGH_CONNECTION_PRIORITY)
        .catch(() => null),
    );
  }

  const device = await callNative(() =>
    manager.discoverAllServicesAndCharacteristicsForDevice(moduleId),
  );
  const characteristics = await callNative(() =>
    manager.characteristicsForDevice(moduleId, SERVICE_UUID),
  );
  const hasAllCharacteristics = Object.values(CHARACTERISTIC_UUIDS).every(
    (expectedUuid) => characteristics.some(({ uuid }) => uuid === expectedUuid),
  );
  if (!hasAllCharacteristics) throw new LinkError("wrongModule");

  if (device.mtu >= MIN_MTU) return;
  // iOS reports 23 until its own exchange has finished, and this call reads the value again.
  const { mtu } = await callNative(() =>
    manager.requestMTUForDevice(moduleId, REQUESTED_MTU),
  );
  if (mtu < MIN_MTU) {
    throw new LinkError("unsupported", {
      cause: new RangeError(`MTU ${mtu} is below MIN_MTU (${MIN_MTU})`),
    });
  }
}
