import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";

/** False until the OS has answered. */
export function useIsNotificationPermissionMissing(): boolean {
  return useStore(
    useServices().permissions.store,
    ({ notifications }) =>
      notifications !== null && notifications !== "granted",
  );
}
