import { useEffect, useLayoutEffect, useMemo, useRef } from "react";

interface Timeout {
  startTimer: (delayMs: number) => void;
  cancelTimer: () => void;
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
      startTimer: (delayMs) => {
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(() => callbackRef.current(), delayMs);
      },
      cancelTimer: () => clearTimeout(timerRef.current),
    }),
    [],
  );

  useEffect(() => timeout.cancelTimer, [timeout]);

  return timeout;
}
