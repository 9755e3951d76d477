import type { Unsubscribe } from "@/core/Unsubscribe";
import { LinkError } from "@/domain/ports/ModuleLink";

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new LinkError("cancelled");
}

/** Rejects with `cancelled` as soon as `signal` aborts, and starts nothing if it already has. */
export async function runAbortable<T>(
  signal: AbortSignal,
  startOperation: () => Promise<T>,
): Promise<T> {
  throwIfAborted(signal);
  let rejectAsCancelled = () => {};
  try {
    return await new Promise<T>((resolve, reject) => {
      rejectAsCancelled = () => reject(new LinkError("cancelled"));
      signal.addEventListener("abort", rejectAsCancelled);
      startOperation().then(resolve, reject);
    });
  } finally {
    signal.removeEventListener("abort", rejectAsCancelled);
  }
}

/** Subscribes until the first event, the first error or the abort of `signal`. */
export async function waitForEvent<T>(
  signal: AbortSignal,
  subscribe: (
    onEvent: (event: T) => void,
    onError: (error: LinkError) => void,
  ) => Unsubscribe,
): Promise<T> {
  let unsubscribe: Unsubscribe | undefined;
  const startSubscription = () =>
    new Promise<T>((resolve, reject) => {
      unsubscribe = subscribe(resolve, reject);
    });
  try {
    return await runAbortable(signal, startSubscription);
  } finally {
    unsubscribe?.();
  }
}
