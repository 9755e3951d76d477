import { describe, expect, it, vi } from "vitest";
import { createNetworkMonitor } from "@/infrastructure/device/createNetworkMonitor";

function createOnlineFixture() {
  const initialRead = Promise.resolve({ isInternetReachable: true });
  const addNetworkStateListener = vi.fn().mockReturnValue({ remove: vi.fn() });
  const listener = vi.fn();
  const monitor = createNetworkMonitor({
    getNetworkStateAsync: () => initialRead,
    addNetworkStateListener,
  });
  const unsubscribe = monitor.watchConnectivity(listener);
  const [emitChange] = addNetworkStateListener.mock.lastCall;
  return { initialRead, listener, unsubscribe, emitChange };
}

describe("createNetworkMonitor", () => {
  it("reports the initial state", async () => {
    const { initialRead, listener } = createOnlineFixture();

    await initialRead;

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it("discards an initial state that a change event preceded", async () => {
    const { initialRead, listener, emitChange } = createOnlineFixture();

    emitChange({ isInternetReachable: false });
    await initialRead;

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it("reports nothing after unsubscribing", async () => {
    const { initialRead, listener, unsubscribe } = createOnlineFixture();

    unsubscribe();
    await initialRead;

    expect(listener).not.toHaveBeenCalled();
  });
});
