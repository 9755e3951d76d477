import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";

export function useIsKeyMissing(keyRef: string): boolean {
  return useStore(useServices().keys.store, ({ missingKeyRefs }) =>
    missingKeyRefs.includes(keyRef),
  );
}
