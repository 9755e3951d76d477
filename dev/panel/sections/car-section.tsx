import { useStore } from "zustand";
import { SwitchRow } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";

export function CarSection({ module }: ModuleProps) {
  const car = useStore(module.store, (state) => state.car);

  return (
    <Section title="Car">
      <SwitchRow
        icon="key-variant"
        title="Ignition"
        subtitle="Pairing needs ignition power"
        value={car.ignitionOn}
        onChange={(ignitionOn) => module.updateCar({ ignitionOn })}
      />
      <SwitchRow
        icon="engine"
        title="Engine"
        value={car.engineOn}
        onChange={(engineOn) => module.updateCar({ engineOn })}
      />
      <SwitchRow
        icon="lock"
        title="Locked"
        value={car.locked}
        onChange={(locked) => module.updateCar({ locked })}
      />
      <SwitchRow
        icon="car-door"
        title="Door open"
        subtitle="The car refuses to lock"
        value={car.doorsOpen}
        onChange={(doorsOpen) => module.updateCar({ doorsOpen })}
      />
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
