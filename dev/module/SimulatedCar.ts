import { clampValue, roundToTenth } from "@/core/math";
import type { ModuleContext } from "@/dev/module/ModuleContext";
import type { CarState } from "@/dev/module/ModuleState";
import type { CancelTask } from "@/domain/ports/Clock";

const CHARGING_VOLTAGE_V = 14.2;
const CHARGED_VOLTAGE_V = 12.6;
const CLIMATE_STEP_MS = 2000;
const STEP_PER_FAN_LEVEL_C = 0.1;
export const LIGHTS_FLASH_MS = 3000;

/** The car's physics. A timer runs only while the lights flash or the cabin approaches its target. */
export class SimulatedCar {
  private cancelClimateStep?: CancelTask;
  private cancelLightsOff?: CancelTask;

  constructor(private readonly context: ModuleContext) {
    // A persisted state can be from the middle of either process.
    if (this.state.lightsOn) this.flashLights();
    this.scheduleClimateStep();
  }

  get state(): CarState {
    return this.context.store.getState().car;
  }

  /** A value in `changes` overrides the physics until the engine or the climate next changes. */
  applyChanges(changes: Partial<CarState>): void {
    const { engineOn = this.state.engineOn } = changes;
    const car = { ...this.state };
    if (engineOn !== car.engineOn) {
      car.batteryV = engineOn ? CHARGING_VOLTAGE_V : CHARGED_VOLTAGE_V;
      car.climate = null;
    }
    this.context.store.setState({ car: { ...car, ...changes } });

    if (!engineOn || "interiorTempC" in changes) this.cancelClimateStep?.();
    if ("climate" in changes) this.scheduleClimateStep();
  }

  flashLights(): void {
    this.cancelLightsOff?.();
    this.applyChanges({ lightsOn: true });
    this.cancelLightsOff = this.context.clock.scheduleTask(
      LIGHTS_FLASH_MS,
      () => this.applyChanges({ lightsOn: false }),
    );
  }

  private scheduleClimateStep(): void {
    this.cancelClimateStep?.();
    const { climate, interiorTempC } = this.state;
    if (!climate || climate.targetTempC === interiorTempC) return;

    const maxStepC = climate.fanLevel * STEP_PER_FAN_LEVEL_C;
    const stepC = clampValue(
      climate.targetTempC - interiorTempC,
      -maxStepC,
      maxStepC,
    );
    this.cancelClimateStep = this.context.clock.scheduleTask(
      CLIMATE_STEP_MS,
      () => {
        this.applyChanges({
          interiorTempC: roundToTenth(interiorTempC + stepC),
        });
        this.scheduleClimateStep();
      },
    );
  }
}
