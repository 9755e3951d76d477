import { fireEvent, render, screen } from "@testing-library/react-native";
import { Row, SwitchRow } from "@/design-system";

describe("Row", () => {
  it("is not a button without onPress", () => {
    render(<Row icon="bell" title="Version" value="1.0.0" />);

    expect(screen.queryByRole("button")).toBeNull();
  });
});

describe("SwitchRow", () => {
  it("exposes its value as the checked state", () => {
    render(<SwitchRow title="Notifications" value onChange={jest.fn()} />);

    expect(screen.getByRole("switch", { name: "Notifications" })).toBeChecked();
  });

  it("toggles on a press of its title", () => {
    const onChange = jest.fn();
    render(<SwitchRow title="Notifications" value onChange={onChange} />);

    fireEvent.press(screen.getByText("Notifications"));

    expect(onChange).toHaveBeenCalledWith(false);
  });

  it("ignores a press while disabled", () => {
    const onChange = jest.fn();
    render(
      <SwitchRow title="Notifications" value disabled onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole("switch"));

    expect(onChange).not.toHaveBeenCalled();
  });
});
