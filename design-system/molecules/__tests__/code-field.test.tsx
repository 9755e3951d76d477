import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { CodeField } from "@/design-system";

function CodeForm(props: { disabled?: boolean; error?: string }) {
  const [code, setCode] = useState("");
  return (
    <CodeField label="Code" value={code} onChangeText={setCode} {...props} />
  );
}

const getInput = () => screen.getByLabelText("Code");

describe("CodeField", () => {
  it.each(["123 456", "123-456", " 123456\n"])(
    "accepts the pasted text %j",
    async (text) => {
      render(<CodeForm />);

      await userEvent.paste(getInput(), text);

      expect(getInput()).toHaveDisplayValue("123456");
    },
  );

  it("ignores a seventh digit", async () => {
    render(<CodeForm />);

    await userEvent.type(getInput(), "1234567");

    expect(getInput()).toHaveDisplayValue("123456");
  });

  it("ignores typing while disabled", async () => {
    render(<CodeForm disabled />);

    await userEvent.type(getInput(), "1");

    expect(getInput()).toHaveDisplayValue("");
  });

  it("shows the error as an alert", () => {
    render(<CodeForm error="Code incorrect" />);

    expect(
      screen.getByRole("alert", { name: "Code incorrect" }),
    ).toBeOnTheScreen();
  });
});
