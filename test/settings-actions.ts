import { fireEvent, screen } from "@testing-library/react-native";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { restartApp, type TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

export async function pressControl(
  app: TestApp,
  role: "switch" | "radio" | "tab",
  name: string,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(app);
}

/** Mounts `app`, by default a newly connected one, and opens Vehicle settings. */
export async function openVehicleSettings(
  app?: ConnectedApp,
): Promise<ConnectedApp> {
  const connectedApp = app ?? (await createConnectedApp());
  await renderApp(connectedApp);
  await pressButton(connectedApp, "Vehicle settings");
  return connectedApp;
}

/** Mounts `app`, by default a newly connected one, and opens App settings. */
export async function openAppSettings(
  app?: ConnectedApp,
): Promise<ConnectedApp> {
  const connectedApp = app ?? (await createConnectedApp());
  await renderApp(connectedApp);
  await pressControl(connectedApp, "tab", "Garage");
  await pressButton(connectedApp, "App settings");
  return connectedApp;
}

/** Unmounts `app` and resolves with its next process, which is not mounted. */
export async function restartRenderedApp(
  app: ConnectedApp,
): Promise<ConnectedApp> {
  screen.unmount();
  return { ...(await restartApp(app)), vehicleId: app.vehicleId };
}
