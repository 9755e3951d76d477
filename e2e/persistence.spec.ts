import { expect } from "@playwright/test";
import { getButton, getCar, openApp, reloadApp } from "./support/app";
import { completeOnboarding, openPairedApp } from "./support/pairing";
import { test } from "./support/test";

test("a paired car reconnects after a reload", async ({ app, page }) => {
  await openPairedApp(page);

  await reloadApp(page);

  await expect(app.getByRole("heading", { name: "Blue hatch" })).toBeVisible();
  await expect(app.getByText("Connected", { exact: true })).toBeVisible();
  await getButton(page, "Lock").click();
  await expect(getCar(page)).toHaveAccessibleName(/Doors: Locked/);
});

test("a setting survives a reload", async ({ app, page }) => {
  const fahrenheit = app.getByRole("radio", { name: "°F" });
  await openApp(page);
  await completeOnboarding(page);
  await getButton(page, "App settings").click();
  await fahrenheit.click();
  await expect(fahrenheit).toBeChecked();

  await reloadApp(page);

  await getButton(page, "App settings").click();
  await expect(fahrenheit).toBeChecked();
});
