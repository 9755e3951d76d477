import { fireEvent, screen } from "@testing-library/react-native";
import { Durations } from "@/design-system";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";

/** The whole app on Home, connected to "Blue hatch". */
export async function renderConnectedApp(): Promise<ConnectedApp> {
  const app = await createConnectedApp();
  await renderApp(app);
  return app;
}

export async function pressControl(
  app: TestApp,
  role: "button" | "switch" | "radio" | "tab",
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(app);
}

export function pressButton(
  app: TestApp,
  name: string | RegExp,
): Promise<void> {
  return pressControl(app, "button", name);
}

export async function holdButton(app: TestApp, name: string): Promise<void> {
  fireEvent(screen.getByRole("button", { name }), "pressIn");
  await advanceApp(app, Durations.holdMs);
  await advanceApp(app);
}
