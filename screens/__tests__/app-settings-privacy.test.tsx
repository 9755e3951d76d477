import { screen } from "@testing-library/react-native";
import type { AppInfo } from "@/domain/ports/AppInfo";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { holdButton, pressButton, pressControl } from "@/test/screen-actions";
import { openAppSettings } from "@/test/settings-actions";

const CONFIRM_START = "Confirm engine start";

async function openDataPage(platform: AppInfo["platform"]) {
  const appInfo = { version: "1.0.0", platform };
  const app = await createConnectedApp(createTestEnvironment(), { appInfo });
  await openAppSettings(app);
  await pressButton(app, "How your data is kept");
}

describe("App settings: Confirm engine start", () => {
  it("protects the next start from Home", async () => {
    const app = await openAppSettings();
    await pressControl(app, "switch", CONFIRM_START);
    app.phone.store.setState({ authenticationResult: "failed" });
    await pressButton(app, "Back");
    await pressControl(app, "tab", "Home");

    await holdButton(app, "Start");

    expect(screen.getByText("Couldn’t start")).toBeOnTheScreen();
    expect(app.simulatedModule.receivedCommands).toEqual([]);
  });

  it("explains that it needs a passcode", async () => {
    const app = await openAppSettings();
    app.phone.store.setState({ authenticationResult: "unavailable" });

    await pressControl(app, "switch", CONFIRM_START);

    expect(screen.getByText("This phone has no passcode")).toBeOnTheScreen();
  });

  it.each([
    ["cancelled", "Confirm it’s you to turn it off."],
    ["failed", "Couldn’t confirm it’s you"],
  ] as const)(
    "explains why it stays on after a %s prompt",
    async (authenticationResult, message) => {
      const app = await openAppSettings();
      await pressControl(app, "switch", CONFIRM_START);
      app.phone.store.setState({ authenticationResult });

      await pressControl(app, "switch", CONFIRM_START);

      expect(screen.getByRole("switch", { name: CONFIRM_START })).toBeChecked();
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );
});

describe("App settings: Share diagnostics", () => {
  it("starts the crash reporter at once", async () => {
    const app = await openAppSettings();
    const startReporting = jest.spyOn(app.crashReporter, "startReporting");

    await pressControl(app, "switch", "Share diagnostics");

    expect(startReporting).toHaveBeenCalledTimes(1);
  });
});

describe("How your data is kept", () => {
  it.each(["Google Maps", "Sentry"])(
    "names %s as a recipient",
    async (recipient) => {
      await openDataPage("android");

      expect(screen.getByText(recipient)).toBeOnTheScreen();
    },
  );

  it("states how long readings are kept", async () => {
    await openDataPage("android");

    expect(screen.getByText(/erased after 7 days/)).toBeOnTheScreen();
  });

  it("mentions the device backup on iOS", async () => {
    await openDataPage("ios");

    expect(screen.getByText("Your iPhone’s backup")).toBeOnTheScreen();
  });

  it("omits the device backup on Android", async () => {
    await openDataPage("android");

    expect(screen.queryByText("Your iPhone’s backup")).not.toBeOnTheScreen();
  });
});
