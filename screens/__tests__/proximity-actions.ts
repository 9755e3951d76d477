import { fireEvent, screen } from "@testing-library/react-native";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import type { ConnectedApp } from "@/test/createConnectedApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

export const PROXIMITY_SWITCH = "Unlock and lock automatically";
export const ZONE_SWITCH = "Don’t unlock at home";

/** Reads the phone's permissions first, so that a test can change them after launch. */
export async function openProximityScreen(
  app: ConnectedApp,
): Promise<ConnectedApp> {
  await app.services.permissions.refreshPermissions();
  await renderApp(app);
  await pressButton(app, "Vehicle settings");
  await pressButton(app, /Proximity/);
  return app;
}

export async function toggleSwitch(
  app: ConnectedApp,
  name: string,
): Promise<void> {
  fireEvent.press(screen.getByRole("switch", { name }));
  await advanceApp(app);
}

export function getSavedVehicle({
  services,
  vehicleId,
}: ConnectedApp): Vehicle {
  return services.vehicles.requireVehicle(vehicleId);
}
