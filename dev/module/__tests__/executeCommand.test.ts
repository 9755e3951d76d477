import { describe, expect, it } from "vitest";
import { createSyncedFixture } from "@/test/ble/ProtocolClient";

const CLIMATE_ARGS = { temp: 21.5, fan: 3, ac: true };
const CLIMATE = { targetTempC: 21.5, fanLevel: 3, acOn: true };
const RUNNING = { engineOn: true };

describe("executeCommand", () => {
  it.each([
    ["lock", {}, {}, { locked: true }],
    ["unlock", {}, { locked: true }, { locked: false }],
    ["start", {}, {}, RUNNING],
    ["stop", {}, RUNNING, { engineOn: false }],
    ["lightsFlash", {}, {}, { lightsOn: true }],
    ["climate", CLIMATE_ARGS, RUNNING, { climate: CLIMATE }],
    [
      "climate",
      { ...CLIMATE_ARGS, fan: 0 },
      { ...RUNNING, climate: CLIMATE },
      { climate: null },
    ],
  ])("executes %s %j", async (cmd, args, initialCar, expectedCar) => {
    const { client, simulatedModule } = await createSyncedFixture();
    simulatedModule.updateCar(initialCar);

    await client.sendCommand(cmd, args);

    expect(simulatedModule.car).toMatchObject(expectedCar);
  });

  it.each([
    ["lock", {}, "DOOR_OPEN", { doorsOpen: true }],
    ["start", {}, "NOT_PARKED", { parked: false }],
    ["stop", {}, "NOT_PARKED", { ...RUNNING, parked: false }],
    ["climate", CLIMATE_ARGS, "ENGINE_OFF", {}],
    ["climate", { ...CLIMATE_ARGS, temp: 15.5 }, "BAD_ARGS", RUNNING],
    ["climate", { ...CLIMATE_ARGS, temp: 30.5 }, "BAD_ARGS", RUNNING],
    ["climate", { ...CLIMATE_ARGS, temp: 21.3 }, "BAD_ARGS", RUNNING],
    ["climate", { ...CLIMATE_ARGS, fan: 6 }, "BAD_ARGS", RUNNING],
    ["climate", { ...CLIMATE_ARGS, ac: 1 }, "BAD_ARGS", RUNNING],
    ["setAutoLock", {}, "BAD_ARGS", {}],
    ["openBoot", {}, "UNKNOWN_COMMAND", {}],
  ])("rejects %s %j with %s", async (cmd, args, err, initialCar) => {
    const { client, simulatedModule } = await createSyncedFixture();
    simulatedModule.updateCar(initialCar);

    const messages = await client.sendCommand(cmd, args);

    expect(messages).toEqual([{ seq: 2, ok: false, err }]);
  });
});
