import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, type TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

/** The whole app past onboarding, with no car. */
export async function renderEmptyGarage(): Promise<TestApp> {
  const app = await launchApp();
  await app.services.settings.updateSettings({ hasCompletedOnboarding: true });
  await renderApp(app);
  return app;
}

export async function enterText(
  app: TestApp,
  label: string,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp(app, 0);
}

/** Presses the button that leads to Scan, and waits for the first advertisements. */
export async function openScan(
  app: TestApp,
  buttonName: string,
): Promise<void> {
  await pressButton(app, buttonName);
  await advanceApp(app);
}
