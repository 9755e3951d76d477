import { fireEvent, screen } from "@testing-library/react-native";
import { createConnectedApp } from "@/test/createConnectedApp";
import { advanceApp, renderApp } from "@/test/render-app";

describe("App", () => {
  it("opens on Home when a car is paired", async () => {
    const app = await createConnectedApp();

    await renderApp(app);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  it("selects the tab that is pressed", async () => {
    const app = await createConnectedApp();
    await renderApp(app);

    fireEvent.press(screen.getByRole("tab", { name: "Garage" }));
    await advanceApp(app);

    expect(screen.getByRole("tab", { name: "Garage" })).toBeSelected();
  });

  it("counts unread alerts on their tab", async () => {
    const app = await createConnectedApp();
    await renderApp(app);

    app.simulatedModule.sendBadAuth();
    await advanceApp(app);

    expect(
      screen.getByRole("tab", { name: "Alerts, 1 unread" }),
    ).toBeOnTheScreen();
  });

  it("removes the tab bar with the last car", async () => {
    const app = await createConnectedApp();
    await renderApp(app);

    void app.services.garage.deleteVehicle(app.vehicleId);
    await advanceApp(app);

    expect(screen.queryByRole("tab")).not.toBeOnTheScreen();
  });
});
