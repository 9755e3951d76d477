import { createStore } from "zustand/vanilla";
import { MINUTE_MS } from "@/core/durations";
import type { Unsubscribe } from "@/core/Unsubscribe";
import type { ConnectionService } from "@/domain/connection/ConnectionService";
import { isFixUsable } from "@/domain/parking/isFixUsable";
import type { ParkingTrigger } from "@/domain/parking/ParkedLocation";
import type { ParkedLocationService } from "@/domain/parking/ParkedLocationService";
import type { Clock } from "@/domain/ports/Clock";
import type {
  LocationFix,
  LocationProvider,
} from "@/domain/ports/LocationProvider";
import { Timer } from "@/domain/time/Timer";
import type { VehicleService } from "@/domain/vehicles/VehicleService";
import type { VehicleStateService } from "@/domain/vehicles/VehicleStateService";

export const FIX_TIMEOUT_MS = 2 * MINUTE_MS;

interface FixRequest {
  vehicleId: string;
  trigger: ParkingTrigger;
}

interface Dependencies {
  clock: Clock;
  connection: ConnectionService;
  location: LocationProvider;
  parking: ParkedLocationService;
  vehicles: VehicleService;
  vehicleStates: VehicleStateService;
}

/** Takes one accurate fix when the engine stops, and when the link drops with the engine off. */
export class ParkingTracker {
  readonly store = createStore<{ fixRequest: FixRequest | null }>(() => ({
    fixRequest: null,
  }));
  private readonly timer: Timer;
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { clock, connection, parking, vehicles, vehicleStates } =
      dependencies;
    this.timer = new Timer(clock);
    vehicleStates.events.on(
      "frameApplied",
      ({ vehicleId, engineOn }, previous) => {
        const wasEngineOn = previous?.engineOn ?? false;
        if (engineOn && !wasEngineOn) {
          this.endRequest();
          parking.recordEngineRunning(vehicleId);
        }
        if (!engineOn && wasEngineOn)
          this.requestFix({ vehicleId, trigger: "engineOff" });
      },
    );
    connection.events.on("disconnected", (vehicleId, isReleased) => {
      const isEngineOff =
        vehicleStates.getExpectedState(vehicleId)?.engineOn === false;
      if (isEngineOff && !isReleased)
        this.requestFix({ vehicleId, trigger: "linkDrop" });
    });
    // After a switch the phone may leave in the other car, so a later fix says nothing of this one.
    vehicles.store.subscribe(() => {
      const { fixRequest } = this.store.getState();
      if (
        fixRequest !== null &&
        fixRequest.vehicleId !== vehicles.getActiveVehicle()?.id
      )
        this.endRequest();
    });
  }

  /** A pending request keeps its trigger, so the first fix after the engine stops is the `engineOff` one. */
  private requestFix(request: FixRequest): void {
    this.store.setState(({ fixRequest }) => ({
      fixRequest: fixRequest ?? request,
    }));
    this.timer.scheduleTask(FIX_TIMEOUT_MS, () => this.endRequest());
    this.unsubscribe ??= this.dependencies.location.watchPositionInBackground(
      (fix) => this.handleFix(fix),
    );
  }

  private handleFix(fix: LocationFix): void {
    const { clock, parking } = this.dependencies;
    const { fixRequest } = this.store.getState();
    if (fixRequest === null || !isFixUsable(fix, clock.getWallTimeMs())) return;
    parking.recordFix(fixRequest.vehicleId, fix, fixRequest.trigger);
    this.endRequest();
  }

  private endRequest(): void {
    this.timer.cancelTask();
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.store.setState({ fixRequest: null });
  }
}
