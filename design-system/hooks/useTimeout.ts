import { useEffect, useLayoutEffect, useMemo, useRef } from "react";

interface Timeout {
  start: (delayMs: number) => void;
  cancel: () => void;
}

/** A restartable timeout that calls the latest `onTimeout` and is cancelled on unmount. */
export function useTimeout(onTimeout: () => void): Timeout {
  const callbackRef = useRef(onTimeout);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    callbackRef.current = onTimeout;
  });

  const timeout = useMemo<Timeout>(
    () => ({
      start: (delayMs) => {
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(() => callbackRef.current(), delayMs);
      },
      cancel: () => clearTimeout(timerRef.current),
    }),
    [],
  );

  useEffect(() => timeout.cancel, [timeout]);

  return timeout;
}
