import { screen } from "@testing-library/react-native";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { restartApp } from "@/test/launchApp";
import { renderApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";

/** Mounts `app`, by default a newly connected one, and opens Vehicle settings. */
export async function openVehicleSettings(
  app?: ConnectedApp,
): Promise<ConnectedApp> {
  const connectedApp = app ?? (await createConnectedApp());
  await renderApp(connectedApp);
  await pressButton(connectedApp, "Vehicle settings");
  return connectedApp;
}

/** Mounts `app` and opens Proximity. */
export async function openProximityScreen(
  app: ConnectedApp,
): Promise<ConnectedApp> {
  await openVehicleSettings(app);
  await pressButton(app, /Proximity/);
  return app;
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

export function getSavedVehicle({
  services,
  vehicleId,
}: ConnectedApp): Vehicle {
  return services.vehicles.requireVehicle(vehicleId);
}
