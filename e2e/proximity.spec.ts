import { expect } from "@playwright/test";
import { getButton, getCar } from "./support/app";
import { pauseClock, ROUND_TRIP_MS } from "./support/clock";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

/** The walk out of range, then the 10 s before the car locks. */
const DEPARTURE_MS = 15_000;

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await openPairedApp(page);
  await getButton(page, "Vehicle settings").click();
  await getButton(page, /^Proximity/).click();
  const proximitySwitch = app.getByRole("switch", {
    name: "Unlock and lock automatically",
  });
  await proximitySwitch.click();
  await getButton(page, "No, unlock at home too").click();
  await getButton(page, "Turn on without calibrating").click();
  await expect(proximitySwitch).toBeChecked();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
});

test("8. Proximity lock: a signal of -90 for 10 s locks the car within 12 s", async ({
  page,
  simulator,
}) => {
  await pauseClock(page);

  await simulator.setStepper("Signal", -90);

  await page.clock.runFor(10_000);
  await expect(simulator.selectedModule).toContainText("Unlocked");
  await page.clock.runFor(2000 - ROUND_TRIP_MS);
  // The frame is sent once its log row is stored, which takes real time.
  await expect(simulator.commandLogRows).toHaveCount(1);
  await page.clock.runFor(ROUND_TRIP_MS);
  await expect(getCar(page)).toHaveAccessibleName(/Doors: Locked/);
  await expect(simulator.getLogRows("lock, proximity, ok")).toHaveCount(1);
});

test.describe("after Walk away", () => {
  test.beforeEach(async ({ page, simulator }) => {
    await simulator.pressButton("Walk away");
    await page.clock.runFor(DEPARTURE_MS);
  });

  test("the car locks itself", async ({ app, page, simulator }) => {
    await expect(simulator.selectedModule).toContainText("Locked");
    await expect(app.getByText("Out of range", { exact: true })).toBeVisible();
    await expect(getCar(page)).toHaveAccessibleName(
      /Doors: Set to lock itself/,
    );
  });

  test("Walk up unlocks the car", async ({ page, simulator }) => {
    await expect(simulator.selectedModule).toContainText("Locked");

    await simulator.pressButton("Walk up");

    await expect(getCar(page)).toHaveAccessibleName(/Doors: Unlocked/);
    await expect(simulator.selectedModule).toContainText("Unlocked");
    await expect(simulator.getLogRows("unlock, proximity, ok")).toHaveCount(1);
    await expect(simulator.getLogRows("lock, proximity, ok")).toHaveCount(1);
  });
});
