import { expect, type Page } from "@playwright/test";
import { getApp, getButton, getCar, openApp } from "./app";
import { SimulatorPanel } from "./SimulatorPanel";

const PERMISSION_STEP_TITLES = [
  "Connect to your car",
  "Remember where you parked",
  "Leave your phone in your pocket",
  "Know when your car needs you",
];

/** Allows every permission. */
export async function completeOnboarding(page: Page): Promise<void> {
  await getButton(page, "Get started").click();
  for (const name of PERMISSION_STEP_TITLES) {
    await expect(getApp(page).getByRole("heading", { name })).toBeVisible();
    await getButton(page, "Continue").click();
  }
}

/** Goes from a fresh install to the first module's pairing form. */
export async function openPairingForm(page: Page): Promise<void> {
  await openApp(page);
  await completeOnboarding(page);
  await getButton(page, "Add car").click();
  await getButton(page, /^Module 4F2A/).click();
}

export async function submitPairingForm(
  page: Page,
  code: string,
): Promise<void> {
  const app = getApp(page);
  await app.getByRole("textbox", { name: "Pairing code" }).fill(code);
  await app.getByRole("textbox", { name: "Name" }).fill("Blue hatch");
  await getButton(page, "Pair car").click();
}

/** Goes from a fresh install to Home, connected to "Blue hatch": petrol, unlocked, engine off, doors shut. */
export async function openPairedApp(page: Page): Promise<void> {
  await openPairingForm(page);
  await submitPairingForm(
    page,
    await new SimulatorPanel(page).readPairingCode(),
  );
  await expect(getCar(page)).toHaveAccessibleName(/Doors: Unlocked/);
}
