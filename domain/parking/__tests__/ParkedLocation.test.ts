import { describe, expect, it } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { FIX_TIMEOUT_MS } from "@/domain/parking/ParkingTracker";
import { createConnectedApp } from "@/test/createConnectedApp";
import { dropLink, restoreLink } from "@/test/keyActions";
import {
  CAR_POSITION,
  createParkedApp,
  getParkedLocation,
  getPositionFromCar,
  movePhone,
  parkCar,
  setAccuracy,
} from "@/test/parkingActions";

describe("the engine-off fix", () => {
  it("is saved while the link is still up", async () => {
    const app = await createConnectedApp();

    await parkCar(app, 500);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(500));
  });

  it.each([40, 150])(
    "takes precedence over a link drop %i m away",
    async (distanceM) => {
      const app = await createParkedApp();

      movePhone(app, distanceM);
      await dropLink(app);

      expect(getParkedLocation(app)).toMatchObject(CAR_POSITION);
    },
  );

  it("is replaced by a link drop 151 m away", async () => {
    const app = await createParkedApp();

    movePhone(app, 151);
    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(151));
  });

  it("is unchanged by an evening of link drops in the house next to the car", async () => {
    const app = await createParkedApp();
    const expectedLocation = getParkedLocation(app);

    for (const distanceM of [15, 30, 22, 45, 12, 38, 60, 25]) {
      movePhone(app, distanceM);
      await dropLink(app, 30 * MINUTE_MS);
      await restoreLink(app);
    }

    expect(getParkedLocation(app)).toEqual(expectedLocation);
  });

  it("keeps its precedence if the link drops before it arrives", async () => {
    const app = await createConnectedApp();
    setAccuracy(app, 80);
    await parkCar(app, 500);
    await dropLink(app);
    setAccuracy(app, 15);
    await restoreLink(app);

    movePhone(app, 540);
    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(500));
  });

  it("is replaced once the engine has run again", async () => {
    const app = await createParkedApp();

    await parkCar(app, 30);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(30));
  });
});

describe("a link-drop fix", () => {
  it("is replaced by the next one", async () => {
    const app = await createConnectedApp();
    await dropLink(app);
    await restoreLink(app);

    movePhone(app, 40);
    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(40));
  });
});

describe("mayHaveMoved", () => {
  it("marks the old position if no good fix follows a drive", async () => {
    const app = await createParkedApp();
    setAccuracy(app, null);

    await parkCar(app, 5000);
    await dropLink(app, FIX_TIMEOUT_MS);

    expect(getParkedLocation(app)).toMatchObject({
      ...CAR_POSITION,
      mayHaveMoved: true,
    });
  });

  it("is cleared by a late good fix", async () => {
    const app = await createParkedApp();
    setAccuracy(app, null);
    await parkCar(app, 5000);

    setAccuracy(app, 20);
    await app.clock.advanceTime(SECOND_MS);

    expect(getParkedLocation(app)?.mayHaveMoved).toBe(false);
  });

  it("ends the precedence of the old engine-off fix", async () => {
    const app = await createParkedApp();
    setAccuracy(app, null);
    await parkCar(app, 100);
    await app.clock.advanceTime(FIX_TIMEOUT_MS);

    setAccuracy(app, 20);
    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(getPositionFromCar(100));
  });
});
