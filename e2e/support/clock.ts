import { expect, type Locator, type Page } from "@playwright/test";

/** Long enough for a command and its reply to cross the simulated link. */
export const ROUND_TRIP_MS = 500;
export const STATE_FRAME_INTERVAL_MS = 2000;
const STEP_MS = 200;

/**
 * Stops the page's timers, so that `page.clock.runFor` alone advances them. Durations are then exact
 * on a slow machine too, and a brief state stays on screen. Requires `page.clock.install`.
 */
export async function pauseClock(page: Page): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time in the past, so `Date.now()` is held still until the timers have stopped.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

/** Advances a paused clock in steps until `locator` is visible. Resolves with the elapsed ms. */
export async function runClockUntilVisible(locator: Locator): Promise<number> {
  let elapsedMs = 0;
  await expect(async () => {
    await locator.page().clock.fastForward(STEP_MS);
    elapsedMs += STEP_MS;
    expect(await locator.isVisible(), `${locator} is visible`).toBe(true);
  }).toPass({ intervals: [0] });
  return elapsedMs;
}
