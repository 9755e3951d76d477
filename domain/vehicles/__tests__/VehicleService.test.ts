import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { restartApp } from "@/test/launchApp";
import { failKeyStoreMethod, failSqlStatements } from "@/test/storageFaults";

describe("updateVehicle", () => {
  it.each(["青い車 🚗", "سيارتي", "Bob's'); DROP TABLE vehicles;"])(
    "stores the name %s unchanged",
    async (name) => {
      const app = await createConnectedApp();

      await app.services.vehicles.updateVehicle(app.vehicleId, { name });
      const { services } = await restartApp(app);

      expect(services.vehicles.getActiveVehicle()?.name).toBe(name);
    },
  );

  it("stores both of two concurrent changes", async () => {
    const app = await createConnectedApp();

    await Promise.all([
      app.services.vehicles.updateVehicle(app.vehicleId, { paint: "red" }),
      app.services.vehicles.updateVehicle(app.vehicleId, { name: "Red hatch" }),
    ]);
    const { services } = await restartApp(app);

    expect(services.vehicles.getActiveVehicle()).toMatchObject({
      paint: "red",
      name: "Red hatch",
    });
  });

  it("publishes no change that could not be written", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "UPDATE vehicles");

    const update = app.services.vehicles.updateVehicle(app.vehicleId, {
      paint: "red",
    });

    await expect(update).rejects.toThrow();
    expect(app.services.vehicles.getActiveVehicle()?.paint).toBe("blue");
  });

  it("rejects an unknown id", async () => {
    const { services } = await createConnectedApp();

    const update = services.vehicles.updateVehicle("unknown", { paint: "red" });

    await expect(update).rejects.toThrow("no vehicle with id unknown");
  });
});

describe("findPairedVehicle", () => {
  it("returns null for a new module", async () => {
    const { services, secondModule } = await createConnectedApp();

    const vehicle = services.vehicles.findPairedVehicle({
      moduleId: secondModule.id,
    });

    expect(vehicle).toBeNull();
  });

  it("prefers the module's own car to the chosen one", async () => {
    const app = await createConnectedApp();
    const secondId = await addVehicle(app, app.secondModule);

    const vehicle = app.services.vehicles.findPairedVehicle({
      moduleId: app.secondModule.id,
      vehicleId: app.vehicleId,
    });

    expect(vehicle?.id).toBe(secondId);
  });
});

describe("the key audit at launch", () => {
  it("finds the missing key of an inactive car", async () => {
    const app = await createConnectedApp();
    const { keyRef } = app.services.vehicles.requireVehicle(app.vehicleId);
    await addVehicle(app, app.secondModule);
    app.keyStore.keys.delete(keyRef);

    const { services } = await restartApp(app);

    expect(services.keys.store.getState().missingKeyRefs).toEqual([keyRef]);
  });

  it("keeps a car whose key is missing", async () => {
    const app = await createConnectedApp();
    app.keyStore.keys.clear();

    const { services } = await restartApp(app);

    expect(services.vehicles.getVehicles()).toHaveLength(1);
  });

  it("deletes only a key that belongs to no car", async () => {
    const app = await createConnectedApp();
    const expectedKeys = new Map(app.keyStore.keys);
    app.keyStore.keys.set("frame-key.orphan", new Uint8Array(32));

    await restartApp(app);

    expect(app.keyStore.keys).toEqual(expectedKeys);
  });

  it("deletes no key if the cars cannot be read", async () => {
    const app = await createConnectedApp();
    failSqlStatements(app, "FROM vehicles");

    await restartApp(app);

    expect(app.keyStore.keys.size).toBe(1);
  });
});

describe("an unreadable secure store", () => {
  async function restartWithUnreadableKeys() {
    const app = await createConnectedApp();
    failKeyStoreMethod(app, "readKey");
    return restartApp(app);
  }

  it("does not count as a missing key", async () => {
    const { services } = await restartWithUnreadableKeys();

    expect(services.keys.store.getState().missingKeyRefs).toEqual([]);
  });

  it("deletes nothing", async () => {
    const { clock, keyStore, services } = await restartWithUnreadableKeys();

    await clock.advanceTime(MINUTE_MS);

    expect(keyStore.keys.size).toBe(1);
    expect(services.vehicles.getVehicles()).toHaveLength(1);
  });

  it("is retried until the car connects", async () => {
    const { clock, keyStore, services } = await restartWithUnreadableKeys();

    keyStore.onOperation = null;
    await clock.advanceTime(MINUTE_MS);

    expect(services.connection.store.getState().status).toBe("connected");
  });
});
