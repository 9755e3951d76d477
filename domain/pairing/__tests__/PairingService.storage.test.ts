import { inspect } from "node:util";
import { describe, expect, it } from "vitest";
import {
  createFailedResult,
  dropLinkAtStep,
  PAIRING_STEPS,
  pairModule,
  WRONG_CODE,
} from "@/domain/pairing/__tests__/pairingFixture";
import { createConnectedApp, VEHICLE_DETAILS } from "@/test/createConnectedApp";
import {
  launchApp,
  restartApp,
  SETTLE_MS,
  type TestApp,
} from "@/test/launchApp";
import { failKeyStoreMethod, failSqlStatements } from "@/test/storageFaults";

type Fault = [description: string, injectFault: (app: TestApp) => void];

const STORAGE_FAULTS: Fault[] = [
  ["a failed key write", (app) => failKeyStoreMethod(app, "writeKey")],
  ["a failed insert", (app) => failSqlStatements(app, "INSERT INTO vehicles")],
  ["a failed commit", (app) => failSqlStatements(app, "COMMIT")],
];
const FAULTS: Fault[] = [
  ...PAIRING_STEPS.map(
    (step): Fault => [
      `link loss at the ${step}`,
      (app) => dropLinkAtStep(app, step),
    ],
  ),
  ...STORAGE_FAULTS,
];

/** Returns the encodings in which the module's current key occurs in `text`. */
function findKeyEncodings(
  { simulatedModule }: TestApp,
  text: string,
): string[] {
  const key = Buffer.from(simulatedModule.store.getState().key ?? "", "base64");
  return [
    key.toString("latin1"),
    key.toString("base64"),
    key.toString("hex"),
    key.join(","),
  ].filter((encodedKey) => text.includes(encodedKey));
}

describe("a successful pairing", () => {
  it("saves an active car with the default settings", async () => {
    const app = await launchApp();

    await pairModule(app);
    const { services } = await restartApp(app);

    expect(services.vehicles.getVehicles()).toMatchObject([
      {
        ...VEHICLE_DETAILS,
        moduleId: app.simulatedModule.id,
        isActive: true,
        paint: "blue",
        proximityEnabled: false,
        unlockRssi: -65,
        lockRssi: -85,
      },
    ]);
  });

  it("makes a second car the only active one", async () => {
    const app = await createConnectedApp();
    const { id: moduleId, code } = app.secondModule;

    await pairModule(app, { moduleId, code });

    expect(app.services.vehicles.getVehicles()).toMatchObject([
      { isActive: false },
      { moduleId, isActive: true },
    ]);
  });
});

describe("pairing again", () => {
  it("updates the car that the module belongs to", async () => {
    const app = await createConnectedApp();
    const details = { ...VEHICLE_DETAILS, name: "Renamed" };

    await pairModule(app, { details });
    const { services } = await restartApp(app);

    expect(services.vehicles.getVehicles()).toMatchObject([
      { id: app.vehicleId, name: "Renamed" },
    ]);
  });

  it("moves the chosen car to a replacement module", async () => {
    const app = await createConnectedApp();
    const { id: moduleId, code } = app.secondModule;

    await pairModule(app, { moduleId, code, vehicleId: app.vehicleId });

    expect(app.services.vehicles.getVehicles()).toMatchObject([
      { id: app.vehicleId, moduleId },
    ]);
  });

  it("keeps the car's settings", async () => {
    const app = await createConnectedApp();
    const settings = { paint: "red", unlockRssi: -50 } as const;
    await app.services.vehicles.updateVehicle(app.vehicleId, settings);

    const result = await pairModule(app);

    expect(result).toMatchObject({ vehicle: settings });
  });

  it("zeroes the stored counters", async () => {
    const app = await createConnectedApp();
    // Without a challenge there is no `sync`, which would raise the counters again.
    app.link.setInterceptor((packet) =>
      packet.characteristic === "pair" ? [packet] : [],
    );

    await pairModule(app);
    const { services } = await restartApp(app);

    expect(services.vehicles.getActiveVehicle()).toMatchObject({
      txCounter: 0,
      rxCounter: 0,
    });
  });

  it("deletes the old key", async () => {
    const app = await createConnectedApp();
    const { keyRef } = app.services.vehicles.requireVehicle(app.vehicleId);

    await pairModule(app);

    expect(app.keyStore.keys.has(keyRef)).toBe(false);
  });

  it("reconnects with the old key after a wrong code", async () => {
    const app = await createConnectedApp();

    await pairModule(app, { code: WRONG_CODE });
    await app.clock.advanceTime(SETTLE_MS);

    expect(app.services.connection.store.getState().status).toBe("connected");
  });
});

describe("a failed pairing", () => {
  it.each(STORAGE_FAULTS)("reports %s", async (_, injectFault) => {
    const app = await launchApp();
    injectFault(app);

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason: "storageFailed" }));
  });

  it.each(FAULTS)("saves no car after %s", async (_, injectFault) => {
    const app = await launchApp();
    injectFault(app);

    await pairModule(app);
    const { services } = await restartApp(app);

    expect(services.vehicles.getVehicles()).toEqual([]);
  });

  it.each(FAULTS)("leaves no orphan key after %s", async (_, injectFault) => {
    const app = await launchApp();
    injectFault(app);

    await pairModule(app);

    expect(app.keyStore.keys.size).toBe(0);
  });

  it.each(FAULTS)("keeps the old key after %s", async (_, injectFault) => {
    const app = await createConnectedApp();
    const expectedKeys = new Map(app.keyStore.keys);
    injectFault(app);

    await pairModule(app);

    expect(app.keyStore.keys).toEqual(expectedKeys);
  });
});

describe("the frame key", () => {
  it("appears nowhere in the database file", async () => {
    const app = await launchApp();

    await pairModule(app);
    await app.clock.advanceTime(SETTLE_MS);

    const fileText = Buffer.from(app.sqlDriver.exportBytes()).toString(
      "latin1",
    );
    expect(fileText).toContain(VEHICLE_DETAILS.name);
    expect(findKeyEncodings(app, fileText)).toEqual([]);
  });

  it.each(STORAGE_FAULTS)(
    "appears in no error or breadcrumb after %s",
    async (_, injectFault) => {
      const app = await launchApp();
      injectFault(app);

      const result = await pairModule(app);

      const reportText = inspect([result, app.crashReporter], {
        depth: null,
      }).replace(/\s/g, "");
      expect(app.crashReporter.errors).toHaveLength(1);
      expect(findKeyEncodings(app, reportText)).toEqual([]);
    },
  );
});
