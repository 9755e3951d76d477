import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Durations, HoldPressable, Text } from "@/design-system";

const callbacks = {
  onHoldStart: jest.fn(),
  onHoldComplete: jest.fn(),
  onQuickTap: jest.fn(),
};

function StartControl({ disabled }: { disabled?: boolean }) {
  return (
    <HoldPressable
      actionLabel="Start engine"
      disabled={disabled}
      {...callbacks}
    >
      <Text>Start</Text>
    </HoldPressable>
  );
}

const getControl = () => screen.getByRole("button");

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function holdControl(durationMs: number) {
  fireEvent(getControl(), "pressIn");
  advanceTime(durationMs);
}

function releaseControl() {
  fireEvent(getControl(), "pressOut");
  fireEvent.press(getControl());
}

function performScreenReaderAction() {
  // fireEvent would drop the event on a disabled control, which a phone does not.
  getControl().props.onAccessibilityAction({
    nativeEvent: { actionName: "longpress" },
  });
}

describe("HoldPressable", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    render(<StartControl />);
  });

  it("reports the start of a hold", () => {
    holdControl(0);

    expect(callbacks.onHoldStart).toHaveBeenCalledTimes(1);
  });

  it("completes after 1 s", () => {
    holdControl(1000);

    expect(callbacks.onHoldComplete).toHaveBeenCalledTimes(1);
  });

  it("completes only once during a longer hold", () => {
    holdControl(3 * Durations.holdMs);

    expect(callbacks.onHoldComplete).toHaveBeenCalledTimes(1);
  });

  it("does not complete after an early release", () => {
    holdControl(Durations.holdMs - 1);

    releaseControl();
    advanceTime(Durations.holdMs);

    expect(callbacks.onHoldComplete).not.toHaveBeenCalled();
  });

  it("does not accumulate two partial holds", () => {
    holdControl(600);
    releaseControl();

    holdControl(600);

    expect(callbacks.onHoldComplete).not.toHaveBeenCalled();
  });

  it("reports a quick tap", async () => {
    await userEvent.press(getControl());

    expect(callbacks.onQuickTap).toHaveBeenCalledTimes(1);
  });

  it("does not report the release of a completed hold as a quick tap", () => {
    holdControl(Durations.holdMs);

    releaseControl();

    expect(callbacks.onQuickTap).not.toHaveBeenCalled();
  });

  it("cancels the hold when it becomes disabled", () => {
    holdControl(500);

    screen.rerender(<StartControl disabled />);
    advanceTime(Durations.holdMs);

    expect(callbacks.onHoldComplete).not.toHaveBeenCalled();
  });

  it("cancels the hold on unmount", () => {
    holdControl(500);

    screen.unmount();
    advanceTime(Durations.holdMs);

    expect(callbacks.onHoldComplete).not.toHaveBeenCalled();
  });

  it("completes on the screen-reader action", () => {
    performScreenReaderAction();

    expect(callbacks.onHoldComplete).toHaveBeenCalledTimes(1);
  });

  it("ignores the screen-reader action while disabled", () => {
    screen.rerender(<StartControl disabled />);

    performScreenReaderAction();

    expect(callbacks.onHoldComplete).not.toHaveBeenCalled();
  });
});
