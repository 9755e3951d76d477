import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextField } from "@/design-system";

function NameField({ value }: { value: string }) {
  return <TextField label="Name" value={value} onChangeText={jest.fn()} />;
}

describe("TextField", () => {
  it("shows typed text before the value prop changes", () => {
    render(<NameField value="Blue" />);

    fireEvent.changeText(screen.getByLabelText("Name"), "Blue hatch");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue hatch");
  });

  it("follows a change of the value prop", () => {
    render(<NameField value="Blue" />);

    screen.rerender(<NameField value="Red" />);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Red");
  });
});
