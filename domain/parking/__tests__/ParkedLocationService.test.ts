import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { MAX_NOTE_LENGTH } from "@/domain/parking/noteSchema";
import { reportCarState } from "@/test/alertActions";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { dropLink, restoreLink } from "@/test/keyActions";
import { restartApp } from "@/test/launchApp";
import {
  CAR_POSITION,
  createParkedApp,
  getParkedLocation,
  movePhone,
  parkCar,
  setAccuracy,
} from "@/test/parkingActions";
import { runUntilSettled } from "@/test/runUntilSettled";
import { failSqlStatements } from "@/test/storageFaults";

const NOTE = "Level 2, row F";

function saveNote({ services, vehicleId }: ConnectedApp, note: string) {
  return services.parking.saveNote(vehicleId, note);
}

async function createAppWithNote(): Promise<ConnectedApp> {
  const app = await createParkedApp();
  await saveNote(app, NOTE);
  return app;
}

describe("saveNote", () => {
  it("trims the note", async () => {
    const app = await createParkedApp();

    await saveNote(app, `  ${NOTE} `);

    expect(getParkedLocation(app)?.note).toBe(NOTE);
  });

  it("measures the note in code points", async () => {
    const app = await createParkedApp();
    const note = "🚗".repeat(MAX_NOTE_LENGTH);

    await saveNote(app, note);

    expect(getParkedLocation(app)?.note).toBe(note);
  });

  it("rejects a note over MAX_NOTE_LENGTH", async () => {
    const app = await createParkedApp();

    const result = saveNote(app, "x".repeat(MAX_NOTE_LENGTH + 1));

    await expect(result).rejects.toThrow("MAX_NOTE_LENGTH");
  });

  it("rejects without a saved position", async () => {
    const app = await createConnectedApp();

    const result = saveNote(app, NOTE);

    await expect(result).rejects.toThrow("no parked location");
  });

  it("keeps the previous note if the write fails", async () => {
    const app = await createAppWithNote();
    failSqlStatements(app, "INTO parkedLocations");

    await expect(saveNote(app, "Roof")).rejects.toThrow();

    expect(getParkedLocation(app)?.note).toBe(NOTE);
  });
});

describe("a note", () => {
  it("is cleared when the car is parked elsewhere", async () => {
    const app = await createAppWithNote();

    await parkCar(app, 100);

    expect(getParkedLocation(app)?.note).toBe("");
  });

  it("stays if the engine runs without the car moving", async () => {
    const app = await createAppWithNote();

    await parkCar(app, 10);

    expect(getParkedLocation(app)?.note).toBe(NOTE);
  });

  it("stays when a nearby link drop replaces the position", async () => {
    const app = await createConnectedApp();
    await dropLink(app);
    await saveNote(app, NOTE);
    await restoreLink(app);

    movePhone(app, 100);
    await dropLink(app);

    expect(getParkedLocation(app)?.note).toBe(NOTE);
  });

  it("moves to the new position if it was written before the fix arrived", async () => {
    const app = await createAppWithNote();
    setAccuracy(app, null);
    await parkCar(app, 5000);
    await saveNote(app, "Level −3");

    setAccuracy(app, 20);
    await app.clock.advanceTime(SECOND_MS);

    expect(getParkedLocation(app)).toMatchObject({
      note: "Level −3",
      mayHaveMoved: false,
    });
  });
});

describe("storage", () => {
  it("restores every field after a restart", async () => {
    const app = await createParkedApp();
    await saveNote(app, "Bay 4'); DROP TABLE vehicles; -- 地下");

    const { services } = await restartApp(app);

    expect(services.parking.getLocation(app.vehicleId)).toEqual(
      getParkedLocation(app),
    );
  });

  it("restores mayHaveMoved after a restart", async () => {
    const app = await createParkedApp();
    await reportCarState(app, { engineOn: true });
    await dropLink(app);

    const { services } = await restartApp(app);

    expect(services.parking.getLocation(app.vehicleId)?.mayHaveMoved).toBe(
      true,
    );
  });

  it("keeps a position in memory if it cannot be written", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "INTO parkedLocations");

    await dropLink(app);

    expect(getParkedLocation(app)).toMatchObject(CAR_POSITION);
  });

  it("deletes the position with its car", async () => {
    const app = await createParkedApp();

    await runUntilSettled(
      app.clock,
      app.services.garage.deleteVehicle(app.vehicleId),
    );
    const { services } = await restartApp(app);

    expect(services.parking.getLocation(app.vehicleId)).toBeNull();
  });
});
