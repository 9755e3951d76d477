import { act, screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@/core/durations";
import { createConnectedApp } from "@/test/createConnectedApp";
import { dropLink } from "@/test/keyActions";
import { openLocate, updatePhone } from "@/test/open-locate";
import {
  createParkedApp,
  getPositionFromCar,
  movePhone,
  parkCar,
  setAccuracy,
} from "@/test/parkingActions";
import { advanceApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

const UNKNOWN_TEXT =
  "Position unknown — it will be saved the next time you disconnect near the car";

describe("Locate without a position", () => {
  it("says when it will be saved", async () => {
    const app = await createConnectedApp();

    await openLocate(app);

    expect(screen.getByText(UNKNOWN_TEXT)).toBeOnTheScreen();
  });

  it("still flashes the lights", async () => {
    const app = await createConnectedApp();
    await openLocate(app);

    await pressButton(app, "Flash lights");

    expect(app.simulatedModule.receivedCommands).toEqual(["lightsFlash"]);
  });

  it("shows the position as soon as it is saved", async () => {
    const app = await createConnectedApp();
    await openLocate(app);

    await act(() => dropLink(app));

    expect(screen.getByText("Parked just now · within 20 m")).toBeOnTheScreen();
  });
});

describe("Locate's summary", () => {
  it("follows the phone's position", async () => {
    const app = await createParkedApp();
    await openLocate(app);

    await updatePhone(app, { position: getPositionFromCar(140, 225) });

    expect(screen.getByText("140")).toBeOnTheScreen();
    expect(screen.getByText("m north-east")).toBeOnTheScreen();
  });

  it("gives no direction at the car", async () => {
    const app = await createParkedApp();

    await openLocate(app);

    expect(screen.getByText("Your car is nearby")).toBeOnTheScreen();
  });

  it("says that it is waiting for a fix", async () => {
    const app = await createParkedApp();
    setAccuracy(app, null);

    await openLocate(app);

    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
  });

  it("updates the position's age", async () => {
    const app = await createParkedApp();
    await openLocate(app);

    await advanceApp(app, 2 * MINUTE_MS);

    expect(screen.getByText(/^Parked 2 min ago/)).toBeOnTheScreen();
  });

  it("warns after a drive that ended without a fix", async () => {
    const app = await createParkedApp();
    setAccuracy(app, null);
    await parkCar(app, 5000);

    await openLocate(app);

    expect(screen.getByText("May have moved since")).toBeOnTheScreen();
  });
});

describe("Locate's actions", () => {
  it("opens walking directions", async () => {
    const app = await createParkedApp();
    await openLocate(app);

    await pressButton(app, "Find my car");

    expect(app.phone.store.getState().openedUrls).toEqual([
      "https://maps.apple.com/?daddr=51.50735,-0.12776&dirflg=w",
    ]);
  });

  it("gives the coordinates if no app opens the directions", async () => {
    const app = await createParkedApp();
    jest
      .spyOn(app.services.externalApps, "openUrl")
      .mockRejectedValue(new Error("no handler"));
    await openLocate(app);

    await pressButton(app, "Find my car");

    expect(screen.getByText(/maps app.*51.50735, -0.12776/)).toBeOnTheScreen();
  });

  it("explains a lights command that times out", async () => {
    const app = await createParkedApp();
    app.simulatedModule.setSilent(true);
    await openLocate(app);

    await pressButton(app, "Flash lights");
    await act(() => app.clock.advanceTime(MINUTE_MS));

    expect(screen.getByText("Lights timed out")).toBeOnTheScreen();
  });

  it("removes Flash lights out of range", async () => {
    const app = await createParkedApp();
    await openLocate(app);

    await act(() => dropLink(app));

    expect(
      screen.queryByRole("button", { name: "Flash lights" }),
    ).not.toBeOnTheScreen();
  });
});

describe("Locate with limited location access", () => {
  it("shows the saved position without permission", async () => {
    const app = await createParkedApp();
    app.phone.setPermission("location", "blocked");

    const { getMapProps } = await openLocate(app);

    expect(screen.getByText("Location is off for Fobless")).toBeOnTheScreen();
    expect(getMapProps()).toMatchObject({
      car: { lat: 51.50735 },
      phone: null,
    });
  });

  it("starts guiding once Fix obtains the permission", async () => {
    const app = await createParkedApp();
    app.phone.setPermission("location", "denied");
    movePhone(app, 140);
    await openLocate(app);

    await pressButton(app, "Fix");

    expect(screen.getByText("m south")).toBeOnTheScreen();
  });

  it("gives only an upper bound with approximate location", async () => {
    const app = await createParkedApp();
    app.phone.store.setState({ isPreciseLocation: false });

    await openLocate(app);

    expect(screen.getByText("Within 2.0 km of you")).toBeOnTheScreen();
  });

  it.each([
    ["location", { isLocationServiceEnabled: false }],
    ["app", { isPreciseLocation: false }],
  ])("opens the %s settings to fix %j", async (expectedPage, phoneState) => {
    const app = await createConnectedApp();
    app.phone.store.setState(phoneState);
    await openLocate(app);

    await pressButton(app, "Fix");

    expect(app.phone.store.getState().openedSettingsPages).toEqual([
      expectedPage,
    ]);
  });
});
