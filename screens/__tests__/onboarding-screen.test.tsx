import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { launchApp, type TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";
import { throwStorageError } from "@/test/storageFaults";

const LOCATION_TITLE = "Remember where you parked";

/** A fresh install, on the Bluetooth step. */
async function startOnboarding(): Promise<TestApp> {
  const environment = createTestEnvironment();
  environment.phone.store.setState(INITIAL_PHONE_STATE);
  const app = await launchApp(environment);
  await renderApp(app);
  await pressButton(app, "Get started");
  return app;
}

async function pressButtons(app: TestApp, names: string[]): Promise<void> {
  for (const name of names) await pressButton(app, name);
}

async function refuseBluetooth(): Promise<TestApp> {
  const app = await startOnboarding();
  app.link.setPermissionRefused(true);
  await pressButton(app, "Continue");
  return app;
}

describe("Onboarding", () => {
  afterEach(() => jest.restoreAllMocks());

  it("does not use Bluetooth before it has explained why", async () => {
    const app = await startOnboarding();

    expect(app.link.listenerCount).toBe(0);
  });

  it("asks for one permission at a time", async () => {
    const app = await startOnboarding();

    await pressButtons(app, ["Continue", "Continue"]);

    expect(app.phone.store.getState().permissions).toEqual({
      location: "granted",
      backgroundLocation: "undetermined",
      notifications: "undetermined",
    });
  });

  it("ends on the empty Garage", async () => {
    const app = await startOnboarding();

    await pressButtons(app, ["Continue", "Continue", "Continue", "Continue"]);

    expect(screen.getByText("No car paired yet")).toBeOnTheScreen();
  });

  it("is saved as completed without the optional permissions", async () => {
    const app = await startOnboarding();

    await pressButtons(app, ["Continue", "Not now", "Not now"]);

    expect(app.settingsStorage.json).toContain('"hasCompletedOnboarding":true');
  });

  it("ends even if its completion cannot be saved", async () => {
    const app = await startOnboarding();
    app.settingsStorage.onOperation = throwStorageError;

    await pressButtons(app, ["Continue", "Not now", "Not now"]);

    expect(screen.getByText("No car paired yet")).toBeOnTheScreen();
  });

  it("skips background location if location is refused", async () => {
    const app = await startOnboarding();
    app.phone.setPromptAnswer("location", "refuse");

    await pressButtons(app, ["Continue", "Continue"]);

    expect(screen.getByLabelText("Step 4 of 4")).toBeOnTheScreen();
  });

  it("moves on if Bluetooth is allowed but off", async () => {
    const app = await startOnboarding();
    app.link.setBluetoothState("off");

    await pressButton(app, "Continue");

    expect(screen.getByText(LOCATION_TITLE)).toBeOnTheScreen();
  });

  it("is blocked while Bluetooth is refused", async () => {
    await refuseBluetooth();

    expect(screen.getByText("Bluetooth is needed")).toBeOnTheScreen();
    expect(screen.queryByText("Continue")).not.toBeOnTheScreen();
  });

  it("opens the system settings from the blocking card", async () => {
    const app = await refuseBluetooth();

    await pressButton(app, "Open settings");

    expect(app.phone.store.getState().openedSettingsPages).toEqual(["app"]);
  });

  it("moves on by itself once Bluetooth is allowed in the settings", async () => {
    const app = await refuseBluetooth();

    act(() => app.link.setBluetoothState("on"));
    await advanceApp(app);

    expect(screen.getByText(LOCATION_TITLE)).toBeOnTheScreen();
  });

  it("explains that an unsupported phone needs Bluetooth 5.0", async () => {
    const app = await startOnboarding();
    app.link.setBluetoothState("unsupported");

    await pressButton(app, "Continue");

    expect(screen.getByText(/needs Bluetooth 5\.0/)).toBeOnTheScreen();
  });

  it("steps back on Android's back button", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await startOnboarding();

    act(() => {
      for (const [, listener] of addListener.mock.calls) listener();
    });

    expect(screen.getByText("Get started")).toBeOnTheScreen();
  });
});
