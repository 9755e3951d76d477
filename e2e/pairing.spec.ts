import { expect } from "@playwright/test";
import { getButton, openApp, openTab, PHONE_VIEWPORT } from "./support/app";
import { pauseClock, runClockUntilVisible } from "./support/clock";
import {
  completeOnboarding,
  openPairingForm,
  submitPairingForm,
} from "./support/pairing";
import { test } from "./support/test";

test.use({ viewport: PHONE_VIEWPORT });

test("1. Fresh install: the Garage is empty after onboarding", async ({
  app,
  page,
}) => {
  await openApp(page);

  await completeOnboarding(page);

  await expect(app.getByRole("heading", { name: "Garage" })).toBeVisible();
  await expect(app.getByText("No car paired yet")).toBeVisible();
});

test("2. Pairing: the correct code adds a connected car", async ({
  app,
  page,
  simulator,
}) => {
  await openPairingForm(page);

  await submitPairingForm(page, await simulator.readPairingCode());

  await expect(
    app.getByRole("tab", { name: "Home", selected: true }),
  ).toBeVisible();
  await expect(app.getByRole("heading", { name: "Blue hatch" })).toBeVisible();
  await expect(app.getByText("Connected", { exact: true })).toBeVisible();
  await openTab(page, "Garage");
  await expect(getButton(page, /^Blue hatch/)).toBeVisible();
});

test("3. Wrong code: three wrong codes lock pairing for 60 s", async ({
  app,
  page,
  simulator,
}) => {
  await page.clock.install();
  await openPairingForm(page);
  const correctCode = await simulator.readPairingCode();

  await submitPairingForm(page, "111111");
  await expect(app.getByText("Code incorrect")).toBeVisible();
  await expect(app.getByText("2 tries left")).toBeVisible();
  await submitPairingForm(page, "222222");
  await expect(app.getByText("1 try left")).toBeVisible();
  await pauseClock(page);
  await submitPairingForm(page, "333333");
  await runClockUntilVisible(app.getByText("Too many wrong codes"));

  await expect(getButton(page, "Try again in 1:00")).toBeDisabled();
  await page.clock.fastForward(59_000);
  await expect(getButton(page, "Try again in 0:01")).toBeDisabled();
  await page.clock.fastForward(1000);
  await expect(getButton(page, "Pair car")).toBeEnabled();
  await page.clock.resume();
  await submitPairingForm(page, correctCode);
  await expect(app.getByText("Connected", { exact: true })).toBeVisible();
});
