import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "@/design-system";

describe("Button", () => {
  it("calls onPress without the touch event", () => {
    const onPress = jest.fn();
    render(<Button label="Send" onPress={onPress} />);

    fireEvent.press(screen.getByRole("button", { name: "Send" }), {
      nativeEvent: {},
    });

    expect(onPress).toHaveBeenCalledWith();
  });

  it("ignores a press while pending", () => {
    const onPress = jest.fn();
    render(<Button label="Send" status="pending" onPress={onPress} />);

    fireEvent.press(screen.getByRole("button", { busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
