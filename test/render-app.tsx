import { act, render } from "@testing-library/react-native";
import { View } from "react-native";
import { App } from "@/app/app";
import { DeviceProviders } from "@/app/device-providers";
import type { CarMapComponent } from "@/components/locate/car-map";
import { SETTLE_MS, type TestApp, translator } from "@/test/launchApp";

function PlainMap() {
  return <View testID="map" />;
}

/** Mounts the whole app on the services of `app`. */
export async function renderApp(
  app: TestApp,
  carMap: CarMapComponent = PlainMap,
): Promise<void> {
  render(
    <DeviceProviders>
      <App services={app.services} translator={translator} carMap={carMap} />
    </DeviceProviders>,
  );
  await advanceApp(app, 0);
}

/** Advances the services' clock and the UI's timers, and renders the result. */
export async function advanceApp(
  { clock }: TestApp,
  durationMs = SETTLE_MS,
): Promise<void> {
  await act(() => clock.advanceTime(durationMs));
  await act(async () => jest.advanceTimersByTime(durationMs));
}
