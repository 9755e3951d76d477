const LOCK_NAME = "fobless.database";
/** After a reload, the previous document can hold the lock for a moment. */
const BLOCKED_DELAY_MS = 1000;

/**
 * Resolves once this tab is the only one running the app, because the browser locks the database
 * file to one tab. Calls `onBlocked` if another tab keeps it waiting.
 */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  const timerId = setTimeout(onBlocked, BLOCKED_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timerId);
      resolve();
      // The lock is held while this promise is pending: until the tab closes.
      return new Promise(() => {});
    });
  });
}
