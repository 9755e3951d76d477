import { useStore } from "zustand";
import { SwitchRow } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";

const SWITCHES = [
  {
    field: "ignitionOn",
    icon: "key-variant",
    title: "Ignition",
    subtitle: "Pairing needs ignition power",
  },
  { field: "engineOn", icon: "engine", title: "Engine" },
  { field: "locked", icon: "lock", title: "Locked" },
  {
    field: "doorsOpen",
    icon: "car-door",
    title: "Door open",
    subtitle: "The car refuses to lock",
  },
] as const;

export function CarSection({ module }: ModuleProps) {
  const car = useStore(module.store, (state) => state.car);

  return (
    <Section title="Car">
      {SWITCHES.map(({ field, ...row }) => (
        <SwitchRow
          key={field}
          {...row}
          value={car[field]}
          onChange={(value) => module.updateCar({ [field]: value })}
        />
      ))}
      <SwitchRow
        icon="car-shift-pattern"
        title="Not in park"
        subtitle="The car refuses start and stop"
        value={!car.parked}
        onChange={(isInGear) => module.updateCar({ parked: !isInGear })}
      />
    </Section>
  );
}
