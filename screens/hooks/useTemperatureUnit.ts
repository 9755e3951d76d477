import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import type { TemperatureUnit } from "@/domain/settings/temperature";

export function useTemperatureUnit(): TemperatureUnit {
  return useStore(
    useServices().settings.store,
    ({ temperatureUnit }) => temperatureUnit,
  );
}
