import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import type { Settings } from "@/domain/settings/Settings";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** A setting, and a function that saves it and resolves with whether it did. A failure shows a toast. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const value = useStore(settings.store, (state: Settings) => state[name]);

  function saveValue(nextValue: Settings[Name]): Promise<boolean> {
    return awaitSave(settings.updateSettings({ [name]: nextValue }));
  }

  return [value, saveValue] as const;
}
