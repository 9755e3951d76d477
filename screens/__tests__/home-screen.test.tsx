import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import * as cardView from "@/components/commands/command-card-view";
import * as overviewView from "@/components/home/car-overview-view";
import { HOUR_MS } from "@/core/durations";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import { advanceApp } from "@/test/render-app";
import { pressButton, renderConnectedApp } from "@/test/screen-actions";

afterEach(() => jest.restoreAllMocks());

describe("Home", () => {
  it("describes the car to a screen reader", async () => {
    await renderConnectedApp();

    expect(
      screen.getByRole("img", {
        name: /Doors: Unlocked\. Engine: Off\. Lights: Off\./,
      }),
    ).toBeOnTheScreen();
  });

  it("shows how long ago an unreachable car was seen", async () => {
    const app = await renderConnectedApp();

    act(() => app.link.setInRange(app.simulatedModule.id, false));
    await advanceApp(app, 2 * HOUR_MS);

    expect(screen.getByText("Out of range · 2 h ago")).toBeOnTheScreen();
  });

  it.each(["Lock", "Unlock", "Start", "Climate", "Lights"])(
    "disables %s while out of range",
    async (name) => {
      const app = await renderConnectedApp();

      act(() => app.link.setInRange(app.simulatedModule.id, false));
      await advanceApp(app);

      expect(screen.getByRole("button", { name })).toBeDisabled();
    },
  );

  it.each([
    ["Find car", "Locate"],
    ["Status", "Status"],
  ])("opens %s while out of range", async (cardName, tabName) => {
    const app = await renderConnectedApp();
    act(() => app.link.setInRange(app.simulatedModule.id, false));
    await advanceApp(app);

    await pressButton(app, cardName);

    expect(screen.getByRole("tab", { name: tabName })).toBeSelected();
  });

  it("opens the Bluetooth settings from the banner while Bluetooth is off", async () => {
    const app = await renderConnectedApp();
    act(() => app.link.setBluetoothState("off"));
    await advanceApp(app);

    await pressButton(app, "Settings");

    expect(app.phone.store.getState().openedSettingsPages).toEqual([
      "bluetooth",
    ]);
  });

  it("announces its banner to a screen reader", async () => {
    const app = await renderConnectedApp();

    act(() => app.link.setBluetoothState("off"));
    await advanceApp(app);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Bluetooth is off. Turn it on to reach your car.",
    );
  });

  it("offers to pair again after the module is reset", async () => {
    const app = await renderConnectedApp();

    act(() => app.simulatedModule.resetModule());
    await advanceApp(app);

    expect(
      screen.getByRole("button", { name: "Pair again" }),
    ).toBeOnTheScreen();
  });

  it("re-renders the car for a state frame that changes it", async () => {
    const app = await renderConnectedApp();
    const renderCar = jest.spyOn(overviewView, "getCarSummary");

    app.simulatedModule.updateCar({ locked: true });
    await advanceApp(app, STATE_INTERVAL_MS);

    expect(renderCar).toHaveBeenCalledTimes(1);
  });

  it("does not re-render the car for an unchanged state frame", async () => {
    const app = await renderConnectedApp();
    const renderCar = jest.spyOn(overviewView, "getCarSummary");

    await advanceApp(app, STATE_INTERVAL_MS);

    expect(renderCar).not.toHaveBeenCalled();
  });

  it("does not re-render a command card for an unchanged state frame", async () => {
    const app = await renderConnectedApp();
    const renderCard = jest.spyOn(cardView, "getCardContent");

    await advanceApp(app, STATE_INTERVAL_MS);

    expect(renderCard).not.toHaveBeenCalled();
  });
});
