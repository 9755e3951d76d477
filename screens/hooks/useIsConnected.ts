import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";

export function useIsConnected(): boolean {
  return useStore(
    useServices().connection.store,
    ({ status }) => status === "connected",
  );
}
