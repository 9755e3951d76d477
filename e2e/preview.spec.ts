import { expect } from "@playwright/test";
import {
  getButton,
  loadSampleData,
  openApp,
  PHONE_VIEWPORT,
  resetApp,
} from "./support/app";
import { completeOnboarding } from "./support/pairing";
import { test } from "./support/test";

const SECOND_TAB_NOTICE = "Fobless is open in another tab";

test("a second tab shows a notice until the first one closes", async ({
  context,
  page,
}) => {
  await openApp(page);
  const secondPage = await context.newPage();

  await secondPage.goto("/");

  await expect(secondPage.getByText(SECOND_TAB_NOTICE)).toBeVisible();
  await page.close();
  await expect(getButton(secondPage, "Get started")).toBeVisible();
});

test("a resize to phone width keeps the current screen", async ({
  app,
  page,
  simulator,
}) => {
  await openApp(page);
  await getButton(page, "Get started").click();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(simulator.root).toBeHidden();
  await expect(
    app.getByRole("heading", { name: "Connect to your car" }),
  ).toBeVisible();
});

test("a permission changed in the panel reaches the app", async ({
  page,
  simulator,
}) => {
  await openApp(page);
  await completeOnboarding(page);
  await getButton(page, "App settings").click();

  await simulator.selectOption("Notifications", "Blocked");

  await expect(getButton(page, "Fix notifications")).toBeVisible();
});

test("Reset app returns to a fresh install", async ({ page, simulator }) => {
  await openApp(page);
  await loadSampleData(page);

  await resetApp(page);

  await expect(getButton(page, "Get started")).toBeVisible();
  await expect(simulator.selectedModule).toContainText("Ready to pair");
});
