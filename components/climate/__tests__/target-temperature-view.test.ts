import { describe, expect, it } from "vitest";
import {
  convertToTargetTempC,
  getTargetRange,
} from "@/components/climate/target-temperature-view";

describe("the target temperature", () => {
  it("ranges from 16 to 30 °C in half degrees", () => {
    expect(getTargetRange(21.5, "celsius")).toEqual({
      value: 21.5,
      min: 16,
      max: 30,
      step: 0.5,
    });
  });

  it("ranges from 61 to 86 °F in whole degrees", () => {
    expect(getTargetRange(21.5, "fahrenheit")).toEqual({
      value: 71,
      min: 61,
      max: 86,
      step: 1,
    });
  });

  it("converts °F to the nearest 0.5 °C", () => {
    expect(convertToTargetTempC(73, "fahrenheit")).toBe(23);
  });

  it("shows every °F value unchanged after it is stored in °C", () => {
    const chosenValues = Array.from({ length: 26 }, (_, index) => 61 + index);

    const displayedValues = chosenValues.map(
      (degrees) =>
        getTargetRange(
          convertToTargetTempC(degrees, "fahrenheit"),
          "fahrenheit",
        ).value,
    );

    expect(displayedValues).toEqual(chosenValues);
  });
});
