import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Stepper } from "@/design-system";

function VoltageStepper({ initialValue }: { initialValue: number }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper
      label="Limit"
      decrementLabel="Decrease"
      incrementLabel="Increase"
      value={value}
      valueText={`${value} V`}
      min={11}
      max={13}
      step={0.1}
      onChange={setValue}
    />
  );
}

const getButton = (name: string) => screen.getByRole("button", { name });
const getValue = () => screen.getByRole("adjustable", { name: "Limit" });

describe("Stepper", () => {
  beforeEach(() => jest.useFakeTimers());

  it.each([
    ["Increase", "11.8 V"],
    ["Decrease", "11.6 V"],
  ])("changes by exactly one step on %s", (buttonName, expectedText) => {
    render(<VoltageStepper initialValue={11.7} />);

    fireEvent.press(getButton(buttonName));

    expect(getValue()).toHaveTextContent(expectedText);
  });

  it.each([
    ["Increase", 13],
    ["Decrease", 11],
  ])("disables %s at the limit %d", (buttonName, limit) => {
    render(<VoltageStepper initialValue={limit} />);

    expect(getButton(buttonName)).toBeDisabled();
  });

  it("repeats up to the maximum while held", () => {
    render(<VoltageStepper initialValue={12.7} />);

    fireEvent(getButton("Increase"), "longPress");
    for (let tickCount = 0; tickCount < 5; tickCount++) {
      act(() => jest.runOnlyPendingTimers());
    }

    expect(getValue()).toHaveTextContent("13 V");
  });

  it("stops repeating on release", () => {
    render(<VoltageStepper initialValue={12} />);
    fireEvent(getButton("Increase"), "longPress");

    fireEvent(getButton("Increase"), "pressOut");
    act(() => jest.runOnlyPendingTimers());

    expect(getValue()).toHaveTextContent("12.1 V");
  });

  it.each([
    ["increment", "12.1 V"],
    ["decrement", "11.9 V"],
  ])("handles the screen-reader action %s", (actionName, expectedText) => {
    render(<VoltageStepper initialValue={12} />);

    fireEvent(getValue(), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    expect(getValue()).toHaveAccessibilityValue({ text: expectedText });
  });
});
