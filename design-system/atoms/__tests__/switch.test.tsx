import { fireEvent, render, screen } from "@testing-library/react-native";
import { Switch } from "@/design-system";

describe("Switch", () => {
  it.each([true, false])("inverts the value %s on a press", (value) => {
    const onChange = jest.fn();
    render(<Switch label="A/C" value={value} onChange={onChange} />);

    fireEvent.press(
      screen.getByRole("switch", { name: "A/C", checked: value }),
    );

    expect(onChange).toHaveBeenCalledWith(!value);
  });
});
