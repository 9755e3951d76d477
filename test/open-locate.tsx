import { act } from "@testing-library/react-native";
import { View } from "react-native";
import type { CarMapProps } from "@/components/locate/car-map";
import { SECOND_MS } from "@/core/durations";
import type { PhoneState } from "@/dev/phone/PhoneState";
import type { TestApp } from "@/test/launchApp";
import { advanceApp, renderApp } from "@/test/render-app";
import { pressControl } from "@/test/screen-actions";

/** Mounts the app on Locate. The map is a plain View that records its props and loads no tiles by itself. */
export async function openLocate(app: TestApp, { hasMap = true } = {}) {
  const CarMap = jest.fn((_props: CarMapProps) => <View testID="map" />);

  function getMapProps(): CarMapProps {
    const props = CarMap.mock.lastCall?.[0];
    if (props === undefined) throw new Error("the map has not rendered");
    return props;
  }

  await renderApp(app, hasMap ? CarMap : null);
  await pressControl(app, "tab", "Locate");
  return {
    CarMap,
    getMapProps,
    loadTiles: () => act(async () => getMapProps().onLoad()),
  };
}

/** Renders the result of `changes`, including the next fix and heading. */
export async function updatePhone(
  app: TestApp,
  changes: Partial<PhoneState>,
): Promise<void> {
  await act(async () => app.phone.store.setState(changes));
  await advanceApp(app, SECOND_MS);
}
