import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { UNLOCKED_ALERT_DELAY_MS } from "@/domain/alerts/monitorUnlockedDepartures";
import { pairModule } from "@/domain/pairing/__tests__/pairingFixture";
import { listAlerts, reportCarState } from "@/test/alertActions";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import {
  createProximityApp,
  holdSignal,
  RSSI,
  setProximityEnabled,
} from "@/test/createProximityApp";
import { dropLink, runCommand } from "@/test/keyActions";
import { SETTLE_MS } from "@/test/launchApp";
import { dropFramesAfterReply, interceptFrames } from "@/test/linkTraffic";
import { parkCar } from "@/test/parkingActions";

describe("unlockedUnattended with proximity mode off", () => {
  it("fires 60 s after the link to an unlocked car drops", async () => {
    const app = await createConnectedApp();

    await dropLink(app, 60 * SECOND_MS + SETTLE_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended", cause: "linkLost" },
    ]);
  });

  it.each([{ locked: true }, { engineOn: true }])(
    "ignores a car left with %o",
    async (car) => {
      const app = await createConnectedApp();
      await reportCarState(app, car);

      await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

      expect(await listAlerts(app)).toEqual([]);
    },
  );

  it("fires once for a departure that reconnects at the edge of range", async () => {
    const app = await createConnectedApp();

    for (const rssi of [RSSI.outOfRange, RSSI.weak, RSSI.outOfRange])
      await holdSignal(app, rssi, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toHaveLength(1);
  });

  it("fires again for the next departure", async () => {
    const app = await createConnectedApp();

    for (const rssi of [RSSI.outOfRange, RSSI.strong, RSSI.outOfRange])
      await holdSignal(app, rssi, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toHaveLength(2);
  });

  it("fires again after a drive on which the signal was never strong", async () => {
    const app = await createConnectedApp();
    await holdSignal(app, RSSI.outOfRange, 2 * UNLOCKED_ALERT_DELAY_MS);
    await holdSignal(app, RSSI.medium, SETTLE_MS);

    await parkCar(app);
    await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toHaveLength(2);
  });

  it("does not treat a switch to another car as a departure", async () => {
    const app = await createConnectedApp();

    await addVehicle(app, app.secondModule);
    await app.clock.advanceTime(2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("does not treat unpairing as a departure", async () => {
    const app = await createConnectedApp();

    void app.services.garage.unpairVehicle(app.vehicleId);
    await app.clock.advanceTime(2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toEqual([]);
  });
});

describe("unlockedUnattended when the link drops before the next state frame", () => {
  it("fires after an acknowledged unlock", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { locked: true });
    dropFramesAfterReply(app);

    await runCommand(app, "unlock");
    await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended" },
    ]);
  });

  it("does not fire after an acknowledged lock", async () => {
    const app = await createConnectedApp();
    dropFramesAfterReply(app);

    await runCommand(app, "lock");
    await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toEqual([]);
  });

  it("fires if a frame has contradicted the acknowledged lock", async () => {
    const app = await createConnectedApp();
    await runCommand(app, "lock");

    await reportCarState(app, { locked: false });
    await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended" },
    ]);
  });

  it("fires if the reply to turning proximity mode off was lost", async () => {
    const app = await createProximityApp();
    interceptFrames(app, "toPhone", () => []);

    await setProximityEnabled(app, false);
    await dropLink(app, 2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unlockedUnattended" },
    ]);
  });
});

describe("unlockedUnattended after a failed pairing, which turns auto-lock off", () => {
  it.each([
    ["fires if the owner has left meanwhile", false, 1],
    ["does not fire if the car reconnects", true, 0],
  ])("%s", async (_title, isInRange, expectedCount) => {
    const app = await createProximityApp();
    app.link.setInRange(app.secondModule.id, false);
    app.clock.scheduleTask(SECOND_MS, () =>
      app.link.setInRange(app.simulatedModule.id, isInRange),
    );

    await pairModule(app, { moduleId: app.secondModule.id });
    await app.clock.advanceTime(2 * UNLOCKED_ALERT_DELAY_MS);

    expect(await listAlerts(app)).toHaveLength(expectedCount);
  });
});
