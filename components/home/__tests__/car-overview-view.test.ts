import { describe, expect, it } from "vitest";
import {
  getCallouts,
  getCarSummary,
  type OverviewState,
} from "@/components/home/car-overview-view";
import { translator } from "@/test/launchApp";

const { t } = translator;

const UNLOCKED: OverviewState = {
  locked: false,
  doorsOpen: false,
  engineOn: false,
  lightsOn: false,
  autoLockEnabled: false,
  interiorTempC: 22.5,
  fuelOrChargePct: 63,
};

describe("getCallouts", () => {
  it.each([
    ["petrol", "Running"],
    ["electric", "Ready"],
    ["hybrid", "Ready"],
  ] as const)("calls a started %s car %s", (fuelType, expectedText) => {
    const { engine } = getCallouts(
      t,
      { ...UNLOCKED, engineOn: true },
      fuelType,
      true,
    );

    expect(engine.text).toBe(expectedText);
  });

  it.each([
    ["petrol", "Fuel"],
    ["electric", "Charge"],
    ["hybrid", "Fuel"],
  ] as const)("labels the level of a %s car %s", (fuelType, expectedLabel) => {
    expect(getCallouts(t, UNLOCKED, fuelType, true).fuel.label).toBe(
      expectedLabel,
    );
  });

  it("shows a dash for a fuel level that the car does not report", () => {
    const { fuel } = getCallouts(
      t,
      { ...UNLOCKED, fuelOrChargePct: null },
      "petrol",
      true,
    );

    expect(fuel.text).toBe("–");
  });

  it("says that the car is set to lock itself after link loss", () => {
    const { doors } = getCallouts(
      t,
      { ...UNLOCKED, autoLockEnabled: true },
      "petrol",
      false,
    );

    expect(doors.text).toBe("Set to lock itself");
  });

  it("does not promise a lock that the running engine prevents", () => {
    const { doors } = getCallouts(
      t,
      { ...UNLOCKED, autoLockEnabled: true, engineOn: true },
      "petrol",
      false,
    );

    expect(doors.text).toBe("Unlocked");
  });

  it("puts an open door before the lock state", () => {
    const { doors } = getCallouts(
      t,
      { ...UNLOCKED, locked: true, doorsOpen: true },
      "petrol",
      true,
    );

    expect(doors.text).toBe("Open");
  });
});

describe("getCarSummary", () => {
  it("lists every value in the owner's unit", () => {
    expect(getCarSummary(t, UNLOCKED, "petrol", true, "fahrenheit")).toBe(
      "Your car. Doors: Unlocked. Engine: Off. Lights: Off. Interior: 73 °F. Fuel: 63%.",
    );
  });

  it("says that the values are old while out of range", () => {
    expect(getCarSummary(t, UNLOCKED, "petrol", false, "celsius")).toContain(
      "when last seen",
    );
  });

  it("claims no state before the first report", () => {
    expect(getCarSummary(t, null, "petrol", true, "celsius")).toBe(
      "Your car. It hasn’t reported its state yet.",
    );
  });
});
