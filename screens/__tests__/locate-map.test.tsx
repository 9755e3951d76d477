import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { TILE_TIMEOUT_MS } from "@/screens/hooks/useCarMap";
import { openLocate, updatePhone } from "@/test/open-locate";
import {
  CAR_POSITION,
  createParkedApp,
  getPositionFromCar,
  movePhone,
} from "@/test/parkingActions";
import { advanceApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";

const COORDINATES = "51.50735, -0.12776";

/** The car is 140 m north of the phone. */
async function renderLocate(options?: { hasMap: boolean }) {
  const app = await createParkedApp();
  movePhone(app, 140, 180);
  return { app, ...(await openLocate(app, options)) };
}

function getArrowRotationDeg(): number {
  const { transform } = getAnimatedStyle(screen.getByTestId("direction-arrow"));
  return Number.parseFloat(transform[0].rotate);
}

describe("the map", () => {
  it("receives both positions", async () => {
    const { getMapProps } = await renderLocate();

    expect(getMapProps()).toMatchObject({
      car: CAR_POSITION,
      phone: getPositionFromCar(140, 180),
    });
  });

  it("stays visible after its tiles have loaded", async () => {
    const { app, loadTiles } = await renderLocate();

    await loadTiles();
    await advanceApp(app, TILE_TIMEOUT_MS);

    expect(screen.getByTestId("map")).toBeOnTheScreen();
    expect(screen.queryByText(COORDINATES)).not.toBeOnTheScreen();
  });

  it("stops following the phone after a gesture", async () => {
    const { app, getMapProps, loadTiles } = await renderLocate();
    await loadTiles();

    act(getMapProps().onGesture);
    await updatePhone(app, { position: getPositionFromCar(60, 180) });

    expect(getMapProps().framedPoints).toBeNull();
  });

  it("frames both markers again on re-centre", async () => {
    const { app, getMapProps, loadTiles } = await renderLocate();
    await loadTiles();
    const expectedPoints = getMapProps().framedPoints;
    act(getMapProps().onGesture);

    await pressButton(app, "Re-centre the map");

    expect(getMapProps().framedPoints).toEqual(expectedPoints);
  });
});

describe("the coordinates card", () => {
  it("appears without a Maps key", async () => {
    await renderLocate({ hasMap: false });

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  it("appears when the tiles time out", async () => {
    const { app } = await renderLocate();

    await advanceApp(app, TILE_TIMEOUT_MS);

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  it("disappears if the tiles arrive after the timeout", async () => {
    const { app, loadTiles } = await renderLocate();
    await advanceApp(app, TILE_TIMEOUT_MS);

    await loadTiles();

    expect(screen.queryByText(COORDINATES)).not.toBeOnTheScreen();
  });

  it("replaces a loaded map when the phone goes offline", async () => {
    const { app, loadTiles } = await renderLocate();
    await loadTiles();

    await updatePhone(app, { isOnline: false });

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
  });

  it("disappears when the network returns", async () => {
    const { app } = await renderLocate();
    await updatePhone(app, { isOnline: false });

    await updatePhone(app, { isOnline: true });

    expect(screen.queryByText(COORDINATES)).not.toBeOnTheScreen();
  });

  it("shares the position", async () => {
    const { app } = await renderLocate({ hasMap: false });

    await pressButton(app, "Share position");

    expect(app.phone.store.getState().sharedTexts).toEqual([
      expect.stringContaining(`Blue hatch is parked at ${COORDINATES}`),
    ]);
  });

  it("explains a share sheet that does not open", async () => {
    const { app } = await renderLocate({ hasMap: false });
    jest
      .spyOn(app.services.externalApps, "shareText")
      .mockRejectedValue(new Error("no activity"));

    await pressButton(app, "Share position");

    expect(screen.getByText("Couldn’t share the position")).toBeOnTheScreen();
  });
});

describe("the arrow", () => {
  it.each([
    [90, -90],
    [350, 10],
  ])(
    "compensates a heading of %i° by turning %i°",
    async (headingDeg, expectedDeg) => {
      const { app } = await renderLocate();

      await updatePhone(app, { headingDeg });

      expect(getArrowRotationDeg()).toBeCloseTo(expectedDeg);
    },
  );

  it("turns without rendering the screen", async () => {
    const { app, CarMap } = await renderLocate();
    await updatePhone(app, { accuracyM: null });
    CarMap.mockClear();

    await updatePhone(app, { headingDeg: 90 });

    expect(getArrowRotationDeg()).toBeCloseTo(-90);
    expect(CarMap).not.toHaveBeenCalled();
  });
});

describe("the position and heading watchers", () => {
  it("stop on another tab", async () => {
    const { app } = await renderLocate();

    await pressControl(app, "tab", "Home");

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("stop in the background", async () => {
    const { app } = await renderLocate();

    await updatePhone(app, { isForeground: false });

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("resume in the foreground", async () => {
    const { app } = await renderLocate();
    await updatePhone(app, { isForeground: false });

    await updatePhone(app, { isForeground: true });

    expect(app.phone.store.getState().locationWatcherCount).toBe(2);
  });
});
