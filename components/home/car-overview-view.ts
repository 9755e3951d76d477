import type { TFunction } from "i18next";
import {
  getDoorsText,
  getEngineText,
  getFuelLabel,
  type StateText,
} from "@/components/vehicle/vehicle-state-view";
import {
  formatTemperature,
  type TemperatureUnit,
} from "@/domain/settings/temperature";
import type { FuelType } from "@/domain/vehicles/Vehicle";
import type { VehicleState } from "@/domain/vehicles/VehicleState";

export type OverviewState = NonNullable<ReturnType<typeof selectOverviewState>>;

export interface CalloutText extends StateText {
  label: string;
}

type Callouts = Record<"engine" | "lights" | "doors" | "fuel", CalloutText>;

/** Only what Home draws, so that a frame that changes none of it compares as equal. */
export function selectOverviewState(state: VehicleState | undefined) {
  if (state === undefined) return null;
  const {
    locked,
    doorsOpen,
    engineOn,
    lightsOn,
    autoLockEnabled,
    interiorTempC,
    fuelOrChargePct,
  } = state;
  return {
    locked,
    doorsOpen,
    engineOn,
    lightsOn,
    autoLockEnabled,
    interiorTempC,
    fuelOrChargePct,
  };
}

export function getCallouts(
  t: TFunction,
  state: OverviewState | null,
  fuelType: FuelType,
  isConnected: boolean,
): Callouts {
  const createCallout = (
    label: string,
    value: StateText | null,
  ): CalloutText => ({
    label,
    ...(value ?? { text: t("common.unknownValue"), color: "textMuted" }),
  });
  return {
    engine: createCallout(
      t("vehicle.engine.label"),
      state && getEngineText(t, state.engineOn, fuelType),
    ),
    lights: createCallout(
      t("home.lights"),
      state && getLightsText(t, state.lightsOn),
    ),
    doors: createCallout(
      t("vehicle.doors.label"),
      state && getDoorsText(t, state, isConnected),
    ),
    fuel: createCallout(
      getFuelLabel(t, fuelType),
      state && getFuelText(state.fuelOrChargePct),
    ),
  };
}

/** The whole figure as one text, for screen readers. */
export function getCarSummary(
  t: TFunction,
  state: OverviewState | null,
  fuelType: FuelType,
  isConnected: boolean,
  unit: TemperatureUnit,
): string {
  if (state === null) return t("home.noSummary");
  const { doors, engine, lights, fuel } = getCallouts(
    t,
    state,
    fuelType,
    isConnected,
  );
  const interior = {
    label: t("home.interior"),
    text: formatTemperature(state.interiorTempC, unit),
  };
  const parts = [
    doors,
    engine,
    lights,
    interior,
    ...(state.fuelOrChargePct === null ? [] : [fuel]),
  ];
  const details = parts
    .map(({ label, text }) => `${label}: ${text}.`)
    .join(" ");
  return t(isConnected ? "home.summary" : "home.staleSummary", { details });
}

function getLightsText(t: TFunction, areLightsOn: boolean): StateText {
  return areLightsOn
    ? { text: t("common.on"), color: "accent" }
    : { text: t("common.off"), color: "text" };
}

function getFuelText(fuelPct: number | null): StateText | null {
  return fuelPct === null
    ? null
    : { text: `${Math.round(fuelPct)}%`, color: "text" };
}
