import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { BackHandler, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  ConfirmSheet,
  Durations,
  OverlayProvider,
  Sheet,
  Text,
} from "@/design-system";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function ScreenWithSheet(props: Partial<ComponentProps<typeof Sheet>>) {
  return (
    <OverlayProvider>
      <Text>Screen content</Text>
      <Sheet visible title="Rename" {...props} />
    </OverlayProvider>
  );
}

function pressScrim() {
  fireEvent.press(screen.getByTestId("sheet-scrim", INCLUDE_HIDDEN));
}

async function dragSheet(translationY: number) {
  fireGestureHandler(getByGestureTestId("sheet-drag"), [
    { state: State.END, translationY, velocityY: 0 },
  ]);
  await act(() => jest.advanceTimersByTimeAsync(Durations.sheetMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
  it("renders nothing until it is visible", () => {
    render(<ScreenWithSheet visible={false} />);

    expect(screen.queryByText("Rename", INCLUDE_HIDDEN)).toBeNull();
  });

  it("follows a change of its props", () => {
    render(<ScreenWithSheet />);

    screen.rerender(<ScreenWithSheet title="Saved" />);

    expect(screen.getByRole("heading", { name: "Saved" })).toBeOnTheScreen();
  });

  it("hides the screen from screen readers", () => {
    render(<ScreenWithSheet />);

    expect(screen.queryByText("Screen content")).toBeNull();
  });

  it("exposes the screen again when it closes", () => {
    render(<ScreenWithSheet />);

    screen.rerender(<ScreenWithSheet visible={false} />);

    expect(screen.getByText("Screen content")).toBeOnTheScreen();
  });

  it("blocks touches while it slides in", () => {
    render(<ScreenWithSheet />);

    expect(screen.getByTestId("sheet-touch-blocker")).toBeOnTheScreen();
  });

  it("accepts touches once it has slid in", () => {
    render(<ScreenWithSheet />);

    act(() => jest.advanceTimersByTime(Durations.sheetMs));

    expect(screen.queryByTestId("sheet-touch-blocker")).toBeNull();
  });

  it("retains its content while it slides out", () => {
    render(<ScreenWithSheet />);

    screen.rerender(<ScreenWithSheet visible={false} title="" />);

    expect(screen.getByText("Rename", INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it("unmounts its content after it slides out", () => {
    render(<ScreenWithSheet />);

    screen.rerender(<ScreenWithSheet visible={false} />);
    act(() => jest.advanceTimersByTime(Durations.sheetMs));

    expect(screen.queryByText("Rename", INCLUDE_HIDDEN)).toBeNull();
  });

  it("calls onClose on a scrim tap", () => {
    const onClose = jest.fn();
    render(<ScreenWithSheet onClose={onClose} />);

    pressScrim();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("calls onClose after a long drag", async () => {
    const onClose = jest.fn();
    render(<ScreenWithSheet onClose={onClose} />);

    await dragSheet(150);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("stays open after a short drag", async () => {
    const onClose = jest.fn();
    render(<ScreenWithSheet onClose={onClose} />);

    await dragSheet(20);

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe("Sheet on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(BackHandler, "addEventListener");
  });

  function pressBack() {
    const [, listener] = jest.mocked(BackHandler.addEventListener).mock
      .calls[0];
    return listener();
  }

  it("calls onClose on the back button", () => {
    const onClose = jest.fn();
    render(<ScreenWithSheet onClose={onClose} />);

    pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("consumes the back button while blocking", () => {
    render(<ScreenWithSheet />);

    const isConsumed = pressBack();

    expect(isConsumed).toBe(true);
  });
});

describe("ConfirmSheet", () => {
  function renderConfirmSheet({ pending = false } = {}) {
    const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(
      <ConfirmSheet
        visible
        title="Unpair car?"
        confirmLabel="Unpair"
        cancelLabel="Cancel"
        pending={pending}
        {...callbacks}
      />,
      { wrapper: OverlayProvider },
    );
    return callbacks;
  }

  it("confirms on the confirm button", () => {
    const { onConfirm } = renderConfirmSheet();

    fireEvent.press(screen.getByRole("button", { name: "Unpair" }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it("cancels on a scrim tap", () => {
    const { onCancel } = renderConfirmSheet();

    pressScrim();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("ignores a scrim tap while pending", () => {
    const { onCancel } = renderConfirmSheet({ pending: true });

    pressScrim();

    expect(onCancel).not.toHaveBeenCalled();
  });
});
