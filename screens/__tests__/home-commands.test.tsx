import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Durations } from "@/design-system";
import { COMMAND_TIMEOUT_MS } from "@/domain/connection/RequestChannel";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { advanceApp, renderApp } from "@/test/render-app";
import {
  holdButton,
  pressButton,
  renderConnectedApp,
} from "@/test/screen-actions";

describe("a command card", () => {
  it("is busy until the car answers", async () => {
    await renderConnectedApp();

    fireEvent.press(screen.getByRole("button", { name: "Lock" }));

    expect(screen.getByRole("button", { name: "Locking" })).toBeBusy();
  });

  it("does not show the car locked before the module reports it", async () => {
    const app = await renderConnectedApp();
    app.simulatedModule.setSilent(true);

    await pressButton(app, "Lock");

    expect(
      screen.getByRole("img", { name: /Doors: Unlocked/ }),
    ).toBeOnTheScreen();
  });

  it("locks the car although the 3D model has not loaded", async () => {
    const app = await renderConnectedApp();

    await pressButton(app, "Lock");

    expect(
      screen.getByRole("img", { name: /Doors: Locked/ }),
    ).toBeOnTheScreen();
  });

  it("shows success", async () => {
    const app = await renderConnectedApp();

    await pressButton(app, "Lock");

    expect(screen.getByRole("button", { name: "Locked" })).toBeOnTheScreen();
  });

  it("announces success to a screen reader", async () => {
    const app = await renderConnectedApp();

    await pressButton(app, "Lights");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Lights flashed",
    );
  });

  it("returns to its label after showing a result", async () => {
    const app = await renderConnectedApp();
    await pressButton(app, "Lock");

    await advanceApp(app, Durations.resultMs);

    expect(screen.getByRole("button", { name: "Lock" })).toBeOnTheScreen();
  });

  it("says why the car refused", async () => {
    const app = await renderConnectedApp();
    app.simulatedModule.updateCar({ doorsOpen: true });

    await pressButton(app, "Lock");

    expect(
      screen.getByText("A door is open. Shut it and try again."),
    ).toBeOnTheScreen();
  });

  it("reports a timeout after the retry", async () => {
    const app = await renderConnectedApp();
    app.simulatedModule.setSilent(true);

    await pressButton(app, "Unlock");
    await advanceApp(app, 2 * COMMAND_TIMEOUT_MS - Durations.resultMs);
    await advanceApp(app, Durations.resultMs);

    expect(screen.getByText("Unlock timed out")).toBeOnTheScreen();
  });

  it("does not show the previous car's result after a switch", async () => {
    const app = await createConnectedApp();
    await addVehicle(app, app.secondModule, { name: "Family car" });
    await renderApp(app);
    await pressButton(app, "Lock");

    void app.services.garage.switchVehicle(app.vehicleId);
    await advanceApp(app);

    expect(screen.getByRole("button", { name: "Lock" })).toBeOnTheScreen();
  });
});

describe("the Start card", () => {
  it("sends nothing on a quick tap", async () => {
    const app = await renderConnectedApp();

    await pressButton(app, "Start");

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("hints at the hold after a quick tap", async () => {
    const app = await renderConnectedApp();

    await pressButton(app, "Start");

    expect(screen.getByText("Hold to start")).toBeOnTheScreen();
  });

  it("sends start after a one-second hold", async () => {
    const app = await renderConnectedApp();

    await holdButton(app, "Start");

    expect(app.simulatedModule.receivedCommands).toEqual(["start"]);
  });

  it("names its screen-reader action Stop while it still shows Started", async () => {
    const app = await renderConnectedApp();

    await holdButton(app, "Start");

    expect(screen.getByRole("button", { name: "Started" })).toHaveProp(
      "accessibilityActions",
      [{ name: "longpress", label: "Stop" }],
    );
  });

  it("stops a running engine", async () => {
    const app = await renderConnectedApp();
    await holdButton(app, "Start");
    await advanceApp(app, Durations.resultMs);

    await holdButton(app, "Stop");

    expect(app.simulatedModule.receivedCommands).toEqual(["start", "stop"]);
  });

  it("sends nothing if the owner cancels the confirmation", async () => {
    const app = await renderConnectedApp();
    await app.services.settings.updateSettings({ confirmEngineStart: true });
    app.phone.store.setState({ authenticationResult: "cancelled" });

    await holdButton(app, "Start");

    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });
});
