import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { FIX_TIMEOUT_MS } from "@/domain/parking/ParkingTracker";
import { reportCarState } from "@/test/alertActions";
import {
  createConnectedApp,
  createTwoCarApp,
  switchVehicle,
} from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { dropLink, runCommand } from "@/test/keyActions";
import { dropFramesAfterReply } from "@/test/linkTraffic";
import {
  CAR_POSITION,
  getParkedLocation,
  getPositionFromCar,
  movePhone,
  parkCar,
  setAccuracy,
} from "@/test/parkingActions";

describe("a link drop", () => {
  it("saves the phone's position with the engine off", async () => {
    const app = await createConnectedApp();

    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject({
      ...CAR_POSITION,
      accuracyM: 20,
    });
  });

  it("saves the position with the app in the background", async () => {
    const app = await createConnectedApp();
    app.phone.store.setState({ isForeground: false });

    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(CAR_POSITION);
  });

  it("saves nothing with the engine on", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { engineOn: true });

    await dropLink(app);

    expect(getParkedLocation(app)).toBeNull();
  });

  it("saves the position after a stop that no state frame has confirmed", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { engineOn: true });
    dropFramesAfterReply(app);

    await runCommand(app, "stop");
    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(CAR_POSITION);
  });

  it.each([
    { accuracyM: 50, isSaved: true },
    { accuracyM: 51, isSaved: false },
  ])("saves a $accuracyM m fix: $isSaved", async ({ accuracyM, isSaved }) => {
    const app = await createConnectedApp();
    setAccuracy(app, accuracyM);

    await dropLink(app);

    expect(getParkedLocation(app) !== null).toBe(isSaved);
  });

  it.each([40, 119])(
    "saves a 15 m fix that follows an 80 m fix after %i s",
    async (delayS) => {
      const app = await createConnectedApp();
      setAccuracy(app, 80);
      await dropLink(app, delayS * SECOND_MS);

      movePhone(app, 30);
      setAccuracy(app, 15);
      await app.clock.advanceTime(SECOND_MS);

      expect(getParkedLocation(app)).toMatchObject({
        ...getPositionFromCar(30),
        accuracyM: 15,
      });
    },
  );

  it("ignores a good fix after 121 s", async () => {
    const app = await createConnectedApp();
    setAccuracy(app, 80);
    await dropLink(app, 121 * SECOND_MS);

    setAccuracy(app, 15);
    await app.clock.advanceTime(MINUTE_MS);

    expect(getParkedLocation(app)).toBeNull();
  });

  it("ignores a fix that the OS cached a minute earlier", async () => {
    const environment = createTestEnvironment();
    const { location } = environment.phone.adapters;
    const app = await createConnectedApp(environment, {
      location: {
        ...location,
        watchPositionInBackground: (listener) =>
          location.watchPositionInBackground((fix) =>
            listener({ ...fix, at: fix.at - MINUTE_MS }),
          ),
      },
    });

    await dropLink(app);

    expect(getParkedLocation(app)).toBeNull();
  });
});

describe("precise location updates", () => {
  it("do not run during a drive", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { engineOn: true });

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("stop after a good fix", async () => {
    const app = await createConnectedApp();

    await dropLink(app, SECOND_MS);

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("stop after 2 min without a good fix", async () => {
    const app = await createConnectedApp();
    setAccuracy(app, null);

    await dropLink(app, FIX_TIMEOUT_MS + SECOND_MS);

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("stop when the engine starts again", async () => {
    const app = await createConnectedApp();
    setAccuracy(app, null);
    await parkCar(app);

    await reportCarState(app, { engineOn: true });

    expect(app.phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("use one watcher for overlapping requests", async () => {
    const app = await createConnectedApp();
    setAccuracy(app, null);
    await parkCar(app);

    await dropLink(app);

    expect(app.phone.store.getState().locationWatcherCount).toBe(1);
  });
});

describe("switching cars", () => {
  it("saves an awaited fix to neither car", async () => {
    const app = await createTwoCarApp();
    setAccuracy(app, 80);
    await dropLink(app);

    await switchVehicle(app, app.otherVehicleId);
    setAccuracy(app, 15);
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.services.parking.store.getState().locations).toEqual({});
  });

  it("does not count as a link drop", async () => {
    const app = await createTwoCarApp();

    await switchVehicle(app, app.otherVehicleId);
    await app.clock.advanceTime(MINUTE_MS);

    expect(app.services.parking.store.getState().locations).toEqual({});
  });
});
