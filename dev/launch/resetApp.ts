import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { getStorageKey, STORAGE_KEY_PREFIX } from "@/dev/launch/storageNames";
import type { SqlDriver } from "@/infrastructure/storage/SqlDriver";

const PENDING_RESET_KEY = getStorageKey("pendingReset");

type InitialData = "empty" | "sample";

/** The next launch erases the data, before any service can write to it again. */
export async function resetApp(initialData: InitialData): Promise<void> {
  await AsyncStorage.setItem(PENDING_RESET_KEY, initialData);
  await reloadAppAsync();
}

/** Erases the app's and the simulator's data if `resetApp` asked for it. Otherwise resolves with null. */
export async function applyPendingReset(
  sqlDriver: SqlDriver,
): Promise<InitialData | null> {
  const initialData = await AsyncStorage.getItem(PENDING_RESET_KEY);
  if (initialData === null) return null;
  await sqlDriver.deleteDatabase();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)),
  );
  return initialData === "sample" ? "sample" : "empty";
}
