import { describe, expect, it } from "vitest";
import { getButtonView } from "@/design-system/atoms/button-view";
import { Colors } from "@/design-system/tokens";

describe("getButtonView", () => {
  it("replaces the icon on success", () => {
    const view = getButtonView({ icon: "power", status: "success" });

    expect(view.icon).toBe("check-circle");
  });

  it("mutes a disabled button", () => {
    const view = getButtonView({ disabled: true });

    expect(view).toMatchObject({
      backgroundColor: Colors.raised,
      color: "textMuted",
    });
  });

  it("shows an error on a disabled button", () => {
    const view = getButtonView({ disabled: true, status: "error" });

    expect(view.color).toBe("onInverseDanger");
  });
});
