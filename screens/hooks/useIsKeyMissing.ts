import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";

export function useIsKeyMissing(keyRef: string): boolean {
  const { keys } = useServices();
  return useStore(keys.store, () => keys.isKeyMissing(keyRef));
}
