import { expect, type Locator } from "@playwright/test";
import { getButton, openTab } from "./support/app";
import { pauseClock } from "./support/clock";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

async function swipeLeft(target: Locator): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (box === null) throw new Error("swipe target has no bounding box");
  await mouse.down();
  await mouse.move(box.x, box.y + box.height / 2, { steps: 6 });
  await mouse.up();
}

test("12. Delete: the car goes with its readings and its key", async ({
  app,
  page,
  simulator,
}) => {
  const storage = simulator.getSection("Stored on the phone");
  await page.clock.install();
  await openPairedApp(page);
  await openTab(page, "Garage");
  await expect(storage.getByLabel("Keys: 1")).toBeVisible();
  await expect(storage.getByLabel(/Readings: [1-9]/)).toBeVisible();
  const card = getButton(page, /^Blue hatch/);
  await expect(card).toBeVisible();

  // Paused, so that a slow machine cannot turn the swipe into a long press.
  await pauseClock(page);
  await swipeLeft(card);
  await page.clock.resume();
  await getButton(page, "Delete Blue hatch").click();
  await getButton(page, "Delete car").click();

  await expect(app.getByText("No car paired yet")).toBeVisible();
  await expect(storage.getByLabel("Cars: 0")).toBeVisible();
  await expect(storage.getByLabel("Keys: 0")).toBeVisible();
  await expect(storage.getByLabel("Readings: 0")).toBeVisible();
});
