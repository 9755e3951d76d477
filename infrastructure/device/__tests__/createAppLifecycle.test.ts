import { EventEmitter } from "node:events";
import { describe, expect, it, vi } from "vitest";
import { createAppLifecycle } from "@/infrastructure/device/createAppLifecycle";

function createFixture(currentState: string) {
  const appStateEvents = new EventEmitter();
  const onNativeEvent = vi.fn();
  const listener = vi.fn();
  const lifecycle = createAppLifecycle(
    { currentState, addEventListener: appStateEvents.on.bind(appStateEvents) },
    onNativeEvent,
  );
  lifecycle.onForegroundChange(listener);
  return { appStateEvents, onNativeEvent, listener, lifecycle };
}

describe("createAppLifecycle", () => {
  it.each(["background", "inactive", "unknown"])(
    "is not foreground after a launch in the %s state",
    (state) => {
      const { lifecycle } = createFixture(state);

      expect(lifecycle.isForeground()).toBe(false);
    },
  );

  it("reports only transitions to or from active", () => {
    const { appStateEvents, listener } = createFixture("active");

    for (const state of ["inactive", "background", "active"])
      appStateEvents.emit("change", state);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it("calls onNativeEvent before its listeners", () => {
    const { appStateEvents, listener, onNativeEvent } =
      createFixture("background");

    appStateEvents.emit("change", "active");

    expect(onNativeEvent).toHaveBeenCalledBefore(listener);
  });
});
