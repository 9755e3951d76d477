import type { Locator, Page } from "@playwright/test";
import { SimulatorPanel } from "./SimulatorPanel";

/** Includes Metro's first build of the bundle. */
const LAUNCH_TIMEOUT_MS = 300_000;

/** The phone's screen, without the simulator panel. */
export function getApp(page: Page): Locator {
  return page.getByRole("main");
}

/** `url` defaults to the configured `baseURL`. */
export async function openApp(page: Page, url = "/"): Promise<void> {
  await page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForFirstScreen(page);
}

/** Ends on Home, with "Blue hatch" active and locked. */
export async function loadSampleData(page: Page): Promise<void> {
  const panel = new SimulatorPanel(page);
  await panel.openPanel();
  await Promise.all([
    page.waitForEvent("load", { timeout: LAUNCH_TIMEOUT_MS }),
    panel.root.getByRole("button", { name: "Load sample data" }).click(),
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
    .getByText(/\w/)
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
