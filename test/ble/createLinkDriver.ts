import type {
  Advertisement,
  BluetoothState,
  ConnectMode,
  LinkErrorCode,
  ModuleConnection,
  ModuleLink,
} from "@/domain/ports/ModuleLink";
import type { FakeClock } from "@/test/FakeClock";

/** Longer than any single exchange on the simulated link, and shorter than its periodic traffic. */
export const EXCHANGE_MS = 100;

/** Calls `link`, advances `clock` until the call has taken effect, and records what it reports. */
export function createLinkDriver(
  link: ModuleLink,
  clock: FakeClock,
  moduleId: string,
) {
  async function completeOperation<T>(operation: Promise<T>): Promise<T> {
    await Promise.all([
      Promise.allSettled([operation]),
      clock.advanceTime(EXCHANGE_MS),
    ]);
    return operation;
  }

  function startAttempt(mode: ConnectMode = "direct") {
    const controller = new AbortController();
    const result = link.connectModule(moduleId, mode, controller.signal);
    const attempt = { controller, result, isSettled: false };
    void Promise.allSettled([result]).then(() => {
      attempt.isSettled = true;
    });
    return attempt;
  }

  function openConnection(mode?: ConnectMode) {
    return completeOperation(startAttempt(mode).result);
  }

  async function recordValues(
    connection: ModuleConnection,
    characteristic: "status" | "pair" = "status",
  ) {
    const values: Uint8Array[] = [];
    connection.monitorCharacteristic(characteristic, (value) =>
      values.push(value),
    );
    await clock.advanceTime(EXCHANGE_MS);
    return values;
  }

  async function recordStates() {
    const states: BluetoothState[] = [];
    const unsubscribe = link.watchBluetoothState((state) => states.push(state));
    await clock.advanceTime(EXCHANGE_MS);
    return { states, unsubscribe };
  }

  async function recordScan() {
    const advertisements: Advertisement[] = [];
    const errorCodes: LinkErrorCode[] = [];
    const stopScan = link.scanModules(
      (advertisement) => advertisements.push(advertisement),
      (error) => errorCodes.push(error.code),
    );
    await clock.advanceTime(EXCHANGE_MS);
    return { advertisements, errorCodes, stopScan };
  }

  return {
    link,
    completeOperation,
    startAttempt,
    openConnection,
    recordValues,
    recordStates,
    recordScan,
  };
}
