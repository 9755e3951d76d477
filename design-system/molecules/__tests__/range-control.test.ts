import { describe, expect, it, vi } from "vitest";
import { selectNearestValue } from "@/design-system/molecules/range-control";

function createRange() {
  return {
    label: "Target",
    value: 21,
    valueText: "21°",
    min: 16,
    max: 30,
    step: 0.5,
    onChange: vi.fn(),
  };
}

describe("selectNearestValue", () => {
  it.each([
    [22.3, 22.5],
    [22.2, 22],
    [12, 16],
    [35, 30],
  ])("maps the target %d to %d", (target, expectedValue) => {
    const range = createRange();

    selectNearestValue(range, target);

    expect(range.onChange).toHaveBeenCalledWith(expectedValue);
  });

  it("does not report an unchanged value", () => {
    const range = createRange();

    selectNearestValue(range, 21.1);

    expect(range.onChange).not.toHaveBeenCalled();
  });
});
