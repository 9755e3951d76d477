import { expect, type Page } from "@playwright/test";
import { getButton, getCar, waitForModel } from "./support/app";
import { STATE_FRAME_INTERVAL_MS } from "./support/clock";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

/** Resolves with a function that reads the number of GL draw calls made since. */
async function startCountingDrawCalls(
  page: Page,
): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(async () => {
    // A new canvas draws a few frames, which can outlast the fade on a slow machine.
    for (let index = 0; index < 5; index += 1)
      await new Promise(requestAnimationFrame);

    const state = { drawCallCount: 0 };
    const { prototype } = WebGL2RenderingContext;
    const { drawElements } = prototype;
    prototype.drawElements = function (...parameters) {
      state.drawCallCount += 1;
      drawElements.apply(this, parameters);
    };
    return state;
  });
  return () => counter.evaluate(({ drawCallCount }) => drawCallCount);
}

test.use({ shouldLoadModel: true });

test("Home at rest draws no GL frames", async ({ page }) => {
  await openPairedApp(page);
  await waitForModel(page);
  const getDrawCallCount = await startCountingDrawCalls(page);

  await page.waitForTimeout(2 * STATE_FRAME_INTERVAL_MS);

  expect(await getDrawCallCount()).toBe(0);
  // The counter works: a change of state does draw.
  await getButton(page, "Lock").click();
  await expect.poll(getDrawCallCount).toBeGreaterThan(0);
});

test.describe("when the model fails to load", () => {
  test.use({ expectedConsoleErrors: /net::ERR_FAILED|Failed to fetch/ });

  test("Lock works", async ({ page, simulator }) => {
    await page.route(/car\.glb/, (route) => route.abort());
    const modelFailure = page.waitForEvent("console", (message) =>
      message.text().includes("Failed to fetch"),
    );
    await openPairedApp(page);
    await modelFailure;

    await getButton(page, "Lock").click();

    await expect(getCar(page)).toHaveAccessibleName(/Doors: Locked/);
    await expect(simulator.selectedModule).toContainText("Locked");
    await expect(page.getByTestId("car-still")).toHaveCSS("opacity", "1");
  });
});
