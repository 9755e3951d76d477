import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "@/core/durations";
import { listAlerts, reportCarState } from "@/test/alertActions";
import { createConnectedApp } from "@/test/createConnectedApp";
import { dropLink, restoreLink } from "@/test/keyActions";
import { restartApp, SETTLE_MS } from "@/test/launchApp";

describe("highCabinTemp", () => {
  it("fires above 45 °C", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { interiorTempC: 45.1 }, 1);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "highCabinTemp", value: 45.1, threshold: 45 },
    ]);
  });

  it.each([
    ["does not fire at the limit", [45], 0],
    ["does not repeat within 2 °C of the limit", [47, 43.1, 47], 1],
    ["fires again after a return to 2 °C below the limit", [47, 43, 47], 2],
  ])("%s", async (_title, temperaturesC, expectedCount) => {
    const app = await createConnectedApp();

    for (const interiorTempC of temperaturesC)
      await reportCarState(app, { interiorTempC });

    expect(await listAlerts(app)).toHaveLength(expectedCount);
  });
});

describe("doorOpenWhileLocked", () => {
  it("fires once while a door of the locked car stays open", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { locked: true, doorsOpen: true }, 10);

    expect(await listAlerts(app)).toMatchObject([
      { kind: "doorOpenWhileLocked" },
    ]);
  });

  it("ignores a door of the unlocked car", async () => {
    const app = await createConnectedApp();

    await reportCarState(app, { doorsOpen: true });

    expect(await listAlerts(app)).toEqual([]);
  });

  it("fires again after the door has been shut", async () => {
    const app = await createConnectedApp();

    for (const doorsOpen of [true, false, true])
      await reportCarState(app, { locked: true, doorsOpen });

    expect(await listAlerts(app)).toHaveLength(2);
  });
});

describe("unauthorisedAttempt", () => {
  it("adds an alert for every bad_auth event", async () => {
    const app = await createConnectedApp();

    app.simulatedModule.sendBadAuth();
    app.simulatedModule.sendBadAuth();
    await app.clock.advanceTime(SETTLE_MS);

    expect(await listAlerts(app)).toMatchObject([
      { cause: "badAuth" },
      { cause: "badAuth" },
    ]);
  });

  it("adds an alert for a failed tag", async () => {
    const app = await createConnectedApp();

    app.simulatedModule.corruptNextFrame();
    await reportCarState(app, {});

    expect(await listAlerts(app)).toMatchObject([
      { kind: "unauthorisedAttempt", cause: "failedTag" },
    ]);
  });

  it("dates an attempt made out of range by the module's timestamp", async () => {
    const app = await createConnectedApp();
    await reportCarState(app, { locked: true });
    await dropLink(app);
    const attemptAt = app.clock.getWallTimeMs();

    app.simulatedModule.sendBadAuth();
    await app.clock.advanceTime(HOUR_MS);
    await restoreLink(app);

    expect(await listAlerts(app)).toMatchObject([
      { at: attemptAt - (attemptAt % SECOND_MS) },
    ]);
  });

  it("does not repeat an attempt after a restart", async () => {
    const app = await createConnectedApp();
    app.simulatedModule.sendBadAuth();
    await app.clock.advanceTime(SETTLE_MS);

    const restartedApp = await restartApp(app);

    expect(await listAlerts(restartedApp)).toHaveLength(1);
  });
});
