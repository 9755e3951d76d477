import { expect, type Locator, type Page } from "@playwright/test";
import { SimulatorPanel } from "./SimulatorPanel";

/** Includes Metro's first build of a bundle. */
const LAUNCH_TIMEOUT_MS = 300_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The phone's screen, without the simulator panel. */
export function getApp(page: Page): Locator {
  return page.getByRole("main");
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return getApp(page).getByRole("button", { name, exact: true });
}

/** The car on Home. Its accessible name lists the state that is drawn on it. */
export function getCar(page: Page): Locator {
  return getApp(page).getByRole("img", { name: /^Your car[.,]/ });
}

/** The still image fades out once the 3D model has drawn its first frame. */
export function waitForModel(page: Page): Promise<void> {
  return expect(getCar(page).getByTestId("car-still")).toHaveCSS(
    "opacity",
    "0",
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForFirstScreen(page);
}

/** `url` defaults to the configured `baseURL`. */
export async function openApp(page: Page, url = "/"): Promise<void> {
  await page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForFirstScreen(page);
}

/** Ends on Home, with "Blue hatch" active and locked. */
export function loadSampleData(page: Page): Promise<void> {
  return replaceData(page, "Load sample data");
}

export function resetApp(page: Page): Promise<void> {
  return replaceData(page, "Reset app");
}

async function replaceData(page: Page, buttonName: string): Promise<void> {
  const panel = new SimulatorPanel(page);
  await panel.openPanel();
  await Promise.all([
    page.waitForEvent("load", { timeout: LAUNCH_TIMEOUT_MS }),
    panel.root.getByRole("button", { name: buttonName }).click(),
  ]);
  await waitForFirstScreen(page);
}

export function openTab(
  page: Page,
  name: "Home" | "Status" | "Locate" | "Alerts" | "Garage",
): Promise<void> {
  return getApp(page).getByRole("tab", { name }).click();
}

function waitForFirstScreen(page: Page): Promise<void> {
  return getApp(page)
    .getByRole("heading")
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
