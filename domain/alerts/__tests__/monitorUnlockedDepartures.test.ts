import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { UNLOCKED_ALERT_DELAY_MS } from "@/domain/alerts/monitorUnlockedDepartures";
import { listAlerts, reportCarState } from "@/test/alertActions";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import { holdSignal, RSSI } from "@/test/createProximityApp";
import { dropLink } from "@/test/keyActions";
import { SETTLE_MS } from "@/test/launchApp";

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
