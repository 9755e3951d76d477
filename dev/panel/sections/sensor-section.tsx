import { useStore } from "zustand";
import { SwitchRow } from "@/design-system";
import { INITIAL_MODULE_STATE } from "@/dev/module/ModuleState";
import { Section } from "@/dev/panel/controls/section";
import { StepperRow } from "@/dev/panel/controls/stepper-row";
import type { ModuleProps } from "@/dev/panel/ModuleProps";

export function SensorSection({ module }: ModuleProps) {
  const car = useStore(module.store, (state) => state.car);

  function setFuelReported(isReported: boolean): void {
    const { fuelOrChargePct } = INITIAL_MODULE_STATE.car;
    module.updateCar({ fuelOrChargePct: isReported ? fuelOrChargePct : null });
  }

  return (
    <Section title="Sensors">
      <StepperRow
        title="Battery"
        subtitle="Volts"
        value={car.batteryV}
        min={9}
        max={15}
        step={0.2}
        onChange={(batteryV) => module.updateCar({ batteryV })}
      />
      <StepperRow
        title="Interior"
        subtitle="°C"
        value={car.interiorTempC}
        min={-20}
        max={75}
        step={2.5}
        onChange={(interiorTempC) => module.updateCar({ interiorTempC })}
      />
      <SwitchRow
        title="Fuel sensor"
        value={car.fuelOrChargePct !== null}
        onChange={setFuelReported}
      />
      {car.fuelOrChargePct !== null && (
        <StepperRow
          title="Fuel"
          subtitle="% of a tank or a charge"
          value={car.fuelOrChargePct}
          min={0}
          max={100}
          step={5}
          onChange={(fuelOrChargePct) => module.updateCar({ fuelOrChargePct })}
        />
      )}
    </Section>
  );
}
