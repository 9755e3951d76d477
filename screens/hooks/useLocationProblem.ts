import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import {
  findLocationProblem,
  type LocationProblem,
} from "@/domain/permissions/findLocationProblem";

export function useLocationProblem(): LocationProblem | null {
  return useStore(useServices().permissions.store, ({ location }) =>
    findLocationProblem(location),
  );
}
