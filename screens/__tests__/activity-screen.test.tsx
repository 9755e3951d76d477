import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/core/durations";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { runCommand } from "@/test/keyActions";
import type { TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

async function renderActivity(app: TestApp): Promise<TestApp> {
  await renderApp(app);
  await pressButton(app, "Activity");
  return app;
}

describe("Activity", () => {
  it("lists a command with its response time", async () => {
    const app = await createConnectedApp();
    await runCommand(app, "lock");

    await renderActivity(app);

    expect(screen.getByLabelText(/^Locked, By you · 0\.1 s/)).toBeOnTheScreen();
  });

  it("updates a pending command to both of its timed-out attempts", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.setSilent(true);
    void app.services.commands.sendCommand("unlock");
    await renderActivity(app);

    await advanceApp(app, 11 * SECOND_MS);

    expect(screen.getAllByLabelText(/^Unlock timed out,/)).toHaveLength(2);
  });

  it("is empty for a car that has had no command", async () => {
    const app = await createConnectedApp();
    await runCommand(app, "lock");
    await addVehicle(app, app.secondModule);

    await renderActivity(app);

    expect(screen.getByText("No activity yet")).toBeOnTheScreen();
  });
});
