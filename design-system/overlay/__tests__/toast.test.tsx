import {
  act,
  fireEvent,
  renderHook,
  screen,
} from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  Durations,
  OverlayProvider,
  type ToastOptions,
  useToast,
} from "@/design-system";

const title = "Battery is low";

function renderToastHost() {
  const { result } = renderHook(useToast, { wrapper: OverlayProvider });
  return (options: ToastOptions) =>
    act(() => result.current.showToast(options));
}

describe("useToast", () => {
  beforeEach(() => jest.useFakeTimers());

  it("announces the toast to screen readers", () => {
    const showToast = renderToastHost();

    showToast({ title, body: "11.6 V" });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Battery is low. 11.6 V",
    );
  });

  it("dismisses the toast after its timeout", () => {
    const showToast = renderToastHost();
    showToast({ title });

    act(() => jest.advanceTimersByTime(Durations.toastMs));

    expect(screen.queryByText(title)).toBeNull();
  });

  it("dismisses the toast on a press", () => {
    const showToast = renderToastHost();
    showToast({ title });

    fireEvent.press(screen.getByText(title));

    expect(screen.queryByText(title)).toBeNull();
  });

  it("calls onPress on a press", () => {
    const onPress = jest.fn();
    const showToast = renderToastHost();
    showToast({ title, onPress });

    fireEvent.press(screen.getByText(title));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("shows a repeated message once", () => {
    const showToast = renderToastHost();
    showToast({ title });

    showToast({ title });

    expect(screen.getAllByText(title)).toHaveLength(1);
  });

  it("keeps the two newest toasts", () => {
    const showToast = renderToastHost();
    showToast({ title: "Toast 1" });
    showToast({ title: "Toast 2" });

    showToast({ title: "Toast 3" });

    const titles = screen
      .getAllByText(/Toast/)
      .map((text) => text.props.children);
    expect(titles).toEqual(["Toast 3", "Toast 2"]);
  });
});
