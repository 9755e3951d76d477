// A development build can run both entries, so the simulator must not touch the real one's data.
export const DATABASE_NAME = "simulator.db";
export const STORAGE_KEY_PREFIX = "simulator.";

export function getStorageKey(name: string): string {
  return STORAGE_KEY_PREFIX + name;
}
