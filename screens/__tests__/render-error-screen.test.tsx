import { screen } from "@testing-library/react-native";
import type { AppInfo } from "@/domain/ports/AppInfo";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { pressButton } from "@/test/screen-actions";
import { openAppSettings } from "@/test/settings-actions";

const RENDER_ERROR = new Error("appInfo.version is unreadable");

/** App settings reads `appInfo.version` while it renders. */
async function openFailingScreen() {
  const appInfo: AppInfo = {
    platform: "ios",
    get version(): string {
      throw RENDER_ERROR;
    },
  };
  return openAppSettings(
    await createConnectedApp(createTestEnvironment(), { appInfo }),
  );
}

describe("RenderErrorScreen", () => {
  // React logs every error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
  });

  afterEach(() => {
    jest.mocked(console.error).mockRestore();
  });

  it("replaces a screen that throws", async () => {
    await openFailingScreen();

    expect(
      screen.getByRole("heading", { name: "Something went wrong" }),
    ).toBeOnTheScreen();
  });

  it("passes the error to the crash reporter", async () => {
    const app = await openFailingScreen();

    expect(app.crashReporter.errors).toEqual([RENDER_ERROR]);
  });

  it("leaves the car connected", async () => {
    const app = await openFailingScreen();

    expect(app.services.connection.store.getState().status).toBe("connected");
  });

  it("returns to Home after Retry", async () => {
    const app = await openFailingScreen();

    await pressButton(app, "Retry");

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});
