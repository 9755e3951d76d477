import { expect } from "@playwright/test";
import { getButton, getCar, waitForModel } from "./support/app";
import {
  pauseClock,
  ROUND_TRIP_MS,
  runClockUntilVisible,
  STATE_FRAME_INTERVAL_MS,
} from "./support/clock";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

const COMMAND_TIMEOUT_MS = 5000;
const HOLD_MS = 1000;
/** react-native-web reports a press this long after the pointer goes down. */
const PRESS_DELAY_MS = 50;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPairedApp(page);
});

test.describe("with the 3D model", () => {
  test.use({ shouldLoadModel: true });

  test("4. Lock: the model shows the car locked within 5 s", async ({
    page,
    simulator,
  }) => {
    await waitForModel(page);
    await pauseClock(page);

    await getButton(page, "Lock").click();

    await expect(getButton(page, "Locking")).toHaveAttribute(
      "aria-busy",
      "true",
    );
    await expect(simulator.getLogRows("lock, manual, pending")).toHaveCount(1);
    const lockedCar = getCar(page).and(page.getByLabel("Doors: Locked"));
    expect(await runClockUntilVisible(lockedCar)).toBeLessThanOrEqual(5000);
    await expect(getButton(page, "Locked")).toBeVisible();
    await expect(simulator.selectedModule).toContainText("Locked");
    await expect(simulator.getLogRows("lock, manual, ok")).toHaveCount(1);
  });
});

test("5. Timeout: an unanswered unlock is retried once, then fails", async ({
  app,
  page,
  simulator,
}) => {
  await simulator.setSwitch("Silent", true);
  await pauseClock(page);

  await getButton(page, "Unlock").click();
  await expect(simulator.commandLogRows).toHaveCount(1);
  await page.clock.fastForward(COMMAND_TIMEOUT_MS);
  await expect(simulator.commandLogRows).toHaveCount(2);
  await expect(getButton(page, "Unlocking")).toBeVisible();
  await page.clock.fastForward(COMMAND_TIMEOUT_MS);

  await expect(getButton(page, "Failed")).toBeVisible();
  await runClockUntilVisible(app.getByText("Unlock timed out"));
  await expect(simulator.getLogRows("unlock, manual, timeout")).toHaveCount(2);
  await expect(simulator.commandLogRows).toHaveCount(2);
});

test("6. Engine start: only a 1-second hold sends start", async ({
  app,
  page,
  simulator,
}) => {
  await pauseClock(page);

  await test.step("a quick tap sends nothing", async () => {
    await getButton(page, "Start").click();

    await runClockUntilVisible(app.getByText("Hold to start"));
    await page.clock.runFor(HOLD_MS + ROUND_TRIP_MS);
    await expect(simulator.commandLogRows).toHaveCount(0);
    await expect(simulator.selectedModule).toContainText("engine off");
  });

  await test.step("a hold starts the engine", async () => {
    await getButton(page, "Start").hover();
    await page.mouse.down();
    await page.clock.runFor(PRESS_DELAY_MS + HOLD_MS);
    await page.mouse.up();
    await page.clock.resume();

    await expect(getCar(page)).toHaveAccessibleName(/Engine: Running/);
    await expect(simulator.getLogRows("start, manual, ok")).toHaveCount(1);
    await expect(simulator.commandLogRows).toHaveCount(1);
  });
});

test("7. Climate: Send with the engine off only offers to start it", async ({
  app,
  page,
  simulator,
}) => {
  await getButton(page, "Climate").click();

  await getButton(page, "Send").click();

  await expect(app.getByText("Start engine first")).toBeVisible();
  await page.clock.runFor(ROUND_TRIP_MS);
  await expect(simulator.commandLogRows).toHaveCount(0);
  await simulator.runOnPage("Security", () =>
    expect(simulator.getSection("Captured frames")).not.toContainText("seq"),
  );
});

test("10. Replay: the module rejects an old captured frame", async ({
  page,
  simulator,
}) => {
  await getButton(page, "Unlock").click();
  await expect(simulator.getLogRows("unlock, manual, ok")).toHaveCount(1);
  await getButton(page, "Lock").click();
  await expect(getCar(page)).toHaveAccessibleName(/Doors: Locked/);

  await simulator.runOnPage("Security", () =>
    simulator.root.getByRole("button", { name: "Replay unlock" }).click(),
  );

  await expect(simulator.getSection("Captured frames")).toContainText(
    "Replay rejected, old seq",
  );
  await page.clock.runFor(STATE_FRAME_INTERVAL_MS + ROUND_TRIP_MS);
  await expect(simulator.selectedModule).toContainText("Locked");
  await expect(getCar(page)).toHaveAccessibleName(/Doors: Locked/);
});
