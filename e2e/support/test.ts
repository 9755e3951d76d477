import { test as baseTest, expect, type Locator } from "@playwright/test";
import { getApp } from "./app";
import { SimulatorPanel } from "./SimulatorPanel";

/** Printed by three and by Chromium's GL driver. */
const LIBRARY_WARNINGS =
  /THREE\.Clock.*deprecated|WEBGL_lose_context|GPU stall due to ReadPixels/;

interface Fixtures {
  app: Locator;
  simulator: SimulatorPanel;
  /** Matches the console errors of a failure that the test causes on purpose. */
  expectedConsoleErrors: RegExp | null;
  /** False leaves the car as its still image. Without a GPU, one frame of the model takes 0.3 s. */
  shouldLoadModel: boolean;
  consoleCheck: undefined;
}

/** Fails on any uncaught exception, console error or console warning, in any tab. */
export const test = baseTest.extend<Fixtures>({
  app: ({ page }, use) => use(getApp(page)),
  simulator: ({ page }, use) => use(new SimulatorPanel(page)),
  expectedConsoleErrors: [null, { option: true }],
  shouldLoadModel: [false, { option: true }],
  page: async ({ page, shouldLoadModel }, use) => {
    // A request that is never answered stays pending, and logs no error.
    if (!shouldLoadModel) await page.route(/car-canvas\.bundle/, () => {});
    await use(page);
  },
  consoleCheck: [
    async ({ context, expectedConsoleErrors }, use) => {
      const problems: string[] = [];
      context.on("weberror", (event) =>
        problems.push(`Uncaught ${event.error().stack}`),
      );
      context.on("console", (message) => {
        const text = message.text();
        const isProblem = ["error", "warning"].includes(message.type());
        const isExpected =
          LIBRARY_WARNINGS.test(text) || expectedConsoleErrors?.test(text);
        if (isProblem && !isExpected) problems.push(text);
      });

      await use(undefined);

      expect(problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});
