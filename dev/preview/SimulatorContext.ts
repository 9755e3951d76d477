import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Simulator } from "@/dev/launch/loadSimulator";
import type { PhoneState } from "@/dev/phone/PhoneState";

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (simulator === null)
    throw new Error("useSimulator requires a SimulatorContext ancestor");
  return simulator;
}

export function usePhoneField<Name extends keyof PhoneState>(
  name: Name,
): PhoneState[Name] {
  return useStore(useSimulator().phone.store, (state) => state[name]);
}
