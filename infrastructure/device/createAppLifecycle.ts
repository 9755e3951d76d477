import { createNanoEvents } from "nanoevents";
import type { AppState } from "react-native";
import type { AppLifecycle } from "@/domain/ports/AppLifecycle";

/** Only `active` is foreground. A headless launch starts in `background` on both platforms. */
export function createAppLifecycle(
  appState: Pick<AppState, "currentState" | "addEventListener">,
  onNativeEvent: () => void,
): AppLifecycle {
  const emitter = createNanoEvents<{ change(isForeground: boolean): void }>();
  let isForeground = appState.currentState === "active";

  appState.addEventListener("change", (state) => {
    const wasForeground = isForeground;
    isForeground = state === "active";
    onNativeEvent();
    if (isForeground !== wasForeground) emitter.emit("change", isForeground);
  });

  return {
    isForeground: () => isForeground,
    onForegroundChange: (listener) => emitter.on("change", listener),
  };
}
